import { getEditorTarget, type EditorSnapshot } from '../../domain/editor/editorSnapshot';
import { moveToRecoveredFiles } from '../../storage/recoveredFiles';
import type { StoredInspection } from '../../storage/storedValues';
import type { StoreContext } from '../storeContext';

/**
 * Adds the result of a picker that outlived the process to the form that had opened it, and moves
 * that form to the front.
 */
async function addPendingPickerResult(
  { services, records }: StoreContext,
  snapshots: EditorSnapshot[],
): Promise<EditorSnapshot[]> {
  const owner = snapshots.find(({ openPicker }) => openPicker !== null);
  const source = owner?.openPicker;
  if (!source) return snapshots;

  const uris = await services.imagePicker.getPendingImages().catch(() => []);
  const images = uris.map((uri) => ({ uri, source, pickedAt: records.getTimestamp() }));
  return [
    { ...owner, openPicker: null, pendingImages: [...owner.pendingImages, ...images] },
    ...snapshots.filter((snapshot) => snapshot !== owner),
  ];
}

/**
 * Failed record writes can leave two snapshots of one target. The newer was opened on the result
 * of the older, so saving the older afterwards would undo it and delete its photos.
 */
function isSuperseded(snapshot: EditorSnapshot, snapshots: readonly EditorSnapshot[]): boolean {
  const target = getEditorTarget(snapshot);
  return snapshots.some((other) => other.id > snapshot.id && getEditorTarget(other) === target);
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
  const usableSnapshots = snapshots.filter(
    ({ inspectionId }) => !unreadableInspectionIds.includes(inspectionId),
  );
  const openSnapshots = usableSnapshots.filter(({ id }) => !closedIds.has(id));
  const isObsolete = (snapshot: EditorSnapshot): boolean =>
    closedIds.has(snapshot.id) || isSuperseded(snapshot, openSnapshots);

  const unfinishedEditors = await addPendingPickerResult(
    context,
    usableSnapshots.filter((snapshot) => !isObsolete(snapshot)),
  );
  state.setState({ unfinishedEditors });

  for (const snapshot of usableSnapshots.filter(isObsolete)) {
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

/** Moves the photos of forms whose inspection never reached storage to the recovery directory. */
export async function recoverOrphanedEditorPhotos(context: StoreContext): Promise<void> {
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
