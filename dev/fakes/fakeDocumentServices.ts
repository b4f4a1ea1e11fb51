import { PDFDocument } from '@cantoo/pdf-lib';

import type { DocumentPicker, Printer, PrintRequest, Sharing } from '../../src/services/types';
import type { FakeDevice } from './fakeDevice';
import { createPendingPromise, type FakeProcess } from './fakeProcess';

async function createBlankPdf(request: PrintRequest, pageCount: number): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.addPage([request.pageWidth, request.pageHeight]);
  }
  // pdf-lib yields through setTimeout by default, which never fires under fake timers.
  return pdf.save({ objectsPerTick: Infinity, useObjectStreams: false });
}

function writeTemporaryFile(device: FakeDevice, uri: string, bytes: Uint8Array): string {
  device.writeFileOrThrow(uri, bytes);
  return uri;
}

export function createFakePrinter(appProcess: FakeProcess): Printer {
  const { device } = appProcess;
  return {
    printToFile: (request) =>
      appProcess.runOperation(async () => {
        device.printRequests.push(request);
        if (device.printResult === 'hang') return createPendingPromise();
        if (device.printResult === 'reject') throw new Error('Failed to render the PDF');
        const bytes = await createBlankPdf(request, device.printedPageCount);
        return appProcess.runOperation(() =>
          writeTemporaryFile(device, device.createTemporaryUri('Print', 'pdf'), bytes),
        );
      }),
    showPrintPreview: (pdfUri) =>
      appProcess.runOperation(() => {
        if (!device.files.has(pdfUri)) throw new Error(`No file exists at ${pdfUri}`);
        device.printPreviewUris.push(pdfUri);
      }),
  };
}

export function createFakeSharing(appProcess: FakeProcess): Sharing {
  const { device } = appProcess;
  return {
    isAvailable: () => appProcess.runOperation(() => device.isSharingAvailable),
    shareFile: (uri, mimeType) =>
      appProcess.runOperation(() => {
        if (!device.isSharingAvailable) throw new Error('Sharing is not available');
        const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
        device.sharedFiles.push({ uri, fileName, mimeType, bytes: device.readFile(uri) });
      }),
  };
}

export function createFakeDocumentPicker(appProcess: FakeProcess): DocumentPicker {
  const { device } = appProcess;
  return {
    pickFile: () =>
      appProcess.runOperation(() => {
        const result = device.documentPickerResults.shift();
        if (result === undefined) return null;
        if (!ArrayBuffer.isView(result)) throw result;
        const uri = device.createTemporaryUri('DocumentPicker', 'tar');
        return writeTemporaryFile(device, uri, result);
      }),
  };
}
