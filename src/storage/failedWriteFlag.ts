import type { FileSystem } from '../services/types';

/** An empty file, which can usually be created when the store and the disk accept no more data. */
function getFlagUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}failed-write`;
}

/** Tells the next orphan sweep that an unreferenced photo may belong to a record that was lost. */
export function setFailedWriteFlag(fileSystem: FileSystem): Promise<void> {
  return fileSystem.writeBytes(getFlagUri(fileSystem), new Uint8Array());
}

export function hasFailedWriteFlag(fileSystem: FileSystem): Promise<boolean> {
  return fileSystem.hasFile(getFlagUri(fileSystem));
}

export function clearFailedWriteFlag(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deleteFile(getFlagUri(fileSystem));
}
