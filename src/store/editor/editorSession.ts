import {
  getPhotoLimit,
  type EditorForm,
  type EditorSnapshot,
  type PickedImage,
} from '../../domain/editor/editorSnapshot';

export type PhotoProblem =
  | 'cameraDenied'
  | 'libraryDenied'
  | 'pickerFailed'
  | 'storageFull'
  | 'unreadable'
  | 'limitExceeded';

/** An open form. */
export interface EditorSession<Form extends EditorForm = EditorForm> extends EditorSnapshot {
  form: Form;
  /** The content at opening, serialized. Null if the form was recovered from a snapshot. */
  initialContent: string | null;
  /** Every photo file that the form has held, including those removed from it since. */
  heldFilePaths: readonly string[];
  /** Images that could not be stored. They are kept until the form closes, for a retry. */
  failedImages: readonly PickedImage[];
  photoProblem: PhotoProblem | null;
  isSaving: boolean;
}

function serializeContent({ form, photos }: EditorSnapshot): string {
  return JSON.stringify([form.values, photos]);
}

export function createEditorSession(snapshot: EditorSnapshot, isRecovered: boolean): EditorSession {
  return {
    ...snapshot,
    openPicker: null,
    initialContent: isRecovered ? null : serializeContent(snapshot),
    heldFilePaths: snapshot.photos.map(({ filePath }) => filePath),
    failedImages: [],
    photoProblem: null,
    isSaving: false,
  };
}

export function getEditorSnapshot(session: EditorSession): EditorSnapshot {
  const { id, inspectionId, form, photos, pendingImages, failedImages, openPicker } = session;
  return {
    id,
    inspectionId,
    form,
    photos,
    pendingImages: [...pendingImages, ...failedImages],
    openPicker,
  };
}

export function isEditorRecovered(session: EditorSession): boolean {
  return session.initialContent === null;
}

export function isEditorDirty(session: EditorSession): boolean {
  return (
    session.pendingImages.length + session.failedImages.length > 0 ||
    serializeContent(session) !== session.initialContent
  );
}

export function getFreePhotoSlotCount({ form, photos, pendingImages }: EditorSession): number {
  return getPhotoLimit(form) - photos.length - pendingImages.length;
}
