import * as v from 'valibot';

import { REPORT_DIRECTORY } from '../../domain/inspection/reportExport';
import { PHOTO_DIRECTORY } from '../../domain/photo/photo';
import { createIntegerSchema, timestampSchema, UUID_PATTERN } from '../../domain/schemaFields';

/** Raise it with any change to a record that an older app would drop or misread. */
export const FORMAT_VERSION = 1;

/** A tar file starts with the name of its first entry, so this name is also the file signature. */
export const MANIFEST_NAME = 'lotmark-manifest.json';
export const MANIFEST_CHECKSUM_NAME = 'lotmark-manifest.md5';
export const SETTINGS_NAME = 'settings.json';

export const MAX_ENTRY_BYTE_COUNTS = {
  manifest: 64_000_000,
  record: 4_000_000,
  photo: 50_000_000,
  report: 1_000_000_000,
};

const TAR_BLOCK_BYTE_COUNT = 512;
const TAR_END_BLOCK_COUNT = 2;

const entrySchema = v.object({
  name: v.string(),
  byteCount: createIntegerSchema(0),
  md5: v.pipe(v.string(), v.hexadecimal(), v.length(32)),
});
export type ManifestEntry = v.InferOutput<typeof entrySchema>;

/** Every format version keeps this part of the manifest. */
export const manifestVersionSchema = v.object({ formatVersion: createIntegerSchema(1) });

/** The entries follow the manifest's checksum in the order in which they are listed here. */
export const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  appVersion: v.string(),
  createdAt: timestampSchema,
  settings: entrySchema,
  inspections: v.array(entrySchema),
  files: v.array(entrySchema),
});
export type Manifest = v.InferOutput<typeof manifestSchema>;

const ENTRY_KINDS = [
  { pattern: MANIFEST_NAME, kind: 'manifest' },
  { pattern: MANIFEST_CHECKSUM_NAME, kind: 'record' },
  { pattern: SETTINGS_NAME, kind: 'record' },
  { pattern: getInspectionEntryName(UUID_PATTERN), kind: 'record' },
  { pattern: `${PHOTO_DIRECTORY}${UUID_PATTERN}.jpg`, kind: 'photo' },
  { pattern: `${REPORT_DIRECTORY}${UUID_PATTERN}.pdf`, kind: 'report' },
] as const;

const ENTRY_LIMITS = ENTRY_KINDS.map(({ pattern, kind }) => ({
  namePattern: new RegExp(`^${pattern.replaceAll('.', '\\.')}$`),
  maxByteCount: MAX_ENTRY_BYTE_COUNTS[kind],
}));

export function getInspectionEntryName(inspectionId: string): string {
  return `inspections/${inspectionId}.json`;
}

/** Returns null if the format has no entry named `entryName`. */
export function getMaxEntryByteCount(entryName: string): number | null {
  return ENTRY_LIMITS.find(({ namePattern }) => namePattern.test(entryName))?.maxByteCount ?? null;
}

/** The format of `md5sum`, so that `md5sum -c` checks an extracted manifest. */
export function formatManifestChecksum(md5: string): string {
  return `${md5}  ${MANIFEST_NAME}\n`;
}

export function getListedEntries({ settings, inspections, files }: Manifest): ManifestEntry[] {
  return [settings, ...inspections, ...files];
}

export function sumByteCounts(entries: readonly { byteCount: number }[]): number {
  return entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Returns the size of a tar file of `entries`: a header block and whole data blocks for each. */
export function getArchiveByteCount(entries: readonly { byteCount: number }[]): number {
  const blockCount = entries.reduce(
    (sum, { byteCount }) => sum + 1 + Math.ceil(byteCount / TAR_BLOCK_BYTE_COUNT),
    TAR_END_BLOCK_COUNT,
  );
  return blockCount * TAR_BLOCK_BYTE_COUNT;
}
