import { getFilePaths, type Inspection } from '../../domain/inspection/inspection';
import type { Settings } from '../../domain/settings/settings';
import type { FileSystem } from '../../services/types';
import type { ManagedFiles } from '../managedFiles';
import type { ProgressTracker } from '../progressTracker';
import { assertAvailableSpace } from './backupErrors';
import {
  FORMAT_VERSION,
  formatManifestChecksum,
  getArchiveByteCount,
  getInspectionEntryName,
  MANIFEST_CHECKSUM_NAME,
  MANIFEST_NAME,
  SETTINGS_NAME,
  sumByteCounts,
  type Manifest,
  type ManifestEntry,
} from './backupFormat';
import { loadTarStreams } from './loadTarStreams';
import type { TarSource } from './tarStreams';

export interface BackupContent {
  inspections: readonly Inspection[];
  settings: Settings;
  appVersion: string;
  createdAt: string;
}

interface BackupJob {
  fileSystem: FileSystem;
  managedFiles: ManagedFiles;
  progress: ProgressTracker;
  archiveUri: string;
  /** Receives the JSON entries, since the native MD5 reads only files. The caller deletes it. */
  stagingDirectoryUri: string;
}

export interface WrittenBackup {
  byteCount: number;
  /** Files that a record references but the phone no longer has. */
  missingFileCount: number;
}

async function stageText(job: BackupJob, name: string, text: string): Promise<TarSource> {
  const uri = job.stagingDirectoryUri + name;
  const bytes = new TextEncoder().encode(text);
  await job.fileSystem.writeBytes(uri, bytes);
  await job.progress.advance(0);
  return { name, uri, byteCount: bytes.length };
}

async function findExistingFiles(
  { fileSystem, managedFiles, progress }: BackupJob,
  filePaths: ReadonlySet<string>,
): Promise<TarSource[]> {
  const sources: TarSource[] = [];
  for (const name of filePaths) {
    const uri = managedFiles.getUri(name);
    if (await fileSystem.hasFile(uri)) {
      sources.push({ name, uri, byteCount: await fileSystem.getFileSize(uri) });
    }
    await progress.advance(0);
  }
  return sources;
}

async function createManifestEntry(
  { fileSystem, progress }: BackupJob,
  { name, byteCount, uri }: TarSource,
): Promise<ManifestEntry> {
  const md5 = await fileSystem.getMd5(uri);
  await progress.advance(byteCount);
  return { name, byteCount, md5 };
}

async function createManifestEntries(
  job: BackupJob,
  sources: readonly TarSource[],
): Promise<ManifestEntry[]> {
  const entries: ManifestEntry[] = [];
  for (const source of sources) entries.push(await createManifestEntry(job, source));
  return entries;
}

async function stageManifest(job: BackupJob, manifest: Manifest): Promise<TarSource[]> {
  const source = await stageText(job, MANIFEST_NAME, JSON.stringify(manifest));
  const checksum = formatManifestChecksum(await job.fileSystem.getMd5(source.uri));
  return [source, await stageText(job, MANIFEST_CHECKSUM_NAME, checksum)];
}

export async function writeBackup(job: BackupJob, content: BackupContent): Promise<WrittenBackup> {
  const { fileSystem, progress, archiveUri } = job;
  const { inspections, appVersion, createdAt } = content;

  const filePaths = new Set(inspections.flatMap(getFilePaths));
  const files = await findExistingFiles(job, filePaths);
  await assertAvailableSpace(fileSystem, getArchiveByteCount(files));

  const settings = await stageText(job, SETTINGS_NAME, JSON.stringify(content.settings));
  const records: TarSource[] = [];
  for (const inspection of inspections) {
    const name = getInspectionEntryName(inspection.id);
    records.push(await stageText(job, name, JSON.stringify(inspection)));
  }
  const listedSources = [settings, ...records, ...files];

  // Each byte is read twice: the manifest leads the archive, so its checksums come first.
  progress.setTotal(2 * sumByteCounts(listedSources));
  const manifestSources = await stageManifest(job, {
    formatVersion: FORMAT_VERSION,
    appVersion,
    createdAt,
    settings: await createManifestEntry(job, settings),
    inspections: await createManifestEntries(job, records),
    files: await createManifestEntries(job, files),
  });
  const sources = [...manifestSources, ...listedSources];
  const modifiedAt = new Date(createdAt);
  await loadTarStreams().writeTarFile(fileSystem, archiveUri, { sources, modifiedAt }, progress);

  return {
    byteCount: await fileSystem.getFileSize(archiveUri),
    missingFileCount: filePaths.size - files.length,
  };
}
