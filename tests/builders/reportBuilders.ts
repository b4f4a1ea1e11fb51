import { v7 as createId } from 'uuid';

import { getAllPhotos, type Inspection } from '../../src/domain/inspection/inspection';
import { getReportFilePath, type ReportExport } from '../../src/domain/inspection/reportExport';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import type { ReportContent } from '../../src/report/reportContent';

export function buildReportExport(overrides: Partial<ReportExport> = {}): ReportExport {
  const id = createId();
  return {
    id,
    inspectionId: createId(),
    filePath: getReportFilePath(id),
    fileName: '2027-01-11 Stoneware mugs r1.pdf',
    createdAt: '2027-01-11T02:00:00.000Z',
    verdictAtExport: overrides.isDraft ? 'pending' : 'reject',
    isDraft: false,
    revision: 1,
    replaces: null,
    contentHash: 'earlier',
    missingPhotoCount: 0,
    pageCount: 2,
    byteCount: 1_000,
    ...overrides,
  };
}

/** Revision 1 with default settings, and a data URI for every photo. */
export function buildReportContent(
  inspection: Inspection,
  overrides: Partial<ReportContent> = {},
): ReportContent {
  return {
    inspection,
    settings: DEFAULT_SETTINGS,
    revision: { revision: 1, replaces: null },
    photoDataUris: new Map(
      getAllPhotos(inspection).map(({ id }) => [id, `data:image/jpeg;base64,${id}`]),
    ),
    ...overrides,
  };
}
