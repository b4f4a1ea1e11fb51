import { openDraftEditor, saveDraftEditor } from '../editor/draftEditors';
import type { EditorSaveResult } from '../editor/editorLifecycle';
import type { StoreContext } from '../storeContext';

export interface RemarksActions {
  /** Returns false unless the inspection is a draft. */
  openRemarksEditor(inspectionId: string): boolean;
  saveRemarksEditor(remarks: string): Promise<EditorSaveResult>;
}

export function createRemarksActions(context: StoreContext): RemarksActions {
  return {
    openRemarksEditor: (inspectionId) =>
      openDraftEditor(context, inspectionId, ({ remarks }) => ({
        form: { kind: 'remarks', values: { remarks } },
      })),
    saveRemarksEditor: (remarks) =>
      saveDraftEditor(context, 'remarks', (inspection) => ({ ...inspection, remarks })),
  };
}
