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
