import * as v from 'valibot';

import { createIntegerSchema, idSchema, timestampSchema, UUID_PATTERN } from '../schemaFields';

export const REPORT_DIRECTORY = 'reports/';

const verdictOutcomeSchema = v.picklist(['accept', 'reject', 'pending']);

export const reportExportSchema = v.object({
  id: idSchema,
  inspectionId: idSchema,
  /** Relative to the document directory. */
  filePath: v.pipe(v.string(), v.regex(new RegExp(`^${REPORT_DIRECTORY}${UUID_PATTERN}\\.pdf$`))),
  /** The name under which the file is shared. */
  fileName: v.string(),
  createdAt: timestampSchema,
  /** The verdict that the file prints, which is 'pending' for every draft. */
  verdictAtExport: verdictOutcomeSchema,
  isDraft: v.boolean(),
  revision: createIntegerSchema(1),
  replaces: v.nullable(
    v.object({ revision: createIntegerSchema(1), verdict: verdictOutcomeSchema }),
  ),
  /** Identifies the inspection content and settings that were printed, to detect a stale file. */
  contentHash: v.string(),
  /** The number of photos that were printed as a placeholder because their file was missing. */
  missingPhotoCount: createIntegerSchema(0),
  pageCount: createIntegerSchema(1),
  byteCount: createIntegerSchema(0),
});
export type ReportExport = v.InferOutput<typeof reportExportSchema>;

export function getReportFilePath(exportId: string): string {
  return `${REPORT_DIRECTORY}${exportId}.pdf`;
}

export type ReportRevision = Pick<ReportExport, 'revision' | 'replaces'>;
type ReplacedRevision = NonNullable<ReportExport['replaces']>;
type PrintedContent = Pick<ReportExport, 'contentHash' | 'missingPhotoCount'>;

function getReplacedRevision({ revision, verdictAtExport }: ReportExport): ReplacedRevision {
  return { revision, verdict: verdictAtExport };
}

/** Returns the latest export if it prints `contentHash`, and null if it is stale or absent. */
export function getCurrentExport(
  exports: readonly ReportExport[],
  contentHash: string,
): ReportExport | null {
  const latestExport = exports.at(-1);
  return latestExport?.contentHash === contentHash ? latestExport : null;
}

/**
 * Unchanged content keeps its revision. A lost photo counts as a change, so that a file with a
 * placeholder never overwrites the file that still holds the photo.
 */
export function getNextRevision(
  exports: readonly ReportExport[],
  { contentHash, missingPhotoCount }: PrintedContent,
): ReportRevision {
  const latestExport = exports.at(-1);
  if (!latestExport) return { revision: 1, replaces: null };
  const isUnchanged =
    latestExport.contentHash === contentHash &&
    latestExport.missingPhotoCount === missingPhotoCount;
  return isUnchanged
    ? { revision: latestExport.revision, replaces: latestExport.replaces }
    : { revision: latestExport.revision + 1, replaces: getReplacedRevision(latestExport) };
}

/**
 * Returns the revisions that a report names as replaced. After a draft it also names the last
 * completed revision, so that exporting a draft in between cannot hide an earlier Reject.
 */
export function getReplacedRevisions(
  exports: readonly ReportExport[],
  { replaces }: ReportRevision,
): ReplacedRevision[] {
  if (!replaces) return [];
  const lastCompletedExport = exports
    .filter(({ isDraft, revision }) => !isDraft && revision < replaces.revision)
    .at(-1);
  return replaces.verdict === 'pending' && lastCompletedExport
    ? [replaces, getReplacedRevision(lastCompletedExport)]
    : [replaces];
}

/** Drops draft exports and the file that `newExport` regenerates; keeps every other export. */
export function addExport(
  exports: readonly ReportExport[],
  newExport: ReportExport,
): ReportExport[] {
  const retainedExports = exports.filter(
    ({ isDraft, revision }) => !isDraft && revision !== newExport.revision,
  );
  return [...retainedExports, newExport];
}
