import { v7 as createId } from 'uuid';

import { findCompletionBlocker } from '../../domain/editor/editorSnapshot';
import type { InspectionHeader } from '../../domain/inspection/inspection';
import {
  completeInspection,
  createInspection,
  reopenInspection,
  setHeader,
} from '../../domain/inspection/inspectionEdits';
import { createBlankInspectionForm } from '../../domain/inspection/inspectionForm';
import { getCalendarDate } from '../../domain/text/dates';
import type { EditorSaveResult } from '../editor/editorLifecycle';
import type { ChangeResult, WriteResult } from '../records';
import type { StoreContext } from '../storeContext';

export interface InspectionActions {
  openNewInspectionEditor(): boolean;
  saveInspectionEditor(header: InspectionHeader): Promise<EditorSaveResult>;
  completeInspection(inspectionId: string): Promise<ChangeResult>;
  reopenInspection(inspectionId: string): Promise<ChangeResult>;
  deleteInspection(inspectionId: string): Promise<WriteResult>;
}

export function createInspectionActions(context: StoreContext): InspectionActions {
  const { state, records, editorAccess, editorLifecycle } = context;

  return {
    openNewInspectionEditor() {
      const { defaultPlan } = state.getState().settings;
      const form = createBlankInspectionForm(defaultPlan, getCalendarDate(records.getTimestamp()));
      return editorLifecycle.openEditor(createId(), form);
    },
    saveInspectionEditor: (header) =>
      editorLifecycle.saveEditor('inspection', ({ inspectionId: id, form }) => {
        if (records.getInspection(id)) {
          return records.getEditedDraft(id, (inspection) => setHeader(inspection, header));
        }
        const { checks, earlierInspection } = form;
        return createInspection({ id, header, checks, earlierInspection }, records.getTimestamp());
      }),
    completeInspection: (inspectionId) =>
      records.changeDraft(inspectionId, (inspection, now) =>
        findCompletionBlocker(state.getState().unfinishedEditors, inspectionId)
          ? 'unfinishedForm'
          : completeInspection(inspection, null, now),
      ),
    reopenInspection: (inspectionId) => records.changeInspection(inspectionId, reopenInspection),
    deleteInspection(inspectionId) {
      for (const snapshot of state.getState().unfinishedEditors) {
        if (snapshot.inspectionId === inspectionId) editorAccess.releaseSnapshot(snapshot);
      }
      return records.deleteInspection(inspectionId);
    },
  };
}
