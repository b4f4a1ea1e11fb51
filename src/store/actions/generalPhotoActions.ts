import type { EditorSaveResult } from '../editor/editorLifecycle';
import { openDraftEditor } from '../editor/openDraftEditor';
import type { StoreContext } from '../storeContext';

export interface GeneralPhotoActions {
  /** Returns false unless the inspection is a draft. */
  openPhotosEditor(inspectionId: string): boolean;
  savePhotosEditor(): Promise<EditorSaveResult>;
}

export function createGeneralPhotoActions(context: StoreContext): GeneralPhotoActions {
  const { records, editorLifecycle } = context;

  return {
    openPhotosEditor: (inspectionId) =>
      openDraftEditor(context, {
        inspectionId,
        isSameTarget: ({ kind }) => kind === 'photos',
        createContent: ({ generalPhotos }) => ({
          form: { kind: 'photos', values: {} },
          photos: generalPhotos,
        }),
      }),
    savePhotosEditor: () =>
      editorLifecycle.saveEditor('photos', ({ inspectionId, photos }) =>
        records.getEditedDraft(inspectionId, (inspection) => ({
          ...inspection,
          generalPhotos: photos.map((photo) => ({ ...photo, caption: photo.caption.trim() })),
        })),
      ),
  };
}
