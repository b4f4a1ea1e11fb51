import { v7 as createId } from 'uuid';

import { createCheck } from '../../domain/checks/check';
import { findCheck, removeCheck, upsertCheck } from '../../domain/checks/checkEdits';
import { createCheckForm, type CheckFields } from '../../domain/checks/checkForm';
import { deleteEditorTarget, openDraftEditor, saveDraftEditor } from '../editor/draftEditors';
import type { EditorSaveResult } from '../editor/editorLifecycle';
import type { StoreContext } from '../storeContext';

export interface CheckActions {
  /** Opens a blank form without `checkId`. Returns false unless the inspection is a draft. */
  openCheckEditor(inspectionId: string, checkId?: string): boolean;
  saveCheckEditor(fields: CheckFields): Promise<EditorSaveResult>;
  /** Closes the open form and deletes its check, unless that is a standard check. */
  deleteEditedCheck(): Promise<EditorSaveResult>;
}

export function createCheckActions(context: StoreContext): CheckActions {
  return {
    openCheckEditor: (inspectionId, checkId) =>
      openDraftEditor(context, inspectionId, (inspection) => {
        const check =
          checkId === undefined ? createCheck(createId(), '') : findCheck(inspection, checkId);
        return check && { form: createCheckForm(check), photos: check.photos };
      }),
    saveCheckEditor: (fields) =>
      saveDraftEditor(context, 'check', (inspection, { form, photos }) =>
        upsertCheck(inspection, { ...fields, id: form.checkId, photos }),
      ),
    deleteEditedCheck: () =>
      deleteEditorTarget(context, 'check', (inspection, { form }) =>
        removeCheck(inspection, form.checkId),
      ),
  };
}
