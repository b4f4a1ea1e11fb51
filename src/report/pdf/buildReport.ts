import { v7 as createId } from 'uuid';

import type { Inspection } from '../../domain/inspection/inspection';
import {
  getNextRevision,
  getReportFilePath,
  type ReportExport,
} from '../../domain/inspection/reportExport';
import { getVerdict } from '../../domain/inspection/verdict';
import { throwIfAborted } from '../../storage/jobMonitor';
import { PAGE_SIZES } from '../pageFormat';
import { selectPhotos } from '../photoSelection';
import { formatFooterText, getReportFileName, type ReportSettings } from '../reportContent';
import { renderReportHtml } from '../reportHtml';
import type * as AssemblePdfModule from './assemblePdf';
import type { ExportMonitor } from './exportMonitor';
import { readPhotoDataUris, type ReportDependencies } from './photoDataUris';
import { printParts } from './printParts';

export interface ReportSource {
  inspection: Inspection;
  settings: ReportSettings;
  contentHash: string;
}

export interface BuiltReport {
  bytes: Uint8Array;
  reportExport: ReportExport;
}

/**
 * Evaluates pdf-lib on first use, not at launch. Metro may turn `import()` into a chunk that is
 * fetched over the network, whereas `require` stays in the bundle.
 */
async function loadAssemblePdf(): Promise<typeof AssemblePdfModule.assemblePdf> {
  return (require('./assemblePdf') as typeof AssemblePdfModule).assemblePdf;
}

/** Returns the finished PDF and its row, and stores neither. Do not run two at a time. */
export async function buildReport(
  dependencies: ReportDependencies,
  { inspection, settings, contentHash }: ReportSource,
  monitor: ExportMonitor,
): Promise<BuiltReport> {
  const { services } = dependencies;
  const selection = selectPhotos(inspection);
  const photoDataUris = await readPhotoDataUris(dependencies, selection, monitor);
  const missingPhotoCount = selection.photos.filter(({ id }) => !photoDataUris.has(id)).length;
  const revision = getNextRevision(inspection.exports, { contentHash, missingPhotoCount });

  monitor.onProgress?.({ stage: 'pages' });
  const documents = renderReportHtml({ inspection, settings, revision, photoDataUris });
  // The print engine works off the JavaScript thread, which evaluates pdf-lib meanwhile.
  const [parts, assemblePdf] = await Promise.all([
    printParts(services, documents, PAGE_SIZES[settings.paperSize], monitor),
    loadAssemblePdf(),
  ]);
  throwIfAborted(monitor.signal);

  const createdAt = services.clock.getNow().toISOString();
  const isDraft = inspection.status === 'draft';
  const { bytes, pageCount } = await assemblePdf(parts, {
    title: `${inspection.reportNumber} ${inspection.title}`,
    footerText: formatFooterText(inspection.reportNumber, { ...revision, createdAt }),
    isDraft,
  });

  const id = createId();
  const reportExport: ReportExport = {
    id,
    inspectionId: inspection.id,
    filePath: getReportFilePath(id),
    fileName: getReportFileName(inspection, revision.revision),
    createdAt,
    verdictAtExport: isDraft ? 'pending' : getVerdict(inspection).outcome,
    isDraft,
    ...revision,
    contentHash,
    missingPhotoCount,
    pageCount,
    byteCount: bytes.length,
  };
  return { bytes, reportExport };
}
