import {
  addExport,
  getCurrentExport,
  type ReportExport,
} from '../../domain/inspection/reportExport';
import { buildReport, type ReportSource } from '../../report/pdf/buildReport';
import type { ExportMonitor } from '../../report/pdf/exportMonitor';
import { readPhotoDataUris } from '../../report/pdf/photoDataUris';
import { PrintTimeoutError } from '../../report/pdf/printParts';
import { storeReportFile } from '../../report/pdf/storeReportFile';
import { getReportContentHash } from '../../report/reportContent';
import { renderCoverHtml } from '../../report/reportHtml';
import { isCausedByFullDisk, StorageFullError } from '../../storage/diskSpace';
import { throwIfAborted } from '../../storage/jobMonitor';
import { createSerialQueue } from '../../storage/serialQueue';
import { shareFile, type ShareResult } from '../../storage/shareFile';
import type { StoreContext } from '../storeContext';

export type ExportFailure = 'cancelled' | 'timeout' | 'storageFull' | 'failed';

export interface ReadyReport {
  status: 'ready';
  reportExport: ReportExport;
  /** Page 1, for display on screen. */
  coverHtml: string;
}

type ExportResult = ReadyReport | { status: ExportFailure };

interface ExportOptions extends ExportMonitor {
  /** Builds the file again even if the latest export is current. */
  shouldRegenerate?: boolean;
}

export interface ReportActions {
  /** Returns the export that matches the inspection and the settings, building it if necessary. */
  exportReport(inspectionId: string, options?: ExportOptions): Promise<ExportResult>;
  shareReport(reportExport: ReportExport): Promise<ShareResult | 'fileMissing'>;
  showReportPages(reportExport: ReportExport): Promise<'previewClosed' | 'fileMissing' | 'failed'>;
}

export function createReportActions(context: StoreContext): ReportActions {
  const { state, services, records, recordWriter, managedFiles } = context;
  const { fileSystem } = services;
  // Concurrent prints hang on Android. A cancelled print cannot be stopped, so it is awaited too.
  const runInOrder = createSerialQueue();

  function getSource(inspectionId: string): ReportSource {
    const inspection = records.getInspection(inspectionId);
    if (!inspection) throw new Error(`No inspection has inspectionId=${inspectionId}`);
    const { settings } = state.getState();
    return { inspection, settings, contentHash: getReportContentHash(inspection, settings) };
  }

  function hasReportFile({ filePath }: ReportExport): Promise<boolean> {
    return fileSystem.hasFile(managedFiles.getUri(filePath));
  }

  async function createExport(inspectionId: string, monitor: ExportMonitor): Promise<ReportExport> {
    const report = await buildReport(context, getSource(inspectionId), monitor);
    const { reportExport } = report;
    throwIfAborted(monitor.signal);
    if (getSource(inspectionId).contentHash !== reportExport.contentHash) {
      return createExport(inspectionId, monitor);
    }
    await storeReportFile(fileSystem, managedFiles, report);
    const result = await records.changeInspection(inspectionId, (inspection) => ({
      ...inspection,
      exports: addExport(inspection.exports, reportExport),
    }));
    if (result === 'notFound') await managedFiles.deleteFile(reportExport.filePath);
    return reportExport;
  }

  async function prepareExport(
    inspectionId: string,
    options: ExportOptions,
  ): Promise<ReportExport> {
    throwIfAborted(options.signal);
    const { inspection, contentHash } = getSource(inspectionId);
    const currentExport = getCurrentExport(inspection.exports, contentHash);
    // A photo that was missing may be back, after a restore or a failed read.
    const isReusable =
      currentExport?.missingPhotoCount === 0 &&
      !options.shouldRegenerate &&
      (await hasReportFile(currentExport));
    const reportExport = isReusable ? currentExport : await createExport(inspectionId, options);

    // A final report that is shared without its row would vanish, and its revision be used again.
    const needsWrite = !reportExport.isDraft && recordWriter.isUnwritten(inspectionId);
    if (needsWrite && !(await recordWriter.writeRecord(inspectionId))) {
      throw new StorageFullError(`The row of exportId=${reportExport.id} is not in storage`);
    }
    return reportExport;
  }

  async function getCoverHtml(reportExport: ReportExport): Promise<string> {
    const { inspection, settings } = getSource(reportExport.inspectionId);
    // On a full disk the rendition cannot be rebuilt, but the finished report can still be shown.
    const photoDataUris = await readPhotoDataUris(context, {
      photos: inspection.generalPhotos.slice(0, 1),
      renditionSize: 'standard',
    }).catch(() => new Map<string, string>());
    return renderCoverHtml({ inspection, settings, photoDataUris }, reportExport);
  }

  async function getFailure(error: unknown, { signal }: ExportMonitor): Promise<ExportFailure> {
    if (signal?.aborted) return 'cancelled';
    if (await isCausedByFullDisk(fileSystem, error)) return 'storageFull';
    return error instanceof PrintTimeoutError ? 'timeout' : 'failed';
  }

  return {
    async exportReport(inspectionId, options = {}) {
      try {
        const reportExport = await runInOrder(() => prepareExport(inspectionId, options));
        return { status: 'ready', reportExport, coverHtml: await getCoverHtml(reportExport) };
      } catch (error) {
        return { status: await getFailure(error, options) };
      }
    },
    async shareReport(reportExport) {
      if (!(await hasReportFile(reportExport))) return 'fileMissing';
      const uri = managedFiles.getUri(reportExport.filePath);
      return shareFile(services, {
        uri,
        mimeType: 'application/pdf',
        fileName: reportExport.fileName,
      });
    },
    async showReportPages(reportExport) {
      if (!(await hasReportFile(reportExport))) return 'fileMissing';
      return services.printer.showPrintPreview(managedFiles.getUri(reportExport.filePath)).then(
        () => 'previewClosed',
        () => 'failed',
      );
    },
  };
}
