import { v7 as createId } from 'uuid';

import {
  createDuplicateForm,
  createHeaderForm,
  createReinspectionForm,
} from '../../domain/inspection/inspectionCopies';
import {
  createCalculatorInspectionForm,
  type InspectionForm,
} from '../../domain/inspection/inspectionForm';
import { getCalendarDate } from '../../domain/text/dates';
import { openDraftEditor } from '../editor/openDraftEditor';
import type { StoreContext } from '../storeContext';

/** Each opens the inspection editor prefilled, and returns false if it did not open. */
export interface InspectionFormActions {
  openCalculatorPlanEditor(): boolean;
  /** Only for a draft. */
  openHeaderEditor(inspectionId: string): boolean;
  openDuplicateEditor(inspectionId: string): boolean;
  /** Only for an inspection that is rejected or held for the buyer. */
  openReinspectionEditor(inspectionId: string): boolean;
}

export function createInspectionFormActions(context: StoreContext): InspectionFormActions {
  const { state, records, editorLifecycle } = context;
  const getToday = (): string => getCalendarDate(records.getTimestamp());

  function openNewInspectionForm(form: InspectionForm | null | undefined): boolean {
    return form ? editorLifecycle.openEditor(createId(), form) : false;
  }

  return {
    openCalculatorPlanEditor: () =>
      openNewInspectionForm(createCalculatorInspectionForm(state.getState().settings, getToday())),
    openHeaderEditor: (inspectionId) =>
      openDraftEditor(context, {
        inspectionId,
        isSameTarget: ({ kind }) => kind === 'inspection',
        createContent: (inspection) => ({ form: createHeaderForm(inspection) }),
      }),
    openDuplicateEditor(inspectionId) {
      const inspection = records.getInspection(inspectionId);
      return openNewInspectionForm(inspection && createDuplicateForm(inspection, getToday()));
    },
    openReinspectionEditor(inspectionId) {
      const inspection = records.getInspection(inspectionId);
      return openNewInspectionForm(inspection && createReinspectionForm(inspection, getToday()));
    },
  };
}
