import type { EditorSnapshot } from '../domain/editor/editorSnapshot';
import { getFilePaths } from '../domain/inspection/inspection';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { sweepOrphanedFiles } from '../storage/orphanSweep';
import { listRecoveredFileNames } from '../storage/recoveredFiles';
import type { StoreIndex } from '../storage/repository';
import type { StoredInspection } from '../storage/storedValues';
import { yieldToInterface } from '../storage/yieldToInterface';
import { recoverEditors, rescueAbandonedPhotos } from './editor/editorRecovery';
import type { StoreContext } from './storeContext';

/** Enough to fill the first screen. */
const FIRST_BATCH_SIZE = 10;
const BATCH_SIZE = 25;

async function loadInspections(
  { state, repository, records }: StoreContext,
  ids: readonly string[],
): Promise<StoredInspection[]> {
  const { values, unreadableIds } = await repository.readInspections(ids);
  records.addStoredInspections(values.map(({ inspection }) => inspection));
  if (unreadableIds.length > 0) {
    state.setState(({ unreadableInspectionIds }) => ({
      unreadableInspectionIds: [...unreadableInspectionIds, ...unreadableIds],
    }));
  }
  return values;
}

async function loadSettingsAndSnapshots(
  { state, repository }: StoreContext,
  index: StoreIndex,
): Promise<EditorSnapshot[]> {
  const [settings, snapshots] = await Promise.all([
    index.hasSettings ? repository.readSettings() : DEFAULT_SETTINGS,
    repository.readSnapshots(index.snapshotIds),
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
  const index = await repository.readIndex().catch(() => null);
  if (!index) return state.setState({ loadStatus: 'failed' });

  const snapshots = await loadSettingsAndSnapshots(context, index);
  const editedIds = new Set(snapshots.map(({ inspectionId }) => inspectionId));
  const isInFirstBatch = (id: string, position: number): boolean =>
    position < FIRST_BATCH_SIZE || editedIds.has(id);
  const loaded = await loadInspections(context, index.inspectionIds.filter(isInFirstBatch));
  await recoverEditors(context, snapshots, loaded);

  const remainingIds = index.inspectionIds.filter((id, position) => !isInFirstBatch(id, position));
  if (remainingIds.length > 0) state.setState({ loadStatus: 'partial' });
  for (let start = 0; start < remainingIds.length; start += BATCH_SIZE) {
    await yieldToInterface();
    loaded.push(...(await loadInspections(context, remainingIds.slice(start, start + BATCH_SIZE))));
  }
  state.setState({ loadStatus: 'complete', isSweeping: true });

  // Taken from the records as loaded: a later change in memory may not have reached storage.
  const referencedFilePaths = new Set([
    ...loaded.flatMap(({ inspection }) => getFilePaths(inspection)),
    ...snapshots.flatMap(({ photos }) => photos.map(({ filePath }) => filePath)),
  ]);
  const { unreadableInspectionIds, unreadableSnapshotCount } = state.getState();
  if (unreadableInspectionIds.length === 0 && unreadableSnapshotCount === 0) {
    const { hasMarker } = index;
    // An interrupted sweep loses nothing, and the next launch repeats it.
    await Promise.allSettled([
      rescueAbandonedPhotos(context),
      sweepOrphanedFiles({ fileSystem, managedFiles, repository, referencedFilePaths, hasMarker }),
    ]);
  }
  const recoveredFileNames = await listRecoveredFileNames(fileSystem).catch(() => []);
  state.setState({ recoveredFileNames, isSweeping: false });
}
