import { inspectionSchema, type Inspection } from '../../domain/inspection/inspection';
import { MAX_RESTORED_RECORD_BYTE_COUNT } from '../../domain/inspection/limits';
import { settingsSchema, type Settings } from '../../domain/settings/settings';
import type { FileSystem } from '../../services/types';
import type { ManagedFiles } from '../managedFiles';
import type { ProgressTracker } from '../progressTracker';
import { isWithinByteCount } from '../recordSize';
import { assertAvailableSpace, InvalidArchiveError } from './backupErrors';
import { getInspectionEntryName, sumByteCounts, type ManifestEntry } from './backupFormat';
import { openBackupReader, type BackupReader } from './backupReader';
import { createRestorePlanner, type PhoneContent, type RestorePlan } from './restorePlanner';

interface StagingJob {
  fileSystem: FileSystem;
  managedFiles: ManagedFiles;
  progress: ProgressTracker;
  archiveUri: string;
  /** Receives the extracted files under their entry names. The caller deletes it. */
  stagingDirectoryUri: string;
}

/** A backup that has passed every check, and the files that restoring it can need. */
export interface StagedRestore {
  createdAt: string;
  settings: Settings;
  plan: RestorePlan;
  stagingDirectoryUri: string;
  stagedFilePaths: ReadonlySet<string>;
}

async function readInspection(reader: BackupReader, entry: ManifestEntry): Promise<Inspection> {
  const inspection = await reader.readRecord(entry, inspectionSchema);
  if (entry.name !== getInspectionEntryName(inspection.id)) {
    throw new InvalidArchiveError('damaged', `Entry ${entry.name} holds id=${inspection.id}`);
  }
  if (!isWithinByteCount(inspection, MAX_RESTORED_RECORD_BYTE_COUNT)) {
    throw new InvalidArchiveError('entryTooLarge', `Record over the size limit: ${entry.name}`);
  }
  return inspection;
}

/** Validates the whole archive, and writes only inside `stagingDirectoryUri`. */
export async function stageRestore(job: StagingJob, phone: PhoneContent): Promise<StagedRestore> {
  const { fileSystem, progress, stagingDirectoryUri } = job;
  const scratchUri = `${stagingDirectoryUri}scratch`;
  const reader = await openBackupReader({ ...job, scratchUri });
  try {
    const manifest = await reader.readManifest();
    const settings = await reader.readRecord(manifest.settings, settingsSchema);
    const planner = createRestorePlanner(job, phone, manifest.files);
    for (const entry of manifest.inspections) {
      await planner.addInspection(await readInspection(reader, entry));
      await progress.advance(0);
    }

    const { plan, neededFilePaths } = planner;
    const neededFiles = manifest.files.filter(({ name }) => neededFilePaths.has(name));
    await assertAvailableSpace(fileSystem, sumByteCounts(neededFiles));
    // A file that the phone already has is still verified, but takes no space afterwards.
    for (const entry of manifest.files) {
      const isNeeded = neededFilePaths.has(entry.name);
      await reader.extractFile(entry, isNeeded ? stagingDirectoryUri + entry.name : scratchUri);
    }
    await reader.readEnd();

    const { createdAt } = manifest;
    return { createdAt, settings, plan, stagingDirectoryUri, stagedFilePaths: neededFilePaths };
  } finally {
    await reader.close();
  }
}
