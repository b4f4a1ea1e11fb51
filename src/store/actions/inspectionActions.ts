import { v7 as createId } from 'uuid';

import type { InspectionHeader } from '../../domain/inspection/inspection';
import {
  createDuplicateForm,
  createHeaderForm,
  createReinspectionForm,
} from '../../domain/inspection/inspectionCopies';
import { createInspection, setHeader } from '../../domain/inspection/inspectionEdits';
import {
  createBlankInspectionForm,
  createCalculatorInspectionForm,
  type InspectionForm,
} from '../../domain/inspection/inspectionForm';
import { getCalendarDate } from '../../domain/text/dates';
import { openDraftEditor } from '../editor/draftEditors';
import type { EditorSaveResult } from '../editor/editorLifecycle';
import type { WriteResult } from '../records';
import type { StoreContext } from '../storeContext';

/** Each `open` action opens the inspection editor, and returns false if it did not open. */
export interface InspectionActions {
  openNewInspectionEditor(): boolean;
  openCalculatorPlanEditor(): boolean;
  openDuplicateEditor(inspectionId: string): boolean;
  /** Only for an inspection that is rejected or held for the buyer. */
  openReinspectionEditor(inspectionId: string): boolean;
  /** Only for a draft. */
  openHeaderEditor(inspectionId: string): boolean;
  saveInspectionEditor(header: InspectionHeader): Promise<EditorSaveResult>;
  deleteInspection(inspectionId: string): Promise<WriteResult>;
}

export function createInspectionActions(context: StoreContext): InspectionActions {
  const { state, records, editorAccess, editorLifecycle } = context;
  const getToday = (): string => getCalendarDate(records.getTimestamp());

  function openNewForm(form: InspectionForm | null | undefined): boolean {
    return form ? editorLifecycle.openEditor(createId(), form) : false;
  }

  return {
    openNewInspectionEditor: () =>
      openNewForm(createBlankInspectionForm(state.getState().settings.defaultPlan, getToday())),
    openCalculatorPlanEditor: () =>
      openNewForm(createCalculatorInspectionForm(state.getState().settings, getToday())),
    openDuplicateEditor(inspectionId) {
      const inspection = records.getInspection(inspectionId);
      return openNewForm(inspection && createDuplicateForm(inspection, getToday()));
    },
    openReinspectionEditor(inspectionId) {
      const inspection = records.getInspection(inspectionId);
      return openNewForm(inspection && createReinspectionForm(inspection, getToday()));
    },
    openHeaderEditor: (inspectionId) =>
      openDraftEditor(context, inspectionId, (inspection) => ({
        form: createHeaderForm(inspection),
      })),
    saveInspectionEditor: (header) =>
      editorLifecycle.saveEditor('inspection', ({ inspectionId: id, form }) => {
        if (records.getInspection(id)) {
          return records.getEditedDraft(id, (inspection) => setHeader(inspection, header));
        }
        const { checks, earlierInspection } = form;
        return createInspection({ id, header, checks, earlierInspection }, records.getTimestamp());
      }),
    deleteInspection(inspectionId) {
      for (const snapshot of state.getState().unfinishedEditors) {
        if (snapshot.inspectionId === inspectionId) editorAccess.releaseSnapshot(snapshot);
      }
      return records.deleteInspection(inspectionId);
    },
  };
}
