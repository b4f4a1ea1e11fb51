import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/types';
import { setFailedWriteFlag } from '../storage/failedWriteFlag';
import { createManagedFiles, type ManagedFiles } from '../storage/managedFiles';
import { createPhotoFiles, type PhotoFiles } from '../storage/photoFiles';
import { createRepository, type Repository } from '../storage/repository';
import { INITIAL_STATE, type AppState, type AppStateStore } from './appState';
import { createEditorAccess, type EditorAccess } from './editor/editorAccess';
import { createEditorLifecycle, type EditorLifecycle } from './editor/editorLifecycle';
import { createPhotoImports, type PhotoImports } from './editor/photoImports';
import { createRecords, type Records } from './records';
import { createRecordWriter, type RecordWriter } from './recordWriter';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** The parts from which actions are built. Screens see only the state and the actions. */
export interface StoreContext {
  services: Services;
  state: AppStateStore;
  repository: Repository;
  managedFiles: ManagedFiles;
  photoFiles: PhotoFiles;
  writeQueue: WriteQueue;
  recordWriter: RecordWriter;
  records: Records;
  editorAccess: EditorAccess;
  photoImports: PhotoImports;
  editorLifecycle: EditorLifecycle;
}

export function createStoreContext(services: Services): StoreContext {
  const { fileSystem } = services;
  const state = createStore<AppState>(() => INITIAL_STATE);
  const repository = createRepository(services.keyValueStorage);
  const managedFiles = createManagedFiles(fileSystem);
  const photoFiles = createPhotoFiles(services, managedFiles);
  const writeQueue = createWriteQueue((hasFailedWrites) => {
    state.setState({ hasFailedWrites });
    // If this fails too, the next failed write repeats it.
    if (hasFailedWrites) setFailedWriteFlag(fileSystem).catch(() => undefined);
  });
  const base = { state, repository, managedFiles, photoFiles, writeQueue };

  const recordWriter = createRecordWriter(base);
  const records = createRecords(state, recordWriter, services.clock);
  const editorAccess = createEditorAccess({ ...base, fileSystem, recordWriter });
  const photoImports = createPhotoImports({ ...base, fileSystem, recordWriter, editorAccess });
  const parts = { ...base, recordWriter, records, editorAccess, photoImports };
  return { ...parts, services, editorLifecycle: createEditorLifecycle(parts) };
}
