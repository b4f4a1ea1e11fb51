import type { FileSystem } from '../services/types';

const LOW_SPACE_BYTE_COUNT = 200_000_000;
const FULL_DISK_BYTE_COUNT = 30_000_000;

export class StorageFullError extends Error {}

async function isAvailableSpaceBelow(fileSystem: FileSystem, byteCount: number): Promise<boolean> {
  const availableByteCount = await fileSystem.getAvailableByteCount().catch(() => null);
  return availableByteCount !== null && availableByteCount < byteCount;
}

export function isLowOnSpace(fileSystem: FileSystem): Promise<boolean> {
  return isAvailableSpaceBelow(fileSystem, LOW_SPACE_BYTE_COUNT);
}

/** The platforms give no disk-full error code, so a failure is classified by the free space. */
export async function isCausedByFullDisk(fileSystem: FileSystem, error: unknown): Promise<boolean> {
  return (
    error instanceof StorageFullError || isAvailableSpaceBelow(fileSystem, FULL_DISK_BYTE_COUNT)
  );
}
