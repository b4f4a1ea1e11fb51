import type { EditorSaveResult } from '../editor/editorLifecycle';
import { openDraftEditor } from '../editor/openDraftEditor';
import type { StoreContext } from '../storeContext';

export interface RemarksActions {
  /** Returns false unless the inspection is a draft. */
  openRemarksEditor(inspectionId: string): boolean;
  saveRemarksEditor(remarks: string): Promise<EditorSaveResult>;
}

export function createRemarksActions(context: StoreContext): RemarksActions {
  const { records, editorLifecycle } = context;

  return {
    openRemarksEditor: (inspectionId) =>
      openDraftEditor(context, {
        inspectionId,
        isSameTarget: ({ kind }) => kind === 'remarks',
        createContent: ({ remarks }) => ({ form: { kind: 'remarks', values: { remarks } } }),
      }),
    saveRemarksEditor: (remarks) =>
      editorLifecycle.saveEditor('remarks', ({ inspectionId }) =>
        records.getEditedDraft(inspectionId, (inspection) => ({ ...inspection, remarks })),
      ),
  };
}
