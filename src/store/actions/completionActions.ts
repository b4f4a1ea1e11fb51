import { canResumeEditor, findCompletionBlocker } from '../../domain/editor/editorSnapshot';
import type { Inspection } from '../../domain/inspection/inspection';
import { completeInspection, reopenInspection } from '../../domain/inspection/inspectionEdits';
import type { Refusal } from '../../domain/inspection/refusal';
import type { SignOff } from '../../domain/signOff/signOff';
import {
  clearSignatures,
  createBlankSignOffValues,
  type SignOffValues,
} from '../../domain/signOff/signOffForm';
import { saveDraftEditor } from '../editor/draftEditors';
import type { EditorSaveResult } from '../editor/editorLifecycle';
import type { ChangeResult } from '../records';
import type { StoreContext } from '../storeContext';

export interface CompletionActions {
  /** Completes the inspection without a sign-off. */
  completeInspection(inspectionId: string): Promise<ChangeResult>;
  /**
   * Returns false unless the inspection is a draft. An unfinished form keeps its text, and keeps
   * its signatures only if the inspection has not changed since.
   */
  openSignOffEditor(inspectionId: string): boolean;
  /** Completes the inspection. */
  saveSignOffEditor(values: SignOffValues): Promise<EditorSaveResult>;
  reopenInspection(inspectionId: string): Promise<ChangeResult>;
}

export function createCompletionActions(context: StoreContext): CompletionActions {
  const { state, records, editorLifecycle } = context;

  function completeUnlessBlocked(
    inspection: Inspection,
    signOff: SignOff | null,
    now: string,
  ): Inspection | Refusal {
    return findCompletionBlocker(state.getState().unfinishedEditors, inspection.id)
      ? 'unfinishedForm'
      : completeInspection(inspection, signOff, now);
  }

  return {
    completeInspection: (inspectionId) =>
      records.changeDraft(inspectionId, (inspection, now) =>
        completeUnlessBlocked(inspection, null, now),
      ),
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
      saveDraftEditor(context, 'signOff', (inspection, _session, now) =>
        completeUnlessBlocked(inspection, { ...values, signedAt: now }, now),
      ),
    reopenInspection: (inspectionId) => records.changeInspection(inspectionId, reopenInspection),
  };
}
