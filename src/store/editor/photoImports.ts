import type { PickedImage } from '../../domain/editor/editorSnapshot';
import type { FileSystem } from '../../services/types';
import { isCausedByFullDisk, isLowOnSpace } from '../../storage/diskSpace';
import type { PhotoFiles } from '../../storage/photoFiles';
import { createSerialQueue } from '../../storage/serialQueue';
import type { AppStateStore } from '../appState';
import type { RecordWriter } from '../recordWriter';
import type { EditorAccess } from './editorAccess';
import { getFreePhotoSlotCount, type EditorSession } from './editorSession';

/** Turns the open editor's picked images into stored photos, in the background. */
export interface PhotoImports {
  /** Imports as many of `images` as the form has room for. */
  startImports(editorId: string, images: readonly PickedImage[]): void;
  waitForImports(): Promise<void>;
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

  /** A copy that cannot be deleted is left in the cache, which the system clears. */
  function deletePickedImage({ uri }: PickedImage): Promise<void> {
    return fileSystem.deleteFile(uri).catch(() => undefined);
  }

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
      await writeSnapshot(id);
      await deletePickedImage(image);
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

  return {
    startImports(editorId, images) {
      const session = getSession(editorId);
      if (!session) return;
      const slotCount = getFreePhotoSlotCount(session);
      const acceptedImages = images.slice(0, slotCount);
      const excessImages = images.slice(slotCount);

      updateSession(editorId, ({ pendingImages }) => ({
        pendingImages: [...pendingImages, ...acceptedImages],
        photoProblem: excessImages.length > 0 ? 'limitExceeded' : null,
      }));
      void writeSnapshot(editorId);
      for (const image of acceptedImages) void runInOrder(() => importImage(session, image));
      for (const image of excessImages) void deletePickedImage(image);
    },
    waitForImports: () => runInOrder(() => Promise.resolve()),
  };
}
