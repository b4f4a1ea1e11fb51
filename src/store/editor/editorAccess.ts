import type { EditorSnapshot } from '../../domain/editor/editorSnapshot';
import type { FileSystem } from '../../services/types';
import type { Repository } from '../../storage/repository';
import { findUnfinishedEditor, type AppStateStore } from '../appState';
import type { RecordWriter } from '../recordWriter';
import type { WriteQueue } from '../writeQueue';
import { getEditorSnapshot, type EditorSession } from './editorSession';

const SNAPSHOT_DEBOUNCE_MS = 400;

/** Access to `state.editor` and its snapshot, shared by the editor's actions. */
export interface EditorAccess {
  /** Returns null if no editor is open or, given `editorId`, if another one is. */
  getSession(editorId?: string): EditorSession | null;
  /** Does nothing if the editor has closed. */
  updateSession(editorId: string, update: (session: EditorSession) => Partial<EditorSession>): void;
  /** Replaces the unfinished editor that has the id of `snapshot`, and writes it. */
  replaceUnfinishedEditor(snapshot: EditorSnapshot): void;
  /** Writes the snapshot of an open or unfinished editor. Resolves to false on failure. */
  writeSnapshot(editorId: string): Promise<boolean>;
  scheduleSnapshot(editorId: string): void;
  /** Closes the open editor, and marks its snapshot and files for removal. */
  closeSession(session: EditorSession): void;
  /** Drops an editor that is not open, and marks its snapshot and files for removal. */
  releaseSnapshot(snapshot: EditorSnapshot): void;
}

interface Dependencies {
  state: AppStateStore;
  repository: Repository;
  fileSystem: FileSystem;
  writeQueue: WriteQueue;
  recordWriter: RecordWriter;
}

export function createEditorAccess({
  state,
  repository,
  fileSystem,
  writeQueue,
  recordWriter,
}: Dependencies): EditorAccess {
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined;

  function getSession(editorId?: string): EditorSession | null {
    const { editor } = state.getState();
    return editorId === undefined || editor?.id === editorId ? editor : null;
  }

  function writeSnapshot(editorId: string): Promise<boolean> {
    if (getSession(editorId)) clearTimeout(snapshotTimer);
    return writeQueue.enqueueWrite(editorId, async () => {
      const session = getSession(editorId);
      const snapshot = session
        ? getEditorSnapshot(session)
        : findUnfinishedEditor(state.getState(), editorId);
      if (snapshot) await repository.writeSnapshot(snapshot);
    });
  }

  function releaseSnapshot({ id, inspectionId, photos, pendingImages }: EditorSnapshot): void {
    state.setState(({ unfinishedEditors }) => ({
      unfinishedEditors: unfinishedEditors.filter((snapshot) => snapshot.id !== id),
    }));
    recordWriter.releaseEditor(inspectionId, id);
    recordWriter.releaseFiles(
      inspectionId,
      photos.map(({ filePath }) => filePath),
    );
    for (const { uri } of pendingImages) {
      void writeQueue.enqueueCleanup(() => fileSystem.deleteFile(uri));
    }
  }

  return {
    getSession,
    updateSession(editorId, update) {
      const session = getSession(editorId);
      if (session) state.setState({ editor: { ...session, ...update(session) } });
    },
    replaceUnfinishedEditor(snapshot) {
      state.setState(({ unfinishedEditors }) => ({
        unfinishedEditors: unfinishedEditors.map((other) =>
          other.id === snapshot.id ? snapshot : other,
        ),
      }));
      void writeSnapshot(snapshot.id);
    },
    writeSnapshot,
    scheduleSnapshot(editorId) {
      clearTimeout(snapshotTimer);
      snapshotTimer = setTimeout(() => void writeSnapshot(editorId), SNAPSHOT_DEBOUNCE_MS);
    },
    closeSession(session) {
      clearTimeout(snapshotTimer);
      state.setState({ editor: null });
      releaseSnapshot(getEditorSnapshot(session));
      recordWriter.releaseFiles(session.inspectionId, session.heldFilePaths);
    },
    releaseSnapshot,
  };
}
