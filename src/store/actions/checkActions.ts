import { v7 as createId } from 'uuid';

import { createCheck } from '../../domain/checks/check';
import { findCheck, removeCheck, upsertCheck } from '../../domain/checks/checkEdits';
import { createCheckForm, type CheckFields } from '../../domain/checks/checkForm';
import { isEditorOfKind, type EditorSaveResult } from '../editor/editorLifecycle';
import { openDraftEditor } from '../editor/openDraftEditor';
import type { StoreContext } from '../storeContext';

export interface CheckActions {
  /** Opens a blank form without `checkId`. Returns false unless the inspection is a draft. */
  openCheckEditor(inspectionId: string, checkId?: string): boolean;
  saveCheckEditor(fields: CheckFields): Promise<EditorSaveResult>;
  /** Closes the open form and deletes its check, unless that is a standard check. */
  deleteEditedCheck(): Promise<EditorSaveResult>;
}

export function createCheckActions(context: StoreContext): CheckActions {
  const { records, editorAccess, editorLifecycle } = context;

  return {
    openCheckEditor: (inspectionId, checkId) =>
      openDraftEditor(context, {
        inspectionId,
        isSameTarget: (form) => form.kind === 'check' && form.checkId === checkId,
        createContent(inspection) {
          const check =
            checkId === undefined ? createCheck(createId(), '') : findCheck(inspection, checkId);
          return check && { form: createCheckForm(check), photos: check.photos };
        },
      }),
    saveCheckEditor: (fields) =>
      editorLifecycle.saveEditor('check', ({ inspectionId, form, photos }) =>
        records.getEditedDraft(inspectionId, (inspection) =>
          upsertCheck(inspection, { ...fields, id: form.checkId, photos }),
        ),
      ),
    async deleteEditedCheck() {
      const session = editorAccess.getSession();
      if (!isEditorOfKind(session, 'check') || session.isSaving) return 'ignored';
      editorLifecycle.discardEditor();
      return records.changeDraft(session.inspectionId, (inspection) =>
        removeCheck(inspection, session.form.checkId),
      );
    },
  };
}
