import { splitIntoChunks } from '../domain/chunks';
import type { EditorSnapshot } from '../domain/editor/editorSnapshot';
import { getFilePaths } from '../domain/inspection/inspection';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { sweepOrphanedFiles } from '../storage/orphanSweep';
import { listRecoveredFileNames } from '../storage/recoveredFiles';
import type { ReadResult, StoreIndex } from '../storage/repository';
import type { StoredInspection } from '../storage/storedValues';
import { yieldToEventLoop } from '../storage/yieldToEventLoop';
import { recoverEditors, recoverOrphanedEditorPhotos } from './editor/editorRecovery';
import type { StoreContext } from './storeContext';

/** Enough to fill the first screen, and few enough that validating them does not delay a tap. */
const BATCH_SIZE = 10;
/** Each update sorts and renders the list, so one update adds many batches. */
const STATE_UPDATE_SIZE = 100;

async function loadInspections(
  { state, repository, records }: StoreContext,
  ids: readonly string[],
): Promise<StoredInspection[]> {
  const results: ReadResult<StoredInspection>[] = [];
  for (const batchIds of splitIntoChunks(ids, BATCH_SIZE)) {
    if (results.length > 0) await yieldToEventLoop();
    results.push(await repository.readInspections(batchIds));
  }
  const values = results.flatMap((result) => result.values);
  const unreadableIds = results.flatMap((result) => result.unreadableIds);
  records.addStoredInspections(values.map(({ inspection }) => inspection));
  if (unreadableIds.length > 0) {
    state.setState(({ unreadableInspectionIds }) => ({
      unreadableInspectionIds: [...unreadableInspectionIds, ...unreadableIds],
    }));
  }
  return values;
}

function addFilePaths(filePaths: Set<string>, loaded: readonly StoredInspection[]): void {
  for (const { inspection } of loaded) {
    for (const filePath of getFilePaths(inspection)) filePaths.add(filePath);
  }
}

async function loadSettingsAndSnapshots(
  { state, repository }: StoreContext,
  storeIndex: StoreIndex,
): Promise<EditorSnapshot[]> {
  const [settings, snapshots] = await Promise.all([
    storeIndex.hasSettings ? repository.readSettings() : DEFAULT_SETTINGS,
    repository.readSnapshots(storeIndex.snapshotIds),
  ]);
  state.setState({
    settings: settings ?? DEFAULT_SETTINGS,
    hasUnreadableSettings: settings === null,
    unreadableSnapshotCount: snapshots.unreadableIds.length,
  });
  return snapshots.values;
}

/** Shows the newest inspections and any interrupted form first, then loads the rest and sweeps. */
export async function launchStore(context: StoreContext): Promise<void> {
  const { state, repository, managedFiles, services } = context;
  const { fileSystem } = services;

  state.setState({ loadStatus: 'loading' });
  const storeIndex = await repository.readIndex().catch(() => null);
  if (!storeIndex) return state.setState({ loadStatus: 'failed' });

  const snapshots = await loadSettingsAndSnapshots(context, storeIndex);
  const editedIds = new Set(snapshots.map(({ inspectionId }) => inspectionId));
  const isInFirstBatch = (id: string, index: number): boolean =>
    index < BATCH_SIZE || editedIds.has(id);
  const loaded = await loadInspections(context, storeIndex.inspectionIds.filter(isInFirstBatch));
  await recoverEditors(context, snapshots, loaded);

  // Taken from the records as loaded: a later change in memory may not have reached storage.
  const referencedFilePaths = new Set(
    snapshots.flatMap(({ photos }) => photos.map(({ filePath }) => filePath)),
  );
  addFilePaths(referencedFilePaths, loaded);

  const remainingIds = storeIndex.inspectionIds.filter((id, index) => !isInFirstBatch(id, index));
  if (remainingIds.length > 0) state.setState({ loadStatus: 'partial' });
  for (const ids of splitIntoChunks(remainingIds, STATE_UPDATE_SIZE)) {
    await yieldToEventLoop();
    addFilePaths(referencedFilePaths, await loadInspections(context, ids));
  }
  state.setState({ loadStatus: 'complete', isSweeping: true });

  const { unreadableInspectionIds, unreadableSnapshotCount } = state.getState();
  if (unreadableInspectionIds.length === 0 && unreadableSnapshotCount === 0) {
    const { hasMarker } = storeIndex;
    // An interrupted sweep loses nothing, and the next launch repeats it.
    await Promise.allSettled([
      recoverOrphanedEditorPhotos(context),
      sweepOrphanedFiles({ fileSystem, managedFiles, repository, referencedFilePaths, hasMarker }),
    ]);
  }
  const recoveredFileNames = await listRecoveredFileNames(fileSystem).catch(() => []);
  state.setState({ recoveredFileNames, isSweeping: false });
}
