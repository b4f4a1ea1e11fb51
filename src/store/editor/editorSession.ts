import stringifyWithSortedKeys from 'fast-json-stable-stringify';

import {
  getPhotoLimit,
  type EditorForm,
  type EditorSnapshot,
  type PickedImage,
} from '../../domain/editor/editorSnapshot';
import { getAllPhotos, type Inspection } from '../../domain/inspection/inspection';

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
  /** The content at opening. Null if the form was recovered from a snapshot. */
  initialContent: Pick<EditorSnapshot, 'form' | 'photos'> | null;
  /** Every photo file that the form has held, including those removed from it since. */
  heldFilePaths: readonly string[];
  /** Images that could not be stored or did not fit, kept for a retry until the form closes. */
  failedImages: readonly PickedImage[];
  photoProblem: PhotoProblem | null;
  isSaving: boolean;
}

export type EditorKind = EditorForm['kind'];
export type EditorSessionOf<Kind extends EditorKind> = EditorSession<
  Extract<EditorForm, { kind: Kind }>
>;

export function isEditorOfKind<Kind extends EditorKind>(
  session: EditorSession | null,
  kind: Kind,
): session is EditorSessionOf<Kind> {
  return session?.form.kind === kind;
}

function serializeContent({ form, photos }: Pick<EditorSnapshot, 'form' | 'photos'>): string {
  return stringifyWithSortedKeys([form.values, photos]);
}

export function createEditorSession(snapshot: EditorSnapshot, isRecovered: boolean): EditorSession {
  return {
    ...snapshot,
    openPicker: null,
    initialContent: isRecovered ? null : snapshot,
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
    session.initialContent === null ||
    session.openPicker !== null ||
    session.pendingImages.length + session.failedImages.length > 0 ||
    serializeContent(session) !== serializeContent(session.initialContent)
  );
}

export function hasSameValues(first: EditorForm, second: EditorForm): boolean {
  return stringifyWithSortedKeys(first.values) === stringifyWithSortedKeys(second.values);
}

export function getFreePhotoSlotCount({ form, photos, pendingImages }: EditorSession): number {
  return getPhotoLimit(form) - photos.length - pendingImages.length;
}

/** Counts the photos that discarding would lose: those that the saved `inspection` lacks. */
export function countNewPhotos(session: EditorSession, inspection: Inspection | undefined): number {
  const savedIds = new Set((inspection ? getAllPhotos(inspection) : []).map(({ id }) => id));
  const newPhotos = session.photos.filter(({ id }) => !savedIds.has(id));
  return newPhotos.length + session.pendingImages.length + session.failedImages.length;
}
