import { canResumeEditor, findCompletionBlocker } from '../../domain/editor/editorSnapshot';
import { completeInspection } from '../../domain/inspection/inspectionEdits';
import {
  clearSignatures,
  createBlankSignOffValues,
  type SignOffValues,
} from '../../domain/signOff/signOffForm';
import type { EditorSaveResult } from '../editor/editorLifecycle';
import type { StoreContext } from '../storeContext';

export interface SignOffActions {
  /**
   * Returns false unless the inspection is a draft. An unfinished form keeps its text, and keeps
   * its signatures only if the inspection has not changed since.
   */
  openSignOffEditor(inspectionId: string): boolean;
  /** Completes the inspection. */
  saveSignOffEditor(values: SignOffValues): Promise<EditorSaveResult>;
}

export function createSignOffActions(context: StoreContext): SignOffActions {
  const { state, records, editorLifecycle } = context;

  return {
    openSignOffEditor(inspectionId) {
      const inspection = records.getInspection(inspectionId);
      if (inspection?.status !== 'draft') return false;

      const { unfinishedEditors, settings } = state.getState();
      const unfinished = unfinishedEditors.find(
        (snapshot) => snapshot.inspectionId === inspectionId && snapshot.form.kind === 'signOff',
      );
      let values = createBlankSignOffValues(settings.inspectorName);
      if (unfinished?.form.kind === 'signOff') {
        if (canResumeEditor(unfinished, inspection)) {
          return editorLifecycle.resumeEditor(unfinished.id);
        }
        values = clearSignatures(unfinished.form.values);
        editorLifecycle.discardUnfinishedEditor(unfinished.id);
      }
      return editorLifecycle.openEditor(inspectionId, {
        kind: 'signOff',
        inspectionUpdatedAt: inspection.updatedAt,
        values,
      });
    },
    saveSignOffEditor: (values) =>
      editorLifecycle.saveEditor('signOff', ({ inspectionId }) =>
        records.getEditedDraft(inspectionId, (inspection, now) =>
          findCompletionBlocker(state.getState().unfinishedEditors, inspectionId)
            ? 'unfinishedForm'
            : completeInspection(inspection, { ...values, signedAt: now }, now),
        ),
      ),
  };
}
