import type { PickedImage } from '../../domain/editor/editorSnapshot';
import type { FileSystem } from '../../services/types';
import { isCausedByFullDisk, isLowOnSpace } from '../../storage/diskSpace';
import type { PhotoFiles } from '../../storage/photoFiles';
import { createSerialQueue } from '../../storage/serialQueue';
import { discardPickedFile } from '../../storage/temporaryFiles';
import { findUnfinishedEditor, type AppStateStore } from '../appState';
import type { RecordWriter } from '../recordWriter';
import { waitUntil } from '../waitUntil';
import type { EditorAccess } from './editorAccess';
import { getFreePhotoSlotCount, type EditorSession } from './editorSession';

/** Turns the open editor's picked images into stored photos, in the background. */
export interface PhotoImports {
  /** Imports as many of `images` as the form has room for, and keeps the others for a retry. */
  startImports(editorId: string, images: readonly PickedImage[]): void;
  /** Also waits for an open picker, whose result can arrive seconds after it has closed. */
  waitForImports(editorId: string): Promise<void>;
  deleteImages(images: readonly PickedImage[]): void;
}

interface Dependencies {
  state: AppStateStore;
  fileSystem: FileSystem;
  photoFiles: PhotoFiles;
  recordWriter: RecordWriter;
  editorAccess: EditorAccess;
}

export function createPhotoImports({
  state,
  fileSystem,
  photoFiles,
  recordWriter,
  editorAccess,
}: Dependencies): PhotoImports {
  const runInOrder = createSerialQueue();
  const { getSession, updateSession, writeSnapshot } = editorAccess;

  async function importImage(
    { id, inspectionId }: EditorSession,
    image: PickedImage,
  ): Promise<void> {
    const isPending = (): boolean => getSession(id)?.pendingImages.includes(image) ?? false;
    const getOtherImages = ({ pendingImages }: EditorSession): PickedImage[] =>
      pendingImages.filter((pendingImage) => pendingImage !== image);

    if (!isPending()) return;
    try {
      const photo = await photoFiles.importPhoto(image);
      if (!isPending()) {
        recordWriter.releaseFiles(inspectionId, [photo.filePath]);
        await recordWriter.collectGarbage(inspectionId);
        return;
      }
      updateSession(id, (session) => ({
        photos: [...session.photos, photo],
        heldFilePaths: [...session.heldFilePaths, photo.filePath],
        pendingImages: getOtherImages(session),
      }));
      // After a failed write, the stored snapshot still lists the picked copy.
      if (await writeSnapshot(id)) await discardPickedFile(fileSystem, image.uri);
    } catch (error) {
      const isFull = await isCausedByFullDisk(fileSystem, error);
      updateSession(id, (session) => ({
        pendingImages: getOtherImages(session),
        failedImages: [...session.failedImages, image],
        photoProblem: isFull ? 'storageFull' : 'unreadable',
      }));
    }
    state.setState({ isLowOnSpace: await isLowOnSpace(fileSystem) });
  }

  function deleteImages(images: readonly PickedImage[]): void {
    for (const { uri } of images) void discardPickedFile(fileSystem, uri);
  }

  /** An unfinished form imports `images` when it is resumed. A discarded one has no use for them. */
  function addToClosedEditor(editorId: string, images: readonly PickedImage[]): void {
    const snapshot = findUnfinishedEditor(state.getState(), editorId);
    if (!snapshot) return deleteImages(images);
    const pendingImages = [...snapshot.pendingImages, ...images];
    editorAccess.replaceUnfinishedEditor({ ...snapshot, pendingImages, openPicker: null });
  }

  return {
    startImports(editorId, images) {
      const session = getSession(editorId);
      if (!session) return addToClosedEditor(editorId, images);
      const slotCount = getFreePhotoSlotCount(session);
      const acceptedImages = images.slice(0, slotCount);
      const excessImages = images.slice(slotCount);

      updateSession(editorId, ({ pendingImages, failedImages }) => ({
        pendingImages: [...pendingImages, ...acceptedImages],
        failedImages: [...failedImages, ...excessImages],
        photoProblem: excessImages.length > 0 ? 'limitExceeded' : null,
      }));
      void writeSnapshot(editorId);
      for (const image of acceptedImages) void runInOrder(() => importImage(session, image));
    },
    async waitForImports(editorId) {
      await waitUntil(state, ({ editor }) => editor?.id !== editorId || !editor.openPicker);
      await runInOrder(() => Promise.resolve());
    },
    deleteImages,
  };
}
