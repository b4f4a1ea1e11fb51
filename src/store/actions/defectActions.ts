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
import { deleteEditorTarget, openDraftEditor, saveDraftEditor } from '../editor/draftEditors';
import type { EditorSaveResult } from '../editor/editorLifecycle';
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

function isFormOfDefect(form: EditorForm, defectId: string): form is DefectForm {
  return form.kind === 'defect' && form.defectId === defectId;
}

export function createDefectActions(context: StoreContext): DefectActions {
  const { state, records, editorAccess } = context;

  function saveForm(fields: DefectFields, edit: DefectEdit): Promise<EditorSaveResult> {
    return saveDraftEditor(context, 'defect', (inspection, { form, photos }, now) =>
      edit(inspection, { ...fields, id: form.defectId, photos }, now),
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
      openDraftEditor(context, inspectionId, (inspection) => {
        if (defectId === undefined) return { form: createBlankDefectForm(createId()) };
        const defect = findDefect(inspection, defectId);
        return defect && { form: createDefectForm(defect), photos: defect.photos };
      }),
    saveDefectEditor: (fields) => saveForm(fields, upsertDefect),
    async mergeDefectEditor(fields, targetDefectId) {
      const { unfinishedEditors } = state.getState();
      // Saving the unfinished form later would delete the merged photos.
      if (unfinishedEditors.some(({ form }) => isFormOfDefect(form, targetDefectId))) {
        return 'defectHasUnfinishedForm';
      }
      return saveForm(fields, (inspection, input, now) =>
        mergeDefect(inspection, input, targetDefectId, now),
      );
    },
    deleteEditedDefect: () =>
      deleteEditorTarget(context, 'defect', (inspection, { form }) =>
        removeDefect(inspection, form.defectId),
      ),
    changeDefectQuantity(inspectionId, defectId, delta) {
      const previous = records.getInspection(inspectionId);
      const result = records.changeDraft(inspectionId, (inspection, now) =>
        addDefectQuantity(inspection, defectId, delta, now),
      );
      const isApplied = records.getInspection(inspectionId) !== previous;
      if (isApplied) changeUnfinishedQuantity(defectId, delta);
      return result;
    },
  };
}
