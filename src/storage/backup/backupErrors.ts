import type { FileSystem } from '../../services/types';
import { isCausedByFullDisk, StorageFullError } from '../diskSpace';

/** Left free for the records and the rest of the phone. */
const RESERVED_BYTE_COUNT = 10_000_000;

export type ArchiveProblem =
  'notBackup' | 'truncated' | 'damaged' | 'newerVersion' | 'unsafeName' | 'entryTooLarge';

export type BackupFailure =
  | { reason: ArchiveProblem | 'failed' }
  /** `missingByteCount` is null if the disk filled up after the check for free space. */
  | { reason: 'storageFull'; missingByteCount: number | null };

export class InvalidArchiveError extends Error {
  constructor(
    readonly problem: ArchiveProblem,
    message: string,
  ) {
    super(message);
  }
}

class InsufficientSpaceError extends StorageFullError {
  constructor(readonly missingByteCount: number) {
    super(`Insufficient disk space: missingByteCount=${missingByteCount}`);
  }
}

export async function assertAvailableSpace(
  fileSystem: FileSystem,
  requiredByteCount: number,
): Promise<void> {
  const availableByteCount = await fileSystem.getAvailableByteCount();
  if (availableByteCount === null) return;
  const missingByteCount = requiredByteCount + RESERVED_BYTE_COUNT - availableByteCount;
  if (missingByteCount > 0) throw new InsufficientSpaceError(missingByteCount);
}

/** Call it before deleting temporary files: a full disk is recognised by its free space. */
export async function getBackupFailure(
  fileSystem: FileSystem,
  error: unknown,
): Promise<BackupFailure> {
  if (error instanceof InvalidArchiveError) return { reason: error.problem };
  if (error instanceof InsufficientSpaceError) {
    return { reason: 'storageFull', missingByteCount: error.missingByteCount };
  }
  return (await isCausedByFullDisk(fileSystem, error))
    ? { reason: 'storageFull', missingByteCount: null }
    : { reason: 'failed' };
}
