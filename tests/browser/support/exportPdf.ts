import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import type { PdfPrinter } from '../../../dev/server/pdfPrinter';
import { getAllPhotos, type Inspection } from '../../../src/domain/inspection/inspection';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { getRenditionPath } from '../../../src/storage/renditions';
import { createRepository } from '../../../src/storage/repository';
import { createAppStore } from '../../../src/store/createAppStore';
import { readPdf } from './readPdf';

const SAMPLE_JPEG = readFileSync(path.join(__dirname, '../../../dev/photos/rim_chip_1.jpg'));

/** Adds a comment segment, because Chromium embeds identical files only once. */
function createDistinctJpeg(comment: string) {
  const segment = Buffer.from([0xff, 0xfe, 0, comment.length + 2, ...Buffer.from(comment)]);
  return Buffer.concat([SAMPLE_JPEG.subarray(0, -2), segment, SAMPLE_JPEG.subarray(-2)]);
}

/**
 * Stores `inspection` on a fake device, launches the app's store, and shares the report that
 * Chromium prints. It reaches inputs that no preview scenario holds.
 */
export async function exportPdf(
  pdfPrinter: PdfPrinter,
  inspection: Inspection,
  settings = DEFAULT_SETTINGS,
) {
  const services = createFakeServices();
  const { device } = services;
  const repository = createRepository(services.keyValueStorage);
  await repository.writeMarker();
  await repository.writeSettings(settings);
  await repository.writeInspection(inspection);
  for (const { id, filePath } of getAllPhotos(inspection)) {
    const jpeg = createDistinctJpeg(id);
    device.writeFile(device.documentDirectoryUri + filePath, jpeg);
    device.writeFile(device.cacheDirectoryUri + getRenditionPath(filePath, 'standard'), jpeg);
  }
  services.printer.printToFile = async (request) => {
    const uri = device.createTemporaryUri('Print', 'pdf');
    device.writeFile(uri, await pdfPrinter.printHtml(request));
    return uri;
  };

  const { actions } = createAppStore(services);
  await actions.launch();
  const result = await actions.exportReport(inspection.id);
  if (result.status !== 'ready') throw new Error(`exportReport returned status=${result.status}`);
  await actions.shareReport(result.reportExport);
  const { fileName, bytes } = device.sharedFiles[0]!;
  return { ...(await readPdf(bytes)), bytes, fileName, reportExport: result.reportExport };
}
