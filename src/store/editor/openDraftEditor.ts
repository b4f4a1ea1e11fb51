import type { EditorForm } from '../../domain/editor/editorSnapshot';
import type { Inspection } from '../../domain/inspection/inspection';
import type { Photo } from '../../domain/photo/photo';
import type { StoreContext } from '../storeContext';

interface DraftEditorRequest {
  inspectionId: string;
  /** True for a form that edits the same part of the inspection. */
  isSameTarget: (form: EditorForm) => boolean;
  /** Returns undefined if that part no longer exists. */
  createContent: (inspection: Inspection) => { form: EditorForm; photos?: Photo[] } | undefined;
}

/**
 * Returns false unless the inspection is a draft. Resumes an unfinished form for the same target:
 * with two forms, saving the older would delete the newer one's photos.
 */
export function openDraftEditor(
  { state, records, editorLifecycle }: StoreContext,
  { inspectionId, isSameTarget, createContent }: DraftEditorRequest,
): boolean {
  const inspection = records.getInspection(inspectionId);
  if (inspection?.status !== 'draft') return false;

  const unfinishedEditor = state
    .getState()
    .unfinishedEditors.find(
      (snapshot) => snapshot.inspectionId === inspectionId && isSameTarget(snapshot.form),
    );
  if (unfinishedEditor) return editorLifecycle.resumeEditor(unfinishedEditor.id);

  const content = createContent(inspection);
  return (
    content !== undefined && editorLifecycle.openEditor(inspectionId, content.form, content.photos)
  );
}
