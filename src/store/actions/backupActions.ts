import {
  countContents,
  getBackupFileName,
  selectInspections,
  type BackupScope,
  type ContentCounts,
} from '../../domain/backup/backupScope';
import { REPORT_DIRECTORY } from '../../domain/inspection/reportExport';
import { PHOTO_DIRECTORY } from '../../domain/photo/photo';
import { getCalendarDate } from '../../domain/text/dates';
import { getBackupFailure, type BackupFailure } from '../../storage/backup/backupErrors';
import { writeBackup, type WrittenBackup } from '../../storage/backup/writeBackup';
import type { JobMonitor } from '../../storage/jobMonitor';
import { createProgressTracker } from '../../storage/progressTracker';
import { createSerialQueue } from '../../storage/serialQueue';
import { shareFile, type ShareResult } from '../../storage/shareFile';
import { createTemporaryDirectoryUri, discardDirectory } from '../../storage/temporaryFiles';
import type { WriteResult } from '../records';
import type { StoreContext } from '../storeContext';
import { waitUntilLoaded } from '../waitUntil';
import { updateSettings } from './settingsActions';

export interface BackupFile extends WrittenBackup, ContentCounts {
  uri: string;
  fileName: string;
  createdAt: string;
  hasEveryInspection: boolean;
  /** Stored inspections that did not load and that the scope may cover. */
  unreadableCount: number;
}

export type BackupResult =
  | { status: 'ready'; file: BackupFile }
  | { status: 'failed'; failure: BackupFailure }
  | { status: 'cancelled' };

export interface StorageUsage {
  photoByteCount: number;
  reportByteCount: number;
  availableByteCount: number | null;
}

export interface BackupActions {
  /** The file lasts until the next backup or the next launch. */
  createBackup(scope: BackupScope, monitor?: JobMonitor): Promise<BackupResult>;
  shareBackup(file: BackupFile): Promise<ShareResult>;
  /** Call it only after the user has confirmed: sharing cannot tell a save from a cancel. */
  confirmBackupSaved(file: BackupFile): Promise<WriteResult>;
  dismissBackupReminder(): Promise<WriteResult>;
  getStorageUsage(): Promise<StorageUsage>;
}

export function createBackupActions(context: StoreContext): BackupActions {
  const { state, services, managedFiles, records } = context;
  const { fileSystem, appVersion } = services;
  const runInOrder = createSerialQueue();
  const directoryUri = createTemporaryDirectoryUri(fileSystem);
  const stagingDirectoryUri = `${directoryUri}staging/`;

  async function writeBackupFile(scope: BackupScope, monitor: JobMonitor): Promise<BackupFile> {
    await waitUntilLoaded(state);
    const { inspections: allInspections, settings, unreadableInspectionIds } = state.getState();
    const inspections = selectInspections(allInspections, scope);
    const createdAt = records.getTimestamp();
    const fileName = getBackupFileName(scope, inspections, getCalendarDate(createdAt));
    const archiveUri = fileSystem.getFileUri(directoryUri, fileName);
    const progress = createProgressTracker(monitor);

    // Frees the previous backup's space, so that date ranges can be backed up one after another.
    await fileSystem.deleteDirectory(directoryUri);
    const writtenBackup = await writeBackup(
      { fileSystem, managedFiles, progress, archiveUri, stagingDirectoryUri },
      { inspections, settings, appVersion, createdAt },
    );
    await discardDirectory(fileSystem, stagingDirectoryUri);
    return {
      ...writtenBackup,
      ...countContents(inspections),
      uri: archiveUri,
      fileName,
      createdAt,
      hasEveryInspection: inspections.length === allInspections.length,
      unreadableCount: scope.kind === 'inspection' ? 0 : unreadableInspectionIds.length,
    };
  }

  return {
    createBackup: (scope, monitor = {}) =>
      runInOrder(async () => {
        try {
          return { status: 'ready', file: await writeBackupFile(scope, monitor) };
        } catch (error) {
          const failure = await getBackupFailure(fileSystem, error);
          await discardDirectory(fileSystem, directoryUri);
          return monitor.signal?.aborted ? { status: 'cancelled' } : { status: 'failed', failure };
        }
      }),
    shareBackup: ({ uri }) => shareFile(services, { uri, mimeType: 'application/x-tar' }),
    confirmBackupSaved: ({ createdAt, hasEveryInspection }) =>
      updateSettings(
        context,
        hasEveryInspection ? { lastBackupAt: createdAt } : { lastPartialBackupAt: createdAt },
      ),
    dismissBackupReminder: () =>
      updateSettings(context, { backupReminderDismissedAt: records.getTimestamp() }),
    getStorageUsage: async () => ({
      photoByteCount: await fileSystem.getDirectorySize(managedFiles.getUri(PHOTO_DIRECTORY)),
      reportByteCount: await fileSystem.getDirectorySize(managedFiles.getUri(REPORT_DIRECTORY)),
      availableByteCount: await fileSystem.getAvailableByteCount(),
    }),
  };
}
