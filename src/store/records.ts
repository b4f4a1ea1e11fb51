import { getFilePaths, type Inspection } from '../domain/inspection/inspection';
import { sortInspections } from '../domain/inspection/inspectionOrder';
import { isRefusal, type InspectionEdit, type Refusal } from '../domain/inspection/refusal';
import type { Clock } from '../services/types';
import { findInspection, type AppStateStore } from './appState';
import type { RecordWriter } from './recordWriter';

/** After 'unwritten' the change is in memory, and its write is retried until it succeeds. */
export type WriteResult = 'saved' | 'unwritten';
export type ChangeResult = WriteResult | Refusal;

/** Each change updates memory synchronously, then resolves when its write has settled. */
export interface Records {
  getInspection(inspectionId: string): Inspection | undefined;
  /** Returns the current time as a UTC timestamp. */
  getTimestamp(): string;
  /** Returns the result of `edit` on a draft, with `updatedAt` set, and changes nothing. */
  getEditedDraft(inspectionId: string, edit: InspectionEdit): Inspection | Refusal;
  /** Applies `edit`, unless the inspection is completed. */
  changeDraft(inspectionId: string, edit: InspectionEdit): Promise<ChangeResult>;
  /** Applies `edit` whatever the status: only for reopening and for the list of exports. */
  changeInspection(inspectionId: string, edit: InspectionEdit): Promise<ChangeResult>;
  /** Adds `inspection`, or replaces the one with its id. */
  putInspection(inspection: Inspection): Promise<WriteResult>;
  /** Adds inspections that are already in storage to memory. */
  addStoredInspections(inspections: readonly Inspection[]): void;
  deleteInspection(inspectionId: string): Promise<WriteResult>;
}

function replaceInspection(
  inspections: readonly Inspection[],
  previous: Inspection,
  next: Inspection,
): Inspection[] {
  const replaced = [...inspections];
  replaced[inspections.indexOf(previous)] = next;
  return previous.inspectionDate === next.inspectionDate ? replaced : sortInspections(replaced);
}

export function createRecords(
  state: AppStateStore,
  recordWriter: RecordWriter,
  clock: Clock,
): Records {
  const getInspection = (id: string): Inspection | undefined =>
    findInspection(state.getState(), id);
  const getTimestamp = (): string => clock.getNow().toISOString();

  function addToMemory(added: readonly Inspection[]): void {
    state.setState(({ inspections }) => ({
      inspections: sortInspections([...inspections, ...added]),
    }));
  }

  async function writeRecord(
    inspectionId: string,
    previous: Inspection | undefined,
  ): Promise<WriteResult> {
    if (previous) recordWriter.releaseFiles(inspectionId, getFilePaths(previous));
    return (await recordWriter.writeRecord(inspectionId)) ? 'saved' : 'unwritten';
  }

  function putInspection(inspection: Inspection): Promise<WriteResult> {
    const previous = getInspection(inspection.id);
    if (previous) {
      state.setState(({ inspections }) => ({
        inspections: replaceInspection(inspections, previous, inspection),
      }));
    } else {
      addToMemory([inspection]);
    }
    return writeRecord(inspection.id, previous);
  }

  function getEdited(inspectionId: string, edit: InspectionEdit): Inspection | Refusal {
    const inspection = getInspection(inspectionId);
    return inspection ? edit(inspection, getTimestamp()) : 'notFound';
  }

  function getEditedDraft(inspectionId: string, edit: InspectionEdit): Inspection | Refusal {
    return getEdited(inspectionId, (inspection, now) =>
      inspection.status === 'draft' ? edit({ ...inspection, updatedAt: now }, now) : 'readOnly',
    );
  }

  async function putUnlessRefused(edited: Inspection | Refusal): Promise<ChangeResult> {
    return isRefusal(edited) ? edited : putInspection(edited);
  }

  return {
    getInspection,
    getTimestamp,
    getEditedDraft,
    changeDraft: (inspectionId, edit) => putUnlessRefused(getEditedDraft(inspectionId, edit)),
    changeInspection: (inspectionId, edit) => putUnlessRefused(getEdited(inspectionId, edit)),
    putInspection,
    addStoredInspections: addToMemory,
    async deleteInspection(inspectionId) {
      const previous = getInspection(inspectionId);
      // A key that has not loaded is never touched.
      if (!previous) return 'saved';
      state.setState(({ inspections }) => ({
        inspections: inspections.filter((inspection) => inspection !== previous),
      }));
      return writeRecord(inspectionId, previous);
    },
  };
}
