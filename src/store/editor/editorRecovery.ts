import type { EditorSnapshot } from '../../domain/editor/editorSnapshot';
import { moveToRecoveredFiles } from '../../storage/recoveredFiles';
import type { StoredInspection } from '../../storage/storedValues';
import type { StoreContext } from '../storeContext';

/** Adds the result of a picker that outlived the process to the form that had opened it. */
async function addPendingPickerResult(
  { services, records }: StoreContext,
  snapshots: EditorSnapshot[],
): Promise<EditorSnapshot[]> {
  const owner = snapshots.find(({ openPicker }) => openPicker !== null);
  const source = owner?.openPicker;
  if (!source) return snapshots;

  const uris = await services.imagePicker.getPendingImages().catch(() => []);
  const images = uris.map((uri) => ({ uri, source, pickedAt: records.getTimestamp() }));
  return snapshots.map((snapshot) =>
    snapshot === owner
      ? { ...snapshot, openPicker: null, pendingImages: [...snapshot.pendingImages, ...images] }
      : snapshot,
  );
}

/** Reopens the newest interrupted form, and lists the others as unfinished. */
export async function recoverEditors(
  context: StoreContext,
  snapshots: EditorSnapshot[],
  storedInspections: StoredInspection[],
): Promise<void> {
  const { state, editorAccess, editorLifecycle, recordWriter } = context;
  const { unreadableInspectionIds } = state.getState();
  const closedIds = new Set(storedInspections.flatMap(({ closedEditorIds }) => closedEditorIds));

  const unfinishedEditors = await addPendingPickerResult(
    context,
    snapshots.filter(
      ({ id, inspectionId }) =>
        !closedIds.has(id) && !unreadableInspectionIds.includes(inspectionId),
    ),
  );
  state.setState({ unfinishedEditors });

  for (const snapshot of snapshots.filter(({ id }) => closedIds.has(id))) {
    editorAccess.releaseSnapshot(snapshot);
    // An unreadable snapshot may reference the same files.
    if (state.getState().unreadableSnapshotCount === 0) {
      void recordWriter.collectGarbage(snapshot.inspectionId);
    }
  }
  for (const { id } of unfinishedEditors) {
    if (editorLifecycle.resumeEditor(id)) break;
  }
}

/** Keeps the photos of unfinished forms whose inspection never reached storage. */
export async function rescueAbandonedPhotos(context: StoreContext): Promise<void> {
  const { state, services, records, editorLifecycle } = context;
  const { editor, unfinishedEditors } = state.getState();
  const inspectionEditors = [...(editor ? [editor] : []), ...unfinishedEditors].filter(
    ({ form }) => form.kind === 'inspection',
  );

  for (const { id, inspectionId, photos } of unfinishedEditors) {
    const canStillBeCreated = inspectionEditors.some(
      (other) => other.inspectionId === inspectionId,
    );
    if (records.getInspection(inspectionId) || canStillBeCreated) continue;
    for (const { filePath } of photos) await moveToRecoveredFiles(services.fileSystem, filePath);
    editorLifecycle.discardUnfinishedEditor(id);
  }
}
