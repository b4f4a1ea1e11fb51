import type { FileSystem } from '../services/types';
import { getAllRenditionPaths } from './renditions';

/** The photo and report files that records own. Paths are relative to the document directory. */
export interface ManagedFiles {
  getUri(filePath: string): string;
  /** Moves a complete file into place. Call it before adding the row that references the file. */
  adoptFile(sourceUri: string, filePath: string): Promise<void>;
  /** Deletes the file and its renditions. */
  deleteFile(filePath: string): Promise<void>;
  isCreatedSinceLaunch(filePath: string): boolean;
}

export function createManagedFiles(fileSystem: FileSystem): ManagedFiles {
  const createdFilePaths = new Set<string>();
  const getUri = (filePath: string): string => fileSystem.documentDirectoryUri + filePath;

  return {
    getUri,
    async adoptFile(sourceUri, filePath) {
      createdFilePaths.add(filePath);
      await fileSystem.moveFile(sourceUri, getUri(filePath));
    },
    async deleteFile(filePath) {
      // The file goes last: while it exists, the orphan sweep can find its renditions.
      for (const renditionPath of getAllRenditionPaths(filePath)) {
        await fileSystem.deleteFile(fileSystem.cacheDirectoryUri + renditionPath);
      }
      await fileSystem.deleteFile(getUri(filePath));
    },
    isCreatedSinceLaunch: (filePath) => createdFilePaths.has(filePath),
  };
}
