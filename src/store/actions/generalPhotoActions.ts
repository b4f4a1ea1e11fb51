import { openDraftEditor, saveDraftEditor } from '../editor/draftEditors';
import type { EditorSaveResult } from '../editor/editorLifecycle';
import type { StoreContext } from '../storeContext';

export interface GeneralPhotoActions {
  /** Returns false unless the inspection is a draft. */
  openPhotosEditor(inspectionId: string): boolean;
  savePhotosEditor(): Promise<EditorSaveResult>;
}

export function createGeneralPhotoActions(context: StoreContext): GeneralPhotoActions {
  return {
    openPhotosEditor: (inspectionId) =>
      openDraftEditor(context, inspectionId, ({ generalPhotos }) => ({
        form: { kind: 'photos', values: {} },
        photos: generalPhotos,
      })),
    savePhotosEditor: () =>
      saveDraftEditor(context, 'photos', (inspection, { photos }) => ({
        ...inspection,
        generalPhotos: photos.map((photo) => ({ ...photo, caption: photo.caption.trim() })),
      })),
  };
}
