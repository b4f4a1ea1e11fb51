import { getRestoredSettings, type RestoredSettings } from '../../domain/backup/restoredSettings';
import type { Inspection } from '../../domain/inspection/inspection';
import { applyRestore } from '../../storage/backup/applyRestore';
import { getBackupFailure, type BackupFailure } from '../../storage/backup/backupErrors';
import type { PhoneContent, RestorePlan } from '../../storage/backup/restorePlanner';
import { stageRestore, type StagedRestore } from '../../storage/backup/stageRestore';
import type { JobMonitor } from '../../storage/jobMonitor';
import { createProgressTracker } from '../../storage/progressTracker';
import { createSerialQueue } from '../../storage/serialQueue';
import { createTemporaryDirectoryUri, discardDirectory } from '../../storage/temporaryFiles';
import { getEditorFilePaths, type AppState } from '../appState';
import type { StoreContext } from '../storeContext';
import { waitUntil, waitUntilLoaded } from '../waitUntil';
import { updateSettings } from './settingsActions';

export interface RestorePreview extends RestorePlan {
  createdAt: string;
  settings: RestoredSettings;
}

export type OpenBackupResult =
  | { status: 'ready'; preview: RestorePreview }
  | { status: 'failed'; failure: BackupFailure }
  | { status: 'cancelled' };

export interface RestoreResult {
  /** After a failure, this many inspections were added whole. */
  addedCount: number;
  failure: BackupFailure | null;
}

export interface RestoreActions {
  /** Lets the user pick a file, then validates all of it. Changes nothing. */
  openBackup(monitor?: JobMonitor): Promise<OpenBackupResult>;
  /** Restores the open backup, once. `keepBothIds` names the conflicts to add as copies. */
  restoreBackup(
    keepBothIds: ReadonlySet<string>,
    onProgress?: JobMonitor['onProgress'],
  ): Promise<RestoreResult>;
  /** Deletes the files that were extracted from the open backup. */
  closeBackup(): Promise<void>;
}

function getPhoneContent(state: AppState): PhoneContent {
  const { inspections, unreadableInspectionIds } = state;
  return { inspections, unreadableInspectionIds, editorFilePaths: getEditorFilePaths(state) };
}

export function createRestoreActions(context: StoreContext): RestoreActions {
  const { state, services, managedFiles, repository, records, writeQueue } = context;
  const { fileSystem, documentPicker } = services;
  const runInOrder = createSerialQueue();
  const stagingDirectoryUri = createTemporaryDirectoryUri(fileSystem);
  let stagedRestore: StagedRestore | null = null;

  function discardStagedRestore(): Promise<void> {
    stagedRestore = null;
    return discardDirectory(fileSystem, stagingDirectoryUri);
  }

  function getSettingsChanges({ settings }: StagedRestore): RestoredSettings {
    const { settings: phoneSettings, hasUnreadableSettings } = state.getState();
    return hasUnreadableSettings ? {} : getRestoredSettings(phoneSettings, settings);
  }

  async function pickAndStage(monitor: JobMonitor): Promise<OpenBackupResult> {
    await discardStagedRestore();
    const pickedUri = await documentPicker.pickFile();
    if (pickedUri === null) return { status: 'cancelled' };
    monitor.onProgress?.(0);

    // Moved to the temporary directory, so that the next launch deletes it after a kill.
    const archiveUri = `${stagingDirectoryUri}archive`;
    await fileSystem.moveFile(pickedUri, archiveUri);
    await waitUntilLoaded(state);
    // After a lost store, the sweep removes the same paths that a restore adds.
    await waitUntil(state, ({ isSweeping }) => !isSweeping);
    const progress = createProgressTracker(monitor);
    stagedRestore = await stageRestore(
      { fileSystem, managedFiles, progress, archiveUri, stagingDirectoryUri },
      getPhoneContent(state.getState()),
    );
    await fileSystem.deleteFile(archiveUri);
    await progress.advance(0);
    const { plan, createdAt } = stagedRestore;
    const settings = getSettingsChanges(stagedRestore);
    return { status: 'ready', preview: { ...plan, createdAt, settings } };
  }

  /** A deletion that is retried later would remove the files that a restore has just put back. */
  async function flushWrites(): Promise<void> {
    await writeQueue.retryFailedWrites();
    // A retried deletion queues the removal of its files behind itself.
    await writeQueue.enqueueCleanup(() => Promise.resolve());
    if (state.getState().hasFailedWrites)
      throw new Error('Cannot restore while hasFailedWrites=true');
  }

  async function restoreSettings(staged: StagedRestore, wasPhoneEmpty: boolean): Promise<void> {
    // All that an empty phone now holds is in this backup, so it needs no reminder.
    const changes = {
      ...getSettingsChanges(staged),
      ...(wasPhoneEmpty && { lastBackupAt: staged.createdAt }),
    };
    if (Object.keys(changes).length > 0) await updateSettings(context, changes);
  }

  return {
    openBackup: (monitor = {}) =>
      runInOrder(async () => {
        try {
          return await pickAndStage(monitor);
        } catch (error) {
          const failure = await getBackupFailure(fileSystem, error);
          await discardStagedRestore();
          return monitor.signal?.aborted ? { status: 'cancelled' } : { status: 'failed', failure };
        }
      }),
    restoreBackup: (keepBothIds, onProgress) =>
      runInOrder(async () => {
        const staged = stagedRestore;
        if (!staged) return { addedCount: 0, failure: null };
        const wasPhoneEmpty = state.getState().inspections.length === 0;
        const stored: Inspection[] = [];
        const progress = createProgressTracker({ onProgress });
        const onStored = (inspection: Inspection): void => void stored.push(inspection);
        try {
          await flushWrites();
          const job = { fileSystem, managedFiles, repository, progress, onStored };
          await applyRestore(job, staged, keepBothIds);
          await restoreSettings(staged, wasPhoneEmpty);
          return { addedCount: stored.length, failure: null };
        } catch (error) {
          return { addedCount: stored.length, failure: await getBackupFailure(fileSystem, error) };
        } finally {
          // Once, because each call sorts the whole list.
          records.addStoredInspections(stored);
          await discardStagedRestore();
        }
      }),
    closeBackup: () => runInOrder(discardStagedRestore),
  };
}
