import type { EditorForm } from '../../domain/editor/editorSnapshot';
import { photoSourceSchema, type Photo, type PhotoSource } from '../../domain/photo/photo';
import type { EditorLifecycle } from '../editor/editorLifecycle';
import { getFreePhotoSlotCount, type PhotoProblem } from '../editor/editorSession';
import type { StoreContext } from '../storeContext';

/** After 'failed', the editor's `photoProblem` says why. 'ignored' is a repeated tap. */
export type PickResult = 'picked' | 'cancelled' | 'failed' | 'ignored';

export interface EditorActions extends Omit<EditorLifecycle, 'openEditor' | 'saveEditor'> {
  setEditorValues(editorId: string, values: EditorForm['values']): void;
  /** For removing, reordering, captioning and marking up. No file is touched until Save. */
  updateEditorPhotos(update: (photos: Photo[]) => Photo[]): void;
  /** Resolves when the picker closes; the images are imported in the background. */
  pickEditorPhotos(source: PhotoSource): Promise<PickResult>;
  retryFailedImages(): void;
  discardFailedImages(): void;
  /** Persists the open form first: changing a permission can kill the app. */
  openAppSettings(): Promise<void>;
  /** Clears a permission message once the user has granted that permission in Settings. */
  refreshPhotoPermission(): Promise<void>;
}

const DENIED_PROBLEMS: Record<PhotoSource, PhotoProblem> = {
  camera: 'cameraDenied',
  gallery: 'libraryDenied',
};

export function createEditorActions(context: StoreContext): EditorActions {
  const { services, records, editorAccess, editorLifecycle, photoImports } = context;
  const { imagePicker, systemSettings } = services;
  const { getSession, updateSession, writeSnapshot, scheduleSnapshot } = editorAccess;
  const { resumeEditor, cancelPendingSave, discardEditor, suspendEditor, discardUnfinishedEditor } =
    editorLifecycle;

  async function pickImages(
    editorId: string,
    source: PhotoSource,
    limit: number,
  ): Promise<string[] | PhotoProblem> {
    try {
      if (!(await imagePicker.requestPermission(source))) return DENIED_PROBLEMS[source];
      return getSession(editorId) ? await imagePicker.pickImages(source, limit) : [];
    } catch {
      return 'pickerFailed';
    }
  }

  return {
    resumeEditor,
    cancelPendingSave,
    discardEditor,
    suspendEditor,
    discardUnfinishedEditor,
    setEditorValues(editorId, values) {
      if (!getSession(editorId)) return;
      updateSession(editorId, ({ form }) => ({ form: { ...form, values } as EditorForm }));
      scheduleSnapshot(editorId);
    },
    updateEditorPhotos(update) {
      const session = getSession();
      if (!session) return;
      updateSession(session.id, ({ photos }) => ({ photos: update(photos) }));
      scheduleSnapshot(session.id);
    },
    async pickEditorPhotos(source) {
      const session = getSession();
      if (!session || session.openPicker || session.isSaving) return 'ignored';
      const slotCount = getFreePhotoSlotCount(session);
      if (slotCount === 0) return 'ignored';

      updateSession(session.id, () => ({ openPicker: source }));
      await writeSnapshot(session.id);
      const result = await pickImages(session.id, source, slotCount);
      updateSession(session.id, () => ({ openPicker: null }));

      if (typeof result === 'string') {
        updateSession(session.id, () => ({ photoProblem: result }));
        return 'failed';
      }
      if (result.length === 0) return 'cancelled';
      const pickedAt = records.getTimestamp();
      photoImports.startImports(
        session.id,
        result.map((uri) => ({ uri, source, pickedAt })),
      );
      return 'picked';
    },
    retryFailedImages() {
      const session = getSession();
      if (!session || session.isSaving) return;
      const slotCount = getFreePhotoSlotCount(session);
      updateSession(session.id, () => ({ failedImages: session.failedImages.slice(slotCount) }));
      photoImports.startImports(session.id, session.failedImages.slice(0, slotCount));
    },
    discardFailedImages() {
      const session = getSession();
      if (!session) return;
      updateSession(session.id, () => ({ failedImages: [], photoProblem: null }));
      photoImports.deleteImages(session.failedImages);
    },
    async openAppSettings() {
      const session = getSession();
      if (session) await writeSnapshot(session.id);
      await systemSettings.openAppSettings();
    },
    async refreshPhotoPermission() {
      const session = getSession();
      const source = photoSourceSchema.options.find(
        (candidate) => DENIED_PROBLEMS[candidate] === session?.photoProblem,
      );
      if (session && source && (await imagePicker.hasPermission(source))) {
        updateSession(session.id, () => ({ photoProblem: null }));
      }
    },
  };
}
