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
  verdictAtExport: verdictOutcomeSchema,
  isDraft: v.boolean(),
  revision: createIntegerSchema(1),
  replaces: v.nullable(
    v.object({ revision: createIntegerSchema(1), verdict: verdictOutcomeSchema }),
  ),
  /** Identifies the inspection content and settings that were printed, to detect a stale file. */
  contentHash: v.string(),
  pageCount: createIntegerSchema(1),
  byteCount: createIntegerSchema(0),
});
export type ReportExport = v.InferOutput<typeof reportExportSchema>;

export function getReportFilePath(exportId: string): string {
  return `${REPORT_DIRECTORY}${exportId}.pdf`;
}
