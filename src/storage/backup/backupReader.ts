import * as v from 'valibot';

import type { FileSystem } from '../../services/types';
import type { ProgressTracker } from '../progressTracker';
import { parseValue } from '../storedValues';
import { InvalidArchiveError } from './backupErrors';
import {
  FORMAT_VERSION,
  formatManifestChecksum,
  getArchiveByteCount,
  getListedEntries,
  getMaxEntryByteCount,
  MANIFEST_CHECKSUM_NAME,
  MANIFEST_NAME,
  manifestSchema,
  manifestVersionSchema,
  type Manifest,
  type ManifestEntry,
} from './backupFormat';
import { loadTarStreams } from './loadTarStreams';

interface ReaderOptions {
  fileSystem: FileSystem;
  progress: ProgressTracker;
  archiveUri: string;
  /** Holds one entry at a time. The caller deletes it. */
  scratchUri: string;
}

/** Reads the entries in archive order. Each method rejects with an `InvalidArchiveError`. */
export interface BackupReader {
  readManifest(): Promise<Manifest>;
  readRecord<Value>(entry: ManifestEntry, schema: v.GenericSchema<unknown, Value>): Promise<Value>;
  extractFile(entry: ManifestEntry, targetUri: string): Promise<void>;
  /** Checks that nothing follows the listed entries. */
  readEnd(): Promise<void>;
  close(): Promise<void>;
}

const UNSAFE_NAME_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

function validateEntry(name: string, byteCount: number): void {
  if (UNSAFE_NAME_PATTERN.test(name)) {
    throw new InvalidArchiveError(
      'unsafeName',
      `Entry name is absolute or contains '..': name=${name}`,
    );
  }
  const maxByteCount = getMaxEntryByteCount(name);
  if (maxByteCount === null) {
    throw new InvalidArchiveError('damaged', `Unknown entry: name=${name}`);
  }
  if (byteCount > maxByteCount) {
    const message = `Entry ${name} has ${byteCount} bytes; the limit is ${maxByteCount}`;
    throw new InvalidArchiveError('entryTooLarge', message);
  }
}

function parseManifest(text: string): Manifest {
  const json = parseValue(v.unknown(), text);
  if (v.is(manifestVersionSchema, json) && json.formatVersion > FORMAT_VERSION) {
    throw new InvalidArchiveError('newerVersion', `formatVersion=${json.formatVersion}`);
  }
  const result = v.safeParse(manifestSchema, json, { abortEarly: true });
  if (!result.success) throw new InvalidArchiveError('damaged', result.issues[0].message);

  const entries = getListedEntries(result.output);
  for (const { name, byteCount } of entries) validateEntry(name, byteCount);
  if (new Set(entries.map(({ name }) => name)).size < entries.length) {
    throw new InvalidArchiveError('damaged', 'The manifest lists a name twice');
  }
  return result.output;
}

/** The file's name and type are ignored, because chat apps change both. */
async function assertSignature(fileSystem: FileSystem, archiveUri: string): Promise<void> {
  const reader = await fileSystem.openReader(archiveUri);
  const bytes = await reader.read(MANIFEST_NAME.length).finally(() => reader.close());
  if (String.fromCharCode(...bytes) !== MANIFEST_NAME) {
    throw new InvalidArchiveError('notBackup', `The file does not start with ${MANIFEST_NAME}`);
  }
}

export async function openBackupReader(options: ReaderOptions): Promise<BackupReader> {
  const { fileSystem, progress, archiveUri, scratchUri } = options;
  await assertSignature(fileSystem, archiveUri);
  const archiveByteCount = await fileSystem.getFileSize(archiveUri);
  progress.setTotal(archiveByteCount);
  const tarReader = loadTarStreams().openTarFile(fileSystem, archiveUri, progress);

  async function extractEntry(expectedName: string, targetUri: string): Promise<number> {
    const entry = await tarReader.readEntry();
    if (!entry) throw new InvalidArchiveError('truncated', `Missing entry: ${expectedName}`);
    const { name, size, type } = entry.header;
    validateEntry(name, size);
    if (name !== expectedName || type !== 'file') {
      throw new InvalidArchiveError(
        'damaged',
        `Expected file ${expectedName}, received ${type} ${name}`,
      );
    }
    await entry.extract(targetUri);
    return size;
  }

  async function extractFile(entry: ManifestEntry, targetUri: string): Promise<void> {
    const byteCount = await extractEntry(entry.name, targetUri);
    if (byteCount !== entry.byteCount || (await fileSystem.getMd5(targetUri)) !== entry.md5) {
      throw new InvalidArchiveError('damaged', `Checksum mismatch: name=${entry.name}`);
    }
  }

  async function readScratchText(): Promise<string> {
    return new TextDecoder().decode(await fileSystem.readBytes(scratchUri));
  }

  return {
    async readManifest() {
      await extractEntry(MANIFEST_NAME, scratchUri);
      const expectedChecksum = formatManifestChecksum(await fileSystem.getMd5(scratchUri));
      const text = await readScratchText();
      await extractEntry(MANIFEST_CHECKSUM_NAME, scratchUri);
      if ((await readScratchText()) !== expectedChecksum) {
        throw new InvalidArchiveError('damaged', `Checksum mismatch: name=${MANIFEST_NAME}`);
      }
      const manifest = parseManifest(text);
      // Refuses a truncated archive without reading it to its end.
      if (archiveByteCount < getArchiveByteCount(getListedEntries(manifest))) {
        throw new InvalidArchiveError('truncated', `archiveByteCount=${archiveByteCount}`);
      }
      return manifest;
    },
    async readRecord(entry, schema) {
      await extractFile(entry, scratchUri);
      const value = parseValue(schema, await readScratchText());
      if (value === null) throw new InvalidArchiveError('damaged', `Invalid record: ${entry.name}`);
      return value;
    },
    extractFile,
    async readEnd() {
      const header = (await tarReader.readEntry())?.header;
      if (!header) return;
      validateEntry(header.name, header.size);
      throw new InvalidArchiveError('damaged', `Unlisted entry: name=${header.name}`);
    },
    close: () => tarReader.close(),
  };
}
