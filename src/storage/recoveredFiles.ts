import type { FileSystem } from '../services/types';

/** Holds photos and reports whose record was lost, until the user deletes them. */
const RECOVERY_DIRECTORY = 'recovered/';

export function getRecoveredFileUri(fileSystem: FileSystem, fileName: string): string {
  return fileSystem.getFileUri(fileSystem.documentDirectoryUri + RECOVERY_DIRECTORY, fileName);
}

/** Returns the names newest first: each starts with a UUID v7. */
export async function listRecoveredFileNames(fileSystem: FileSystem): Promise<string[]> {
  const directoryUri = fileSystem.documentDirectoryUri + RECOVERY_DIRECTORY;
  return (await fileSystem.listFileNames(directoryUri)).sort().reverse();
}

/** `filePath` is relative to the document directory. Does nothing if the file is missing. */
export async function moveToRecoveredFiles(
  fileSystem: FileSystem,
  filePath: string,
): Promise<void> {
  const sourceUri = fileSystem.documentDirectoryUri + filePath;
  const fileName = filePath.slice(filePath.lastIndexOf('/') + 1);
  if (await fileSystem.hasFile(sourceUri)) {
    await fileSystem.moveFile(sourceUri, getRecoveredFileUri(fileSystem, fileName));
  }
}

/** Every other recovered file is a JPEG photo. */
export function isRecoveredReport(fileName: string): boolean {
  return fileName.endsWith('.pdf');
}
