import { getContentHash } from '../domain/contentHash';
import type { Inspection } from '../domain/inspection/inspection';
import type { ReportExport, ReportRevision } from '../domain/inspection/reportExport';
import type { Settings } from '../domain/settings/settings';
import { formatTimestamp } from '../domain/text/dates';
import { getSafeFileNamePart } from '../domain/text/fileName';

export type ReportSettings = Pick<
  Settings,
  'inspectorName' | 'company' | 'contact' | 'logo' | 'paperSize'
>;

/** JPEG data URIs by photo id. A printed photo without an entry is reported as missing. */
export type PhotoDataUris = ReadonlyMap<string, string>;

export interface ReportContent {
  inspection: Inspection;
  settings: ReportSettings;
  revision: ReportRevision;
  photoDataUris: PhotoDataUris;
}

/** Changes when the inspection or the settings change in a way that the report prints. */
export function getReportContentHash(inspection: Inspection, settings: ReportSettings): string {
  const { inspectorName, company, contact, logo, paperSize } = settings;
  return getContentHash({
    inspection: {
      ...inspection,
      defects: inspection.defects.map((defect) => ({ ...defect, updatedAt: null })),
      updatedAt: null,
      completedAt: null,
      exports: null,
      restoredFrom: null,
    },
    settings: { inspectorName, company, contact, logo, paperSize },
  });
}

/** Returns a name such as "2027-01-11 Stoneware mugs r2.pdf". */
export function getReportFileName(inspection: Inspection, revision: number): string {
  const { inspectionDate, title, reportNumber, status } = inspection;
  const name = getSafeFileNamePart(title) || getSafeFileNamePart(reportNumber);
  return `${inspectionDate} ${name} r${revision}${status === 'draft' ? ' DRAFT' : ''}.pdf`;
}

/** The footer is stamped with a standard PDF font, so it holds ASCII only. */
export function formatFooterText(
  reportNumber: string,
  { revision, createdAt }: Pick<ReportExport, 'revision' | 'createdAt'>,
): string {
  return `${reportNumber} | revision ${revision} | generated ${formatTimestamp(createdAt)}`;
}

export function formatPageNumber(pageNumber: number, pageCount: number): string {
  return `Page ${pageNumber} of ${pageCount}`;
}
