import { REPORT_DIRECTORY } from '../domain/inspection/reportExport';
import { PHOTO_DIRECTORY } from '../domain/photo/photo';
import type { FileSystem } from '../services/types';
import { clearFailedWriteFlag, hasFailedWriteFlag } from './failedWriteFlag';
import type { ManagedFiles } from './managedFiles';
import { moveToRecoveredFiles } from './recoveredFiles';
import type { Repository } from './repository';

interface SweepRequest {
  fileSystem: FileSystem;
  managedFiles: ManagedFiles;
  repository: Repository;
  /** The files of every stored record and snapshot, as they were loaded. */
  referencedFilePaths: ReadonlySet<string>;
  hasMarker: boolean;
}

/**
 * Removes the photo and report files that nothing references. Call it only if every stored record
 * and snapshot has loaded. Without the marker the store may have been lost, and after a failed
 * write a record may have been, so the files are then moved to the recovery directory instead.
 */
export async function sweepOrphanedFiles({
  fileSystem,
  managedFiles,
  repository,
  referencedFilePaths,
  hasMarker,
}: SweepRequest): Promise<void> {
  const hadFailedWrite = await hasFailedWriteFlag(fileSystem);
  for (const directory of [PHOTO_DIRECTORY, REPORT_DIRECTORY]) {
    for (const fileName of await fileSystem.listFileNames(managedFiles.getUri(directory))) {
      const filePath = directory + fileName;
      if (referencedFilePaths.has(filePath)) continue;
      if (managedFiles.isCreatedSinceLaunch(filePath)) continue;
      if (!hasMarker || hadFailedWrite) await moveToRecoveredFiles(fileSystem, filePath);
      await managedFiles.deleteFile(filePath);
    }
  }
  if (hadFailedWrite) await clearFailedWriteFlag(fileSystem);
  if (!hasMarker) await repository.writeMarker();
}
