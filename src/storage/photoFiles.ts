import { v7 as createId } from 'uuid';

import type { PickedImage } from '../domain/editor/editorSnapshot';
import { getPhotoFilePath, type Photo } from '../domain/photo/photo';
import type { ImageFile, Services } from '../services/types';
import { StorageFullError } from './diskSpace';
import type { ManagedFiles } from './managedFiles';
import { getRenditionPath, RENDITIONS, type RenditionSize } from './renditions';
import { createSerialQueue } from './serialQueue';

const STORED_PHOTO_FORMAT = { maxLongEdge: 2_000, quality: 0.8 };

export interface PhotoFiles {
  /** Stores an upright, resized copy of `image` and returns its row. Leaves `image` in place. */
  importPhoto(image: PickedImage): Promise<Photo>;
  /** Builds the rendition if the cache lacks it. Returns null if the photo's file is missing. */
  getRenditionUri(photo: Pick<Photo, 'filePath'>, size: RenditionSize): Promise<string | null>;
}

function isCompleteJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}

export function createPhotoFiles(
  { fileSystem, imageProcessor }: Pick<Services, 'fileSystem' | 'imageProcessor'>,
  managedFiles: ManagedFiles,
): PhotoFiles {
  // A decoded 50-megapixel photo holds 200 MB, so only one is imported at a time.
  const enqueueImport = createSerialQueue();
  // Its own queue: after the system clears the cache, thumbnails must not delay a new photo.
  const enqueueRendition = createSerialQueue();

  async function createJpeg(
    sourceUri: string,
    format: { maxLongEdge: number; quality: number },
    moveToTarget: (temporaryUri: string) => Promise<void>,
  ): Promise<ImageFile> {
    const image = await imageProcessor.resizeImage({ uri: sourceUri, format: 'jpeg', ...format });
    try {
      // On a full disk, Android reports success and leaves a truncated file.
      if (!isCompleteJpeg(await fileSystem.readBytes(image.uri))) {
        throw new StorageFullError(`Resized JPEG is truncated: uri=${image.uri}`);
      }
      await moveToTarget(image.uri);
      return image;
    } catch (error) {
      await fileSystem.deleteFile(image.uri);
      throw error;
    }
  }

  async function getRenditionUri(
    { filePath }: Pick<Photo, 'filePath'>,
    size: RenditionSize,
  ): Promise<string | null> {
    const photoUri = managedFiles.getUri(filePath);
    const renditionUri = fileSystem.cacheDirectoryUri + getRenditionPath(filePath, size);
    if (!(await fileSystem.hasFile(photoUri))) return null;
    if (await fileSystem.hasFile(renditionUri)) return renditionUri;

    return enqueueRendition(async () => {
      // An earlier task in the queue may have built it.
      if (await fileSystem.hasFile(renditionUri)) return renditionUri;
      // The standard rendition has a fifth of the pixels to decode.
      const standardUri = fileSystem.cacheDirectoryUri + getRenditionPath(filePath, 'standard');
      const sourceUri = (await fileSystem.hasFile(standardUri)) ? standardUri : photoUri;
      await createJpeg(sourceUri, RENDITIONS[size], (uri) =>
        fileSystem.moveFile(uri, renditionUri),
      );
      if (await fileSystem.hasFile(photoUri)) return renditionUri;
      // The photo was deleted during the resize.
      await fileSystem.deleteFile(renditionUri);
      return null;
    });
  }

  async function importPhoto({ uri, source, pickedAt }: PickedImage): Promise<Photo> {
    const id = createId();
    const filePath = getPhotoFilePath(id);
    const { width, height } = await enqueueImport(() =>
      createJpeg(uri, STORED_PHOTO_FORMAT, (jpegUri) => managedFiles.adoptFile(jpegUri, filePath)),
    );
    // A rendition that fails here is built when it is first needed.
    getRenditionUri({ filePath }, 'standard').catch(() => undefined);
    return { id, filePath, width, height, takenAt: pickedAt, source, caption: '', annotations: [] };
  }

  return { importPhoto, getRenditionUri };
}
