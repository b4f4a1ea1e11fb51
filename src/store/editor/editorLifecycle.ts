import { v7 as createId } from 'uuid';

import {
  canResumeEditor,
  type EditorForm,
  type EditorSnapshot,
} from '../../domain/editor/editorSnapshot';
import type { Inspection } from '../../domain/inspection/inspection';
import { isRefusal, type Refusal } from '../../domain/inspection/refusal';
import type { Photo } from '../../domain/photo/photo';
import { isEditWithinSizeLimit } from '../../storage/recordSize';
import type { Repository } from '../../storage/repository';
import { findUnfinishedEditor, type AppStateStore } from '../appState';
import type { ChangeResult, Records } from '../records';
import type { RecordWriter } from '../recordWriter';
import type { WriteQueue } from '../writeQueue';
import type { EditorAccess } from './editorAccess';
import {
  createEditorSession,
  getEditorSnapshot,
  hasSameValues,
  isEditorDirty,
  isEditorOfKind,
  type EditorKind,
  type EditorSession,
  type EditorSessionOf,
} from './editorSession';
import type { PhotoImports } from './photoImports';

/**
 * The editor closes only on 'saved' and 'unwritten'. 'ignored' is a repeated tap; 'photoFailed'
 * means that the form has `failedImages`, which the user must retry or discard first.
 */
export type EditorSaveResult = ChangeResult | 'ignored' | 'photoFailed';

export interface EditorLifecycle {
  /** Returns false if the camera or gallery of another editor is open, as on a double tap. */
  openEditor(inspectionId: string, form: EditorForm, photos?: Photo[]): boolean;
  /** Opens an unfinished editor. Returns false if it cannot be applied to its inspection. */
  resumeEditor(editorId: string): boolean;
  /** Waits for pending photos, stores the result of `getEdited` and closes the editor. */
  saveEditor<Kind extends EditorKind>(
    kind: Kind,
    getEdited: (session: EditorSessionOf<Kind>) => Inspection | Refusal,
  ): Promise<EditorSaveResult>;
  /** Makes a `saveEditor` that is still waiting for photos resolve to 'ignored'. */
  cancelPendingSave(): void;
  discardEditor(): void;
  /** Closes the editor, keeping it among the unfinished ones if it has changes. */
  suspendEditor(): void;
  discardUnfinishedEditor(editorId: string): void;
}

interface Dependencies {
  state: AppStateStore;
  repository: Repository;
  writeQueue: WriteQueue;
  recordWriter: RecordWriter;
  records: Records;
  editorAccess: EditorAccess;
  photoImports: PhotoImports;
}

export function createEditorLifecycle({
  state,
  repository,
  writeQueue,
  recordWriter,
  records,
  editorAccess,
  photoImports,
}: Dependencies): EditorLifecycle {
  const { getSession, updateSession, writeSnapshot, closeSession, releaseSnapshot } = editorAccess;

  function removeDiscardedSnapshot({ id, inspectionId }: EditorSnapshot): void {
    // Garbage collection waits for an unwritten record, and a kill would bring the form back.
    if (recordWriter.isUnwritten(inspectionId)) {
      void writeQueue.enqueueCleanup(() => repository.removeSnapshot(id));
    }
    void recordWriter.collectGarbage(inspectionId);
  }

  function discardEditor(): void {
    const session = getSession();
    if (!session) return;
    closeSession(session);
    removeDiscardedSnapshot(session);
    // Clears a failed snapshot write, which no longer has anything to write.
    void writeQueue.retryFailedWrites();
  }

  function suspendEditor(): void {
    const session = getSession();
    if (!session || !isEditorDirty(session)) return discardEditor();
    state.setState(({ unfinishedEditors }) => ({
      editor: null,
      unfinishedEditors: [getEditorSnapshot(session), ...unfinishedEditors],
    }));
    void writeSnapshot(session.id);
  }

  async function storeAndClose(session: EditorSession, edited: Inspection): Promise<ChangeResult> {
    closeSession(session);
    const result = await records.putInspection(edited);
    if (result === 'unwritten') {
      // The snapshot is smaller than the record and may still fit, to survive a kill.
      await writeQueue.enqueueCleanup(async () => {
        if (recordWriter.isUnwritten(edited.id)) {
          await repository.writeSnapshot(getEditorSnapshot(session));
        }
      });
    }
    return result;
  }

  return {
    openEditor(inspectionId, form, photos = []) {
      if (getSession()?.openPicker) return false;
      suspendEditor();
      const snapshot = { id: createId(), inspectionId, form, photos };
      state.setState({
        editor: createEditorSession({ ...snapshot, pendingImages: [], openPicker: null }, false),
      });
      return true;
    },
    resumeEditor(editorId) {
      if (getSession()?.openPicker) return false;
      const snapshot = findUnfinishedEditor(state.getState(), editorId);
      if (!snapshot || !canResumeEditor(snapshot, records.getInspection(snapshot.inspectionId))) {
        return false;
      }
      suspendEditor();
      state.setState(({ unfinishedEditors }) => ({
        editor: createEditorSession({ ...snapshot, pendingImages: [] }, true),
        unfinishedEditors: unfinishedEditors.filter(({ id }) => id !== editorId),
      }));
      photoImports.startImports(editorId, snapshot.pendingImages);
      return true;
    },
    async saveEditor(kind, getEdited) {
      const initialSession = getSession();
      if (!initialSession || initialSession.isSaving) return 'ignored';
      updateSession(initialSession.id, () => ({ isSaving: true }));
      await photoImports.waitForImports(initialSession.id);
      const session = getSession(initialSession.id);
      updateSession(initialSession.id, () => ({ isSaving: false }));

      if (!isEditorOfKind(session, kind) || !session.isSaving) return 'ignored';
      // `getEdited` holds the values as they were validated when Save was tapped.
      if (!hasSameValues(session.form, initialSession.form)) return 'changedWhileSaving';
      if (session.failedImages.length > 0) return 'photoFailed';
      const edited = getEdited(session);
      if (isRefusal(edited)) return edited;
      if (!isEditWithinSizeLimit(edited, records.getInspection(edited.id))) return 'sizeLimit';
      return storeAndClose(session, edited);
    },
    cancelPendingSave() {
      const session = getSession();
      if (session) updateSession(session.id, () => ({ isSaving: false }));
    },
    discardEditor,
    suspendEditor,
    discardUnfinishedEditor(editorId) {
      const snapshot = findUnfinishedEditor(state.getState(), editorId);
      if (!snapshot) return;
      releaseSnapshot(snapshot);
      removeDiscardedSnapshot(snapshot);
    },
  };
}
