import { getFilePaths } from '../domain/inspection/inspection';
import type { ManagedFiles } from '../storage/managedFiles';
import type { Repository } from '../storage/repository';
import { findInspection, getEditorFilePaths, type AppState, type AppStateStore } from './appState';
import type { WriteQueue } from './writeQueue';

/** What can be removed once the inspection in storage equals the one in memory. */
interface Garbage {
  editorIds: Set<string>;
  filePaths: Set<string>;
}

/** Brings storage in step with memory: first the record, then its snapshots, then its files. */
export interface RecordWriter {
  /** Writes the in-memory record, or removes it if there is none. Resolves to false on failure. */
  writeRecord(inspectionId: string): Promise<boolean>;
  /** Marks files for deletion, unless the record or an editor still references them by then. */
  releaseFiles(inspectionId: string, filePaths: readonly string[]): void;
  /** Marks the snapshot of a saved or discarded editor for removal. */
  releaseEditor(inspectionId: string, editorId: string): void;
  /** Removes what was released, unless the record is still waiting to be written. */
  collectGarbage(inspectionId: string): Promise<void>;
  isUnwritten(inspectionId: string): boolean;
}

interface Dependencies {
  state: AppStateStore;
  repository: Repository;
  managedFiles: ManagedFiles;
  writeQueue: WriteQueue;
}

function getReferencedFilePaths(state: AppState, inspectionId: string): Set<string> {
  const inspection = findInspection(state, inspectionId);
  return new Set([...(inspection ? getFilePaths(inspection) : []), ...getEditorFilePaths(state)]);
}

export function createRecordWriter({
  state,
  repository,
  managedFiles,
  writeQueue,
}: Dependencies): RecordWriter {
  const unwrittenIds = new Set<string>();
  const garbageByInspectionId = new Map<string, Garbage>();

  function getGarbage(inspectionId: string): Garbage {
    const garbage = garbageByInspectionId.get(inspectionId) ?? {
      editorIds: new Set(),
      filePaths: new Set(),
    };
    garbageByInspectionId.set(inspectionId, garbage);
    return garbage;
  }

  function collectGarbage(inspectionId: string): Promise<void> {
    return writeQueue.enqueueCleanup(async () => {
      if (unwrittenIds.has(inspectionId)) return;
      // Decided before the first await, while storage is known to equal memory.
      const garbage = getGarbage(inspectionId);
      const editorIds = [...garbage.editorIds];
      const referencedFilePaths = getReferencedFilePaths(state.getState(), inspectionId);
      for (const filePath of referencedFilePaths) garbage.filePaths.delete(filePath);
      const filePaths = [...garbage.filePaths];

      for (const editorId of editorIds) {
        await repository.removeSnapshot(editorId);
        garbage.editorIds.delete(editorId);
      }
      for (const filePath of filePaths) {
        await managedFiles.deleteFile(filePath);
        garbage.filePaths.delete(filePath);
      }
    });
  }

  async function writeLatestRecord(inspectionId: string): Promise<void> {
    // An earlier task in the queue may have written this change along with its own.
    if (!unwrittenIds.has(inspectionId)) return;
    const inspection = findInspection(state.getState(), inspectionId);
    if (inspection) {
      await repository.writeInspection(inspection, [...getGarbage(inspectionId).editorIds]);
    } else {
      await repository.removeInspection(inspectionId);
    }
    if (findInspection(state.getState(), inspectionId) === inspection) {
      unwrittenIds.delete(inspectionId);
      void collectGarbage(inspectionId);
    }
  }

  return {
    writeRecord(inspectionId) {
      unwrittenIds.add(inspectionId);
      return writeQueue.enqueueWrite(inspectionId, () => writeLatestRecord(inspectionId));
    },
    releaseFiles(inspectionId, filePaths) {
      const garbage = getGarbage(inspectionId);
      for (const filePath of filePaths) garbage.filePaths.add(filePath);
    },
    releaseEditor(inspectionId, editorId) {
      getGarbage(inspectionId).editorIds.add(editorId);
    },
    collectGarbage,
    isUnwritten: (inspectionId) => unwrittenIds.has(inspectionId),
  };
}
