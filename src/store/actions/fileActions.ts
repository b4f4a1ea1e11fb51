import type { Photo } from '../../domain/photo/photo';
import {
  getRecoveredFileUri,
  isRecoveredReport,
  listRecoveredFileNames,
} from '../../storage/recoveredFiles';
import { shareFile, type ShareResult } from '../../storage/shareFile';
import type { StoreContext } from '../storeContext';

export interface FileActions {
  /** Returns a URI for an image component, and null if the photo's file is missing. */
  getPhotoUri(photo: Pick<Photo, 'filePath'>, size: 'thumbnail' | 'full'): Promise<string | null>;
  getRecoveredPhotoUri(fileName: string): Promise<string>;
  /** A recovered file is a JPEG photo or a PDF report. */
  shareRecoveredFile(fileName: string): Promise<ShareResult>;
  /** Resolves to false if a file could not be deleted. */
  deleteRecoveredFiles(fileNames: readonly string[]): Promise<boolean>;
}

export function createFileActions(context: StoreContext): FileActions {
  const { state, services, managedFiles, photoFiles } = context;
  const { fileSystem } = services;

  async function getStoredPhotoUri({ filePath }: Pick<Photo, 'filePath'>): Promise<string | null> {
    const uri = managedFiles.getUri(filePath);
    return (await fileSystem.hasFile(uri)) ? uri : null;
  }

  return {
    async getPhotoUri(photo, size) {
      // A full disk has no room for a rendition, but the photo must still show.
      const uri =
        size === 'thumbnail'
          ? await photoFiles
              .getRenditionUri(photo, 'standard')
              .catch(() => getStoredPhotoUri(photo))
          : await getStoredPhotoUri(photo);
      return uri === null ? null : fileSystem.getDisplayUri(uri);
    },
    getRecoveredPhotoUri: (fileName) =>
      fileSystem.getDisplayUri(getRecoveredFileUri(fileSystem, fileName)),
    shareRecoveredFile: (fileName) =>
      shareFile(services, {
        uri: getRecoveredFileUri(fileSystem, fileName),
        mimeType: isRecoveredReport(fileName) ? 'application/pdf' : 'image/jpeg',
      }),
    async deleteRecoveredFiles(fileNames) {
      const results = await Promise.allSettled(
        fileNames.map((name) => fileSystem.deleteFile(getRecoveredFileUri(fileSystem, name))),
      );
      state.setState({ recoveredFileNames: await listRecoveredFileNames(fileSystem) });
      return results.every(({ status }) => status === 'fulfilled');
    },
  };
}
