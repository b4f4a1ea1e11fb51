import { getEditorTarget, type EditorForm } from '../../domain/editor/editorSnapshot';
import type { Inspection } from '../../domain/inspection/inspection';
import type { Refusal } from '../../domain/inspection/refusal';
import type { Photo } from '../../domain/photo/photo';
import type { StoreContext } from '../storeContext';
import type { EditorSaveResult } from './editorLifecycle';
import { isEditorOfKind, type EditorKind, type EditorSessionOf } from './editorSession';

type SessionEdit<Kind extends EditorKind> = (
  inspection: Inspection,
  session: EditorSessionOf<Kind>,
  now: string,
) => Inspection | Refusal;

/**
 * Returns false unless the inspection is a draft and `createContent` finds the part to edit.
 * Resumes an unfinished form for that part: with two forms, saving the older would delete the
 * newer one's photos.
 */
export function openDraftEditor(
  { state, records, editorLifecycle }: StoreContext,
  inspectionId: string,
  createContent: (inspection: Inspection) => { form: EditorForm; photos?: Photo[] } | undefined,
): boolean {
  const inspection = records.getInspection(inspectionId);
  const content = inspection?.status === 'draft' && createContent(inspection);
  if (!content) return false;

  const target = getEditorTarget({ inspectionId, form: content.form });
  const { unfinishedEditors } = state.getState();
  const unfinishedEditor = unfinishedEditors.find((other) => getEditorTarget(other) === target);
  return unfinishedEditor
    ? editorLifecycle.resumeEditor(unfinishedEditor.id)
    : editorLifecycle.openEditor(inspectionId, content.form, content.photos);
}

/** Saves the open form by applying `edit` to its inspection. */
export function saveDraftEditor<Kind extends EditorKind>(
  { records, editorLifecycle }: StoreContext,
  kind: Kind,
  edit: SessionEdit<Kind>,
): Promise<EditorSaveResult> {
  return editorLifecycle.saveEditor(kind, (session) =>
    records.getEditedDraft(session.inspectionId, (inspection, now) =>
      edit(inspection, session, now),
    ),
  );
}

/** Discards the open form, and applies `removeTarget` to its inspection. */
export async function deleteEditorTarget<Kind extends EditorKind>(
  { records, editorAccess, editorLifecycle }: StoreContext,
  kind: Kind,
  removeTarget: SessionEdit<Kind>,
): Promise<EditorSaveResult> {
  const session = editorAccess.getSession();
  if (!isEditorOfKind(session, kind) || session.isSaving) return 'ignored';
  editorLifecycle.discardEditor();
  return records.changeDraft(session.inspectionId, (inspection, now) =>
    removeTarget(inspection, session, now),
  );
}
