import { v7 as createId } from 'uuid';

import {
  addDefectQuantity,
  findDefect,
  removeDefect,
  upsertDefect,
  type DefectInput,
} from '../../domain/defects/defectEdits';
import {
  addFormQuantity,
  createBlankDefectForm,
  createDefectForm,
  type DefectFields,
  type DefectForm,
} from '../../domain/defects/defectForm';
import { mergeDefect } from '../../domain/defects/defectMerge';
import type { EditorForm } from '../../domain/editor/editorSnapshot';
import type { Inspection } from '../../domain/inspection/inspection';
import type { Refusal } from '../../domain/inspection/refusal';
import { isEditorOfKind, type EditorSaveResult } from '../editor/editorLifecycle';
import { openDraftEditor } from '../editor/openDraftEditor';
import type { ChangeResult } from '../records';
import type { StoreContext } from '../storeContext';

export interface DefectActions {
  /** Opens a blank form without `defectId`. Returns false unless the inspection is a draft. */
  openDefectEditor(inspectionId: string, defectId?: string): boolean;
  saveDefectEditor(fields: DefectFields): Promise<EditorSaveResult>;
  /** Saves the open form by adding its quantity, notes and photos to another defect. */
  mergeDefectEditor(fields: DefectFields, targetDefectId: string): Promise<EditorSaveResult>;
  /** Closes the open form and deletes its defect. */
  deleteEditedDefect(): Promise<EditorSaveResult>;
  /** Refuses a result outside 1 to 999 with 'quantityLimit'. */
  changeDefectQuantity(
    inspectionId: string,
    defectId: string,
    delta: number,
  ): Promise<ChangeResult>;
}

type DefectEdit = (inspection: Inspection, input: DefectInput, now: string) => Inspection | Refusal;

function isFormOfDefect(form: EditorForm, defectId: string | undefined): form is DefectForm {
  return form.kind === 'defect' && form.defectId === defectId;
}

export function createDefectActions(context: StoreContext): DefectActions {
  const { state, records, editorAccess, editorLifecycle } = context;

  function saveForm(fields: DefectFields, edit: DefectEdit): Promise<EditorSaveResult> {
    return editorLifecycle.saveEditor('defect', ({ inspectionId, form, photos }) =>
      records.getEditedDraft(inspectionId, (inspection, now) =>
        edit(inspection, { ...fields, id: form.defectId, photos }, now),
      ),
    );
  }

  /** Keeps the defect's unfinished form in step, so that saving it later does not undo `delta`. */
  function changeUnfinishedQuantity(defectId: string, delta: number): void {
    for (const snapshot of state.getState().unfinishedEditors) {
      if (!isFormOfDefect(snapshot.form, defectId)) continue;
      const form = addFormQuantity(snapshot.form, delta);
      editorAccess.replaceUnfinishedEditor({ ...snapshot, form });
    }
  }

  return {
    openDefectEditor: (inspectionId, defectId) =>
      openDraftEditor(context, {
        inspectionId,
        isSameTarget: (form) => isFormOfDefect(form, defectId),
        createContent(inspection) {
          if (defectId === undefined) return { form: createBlankDefectForm(createId()) };
          const defect = findDefect(inspection, defectId);
          return defect && { form: createDefectForm(defect), photos: defect.photos };
        },
      }),
    saveDefectEditor: (fields) => saveForm(fields, upsertDefect),
    async mergeDefectEditor(fields, targetDefectId) {
      // Saving the unfinished form later would delete the merged photos.
      if (
        state.getState().unfinishedEditors.some(({ form }) => isFormOfDefect(form, targetDefectId))
      ) {
        return 'defectHasUnfinishedForm';
      }
      return saveForm(fields, (inspection, input, now) =>
        mergeDefect(inspection, input, targetDefectId, now),
      );
    },
    async deleteEditedDefect() {
      const session = editorAccess.getSession();
      if (!isEditorOfKind(session, 'defect') || session.isSaving) return 'ignored';
      editorLifecycle.discardEditor();
      return records.changeDraft(session.inspectionId, (inspection) =>
        removeDefect(inspection, session.form.defectId),
      );
    },
    changeDefectQuantity(inspectionId, defectId, delta) {
      const previous = records.getInspection(inspectionId);
      const result = records.changeDraft(inspectionId, (inspection, now) =>
        addDefectQuantity(inspection, defectId, delta, now),
      );
      if (records.getInspection(inspectionId) !== previous)
        changeUnfinishedQuantity(defectId, delta);
      return result;
    },
  };
}
