import { v7 as createId } from 'uuid';

import type { FileSystem } from '../services/types';

const TEMPORARY_DIRECTORY = 'temporary/';

/** Returns the URI of an unused directory that lasts until the next launch. */
export function createTemporaryDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}${TEMPORARY_DIRECTORY}${createId()}/`;
}

/** Runs at launch, not after sharing: the receiving app can read a file after the sheet closes. */
export function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deleteDirectory(fileSystem.cacheDirectoryUri + TEMPORARY_DIRECTORY);
}

/** Deletes a temporary directory early. A failure is ignored: the next launch deletes it. */
export function discardDirectory(fileSystem: FileSystem, directoryUri: string): Promise<void> {
  return fileSystem.deleteDirectory(directoryUri).catch(() => undefined);
}

/** Deletes a picker's copy. A failure is ignored: the system clears the cache. */
export function discardPickedFile(fileSystem: FileSystem, uri: string): Promise<void> {
  return fileSystem.deleteFile(uri).catch(() => undefined);
}
