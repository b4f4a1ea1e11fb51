import type { Size } from '../../domain/geometry';
import type { Services } from '../../services/types';
import { StorageFullError } from '../../storage/diskSpace';
import { throwIfAborted } from '../../storage/jobMonitor';
import { PAGE_MARGIN } from '../pageFormat';
import type { ExportMonitor } from './exportMonitor';

const BASE_TIMEOUT_MS = 60_000;
const TIMEOUT_MS_PER_MEGABYTE = 5_000;
const END_MARKER_SEARCH_BYTE_COUNT = 64;

const MARGINS = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

type PrintServices = Pick<Services, 'printer' | 'fileSystem'>;

export class PrintTimeoutError extends Error {}

function isCompletePdf(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(-END_MARKER_SEARCH_BYTE_COUNT)).includes('%%EOF');
}

async function printToBytes(
  { printer, fileSystem }: PrintServices,
  html: string,
  { width, height }: Size,
): Promise<Uint8Array> {
  const request = { html, pageWidth: width, pageHeight: height, margins: MARGINS };
  const uri = await printer.printToFile(request);
  try {
    const bytes = await fileSystem.readBytes(uri);
    // pdf-lib would accept a truncated file and drop its last pages.
    if (!isCompletePdf(bytes)) throw new StorageFullError(`Printed PDF is truncated: uri=${uri}`);
    return bytes;
  } finally {
    await fileSystem.deleteFile(uri);
  }
}

/** Prints one HTML document and leaves no file behind, even if the print ends after the timeout. */
function printPart(services: PrintServices, html: string, pageSize: Size): Promise<Uint8Array> {
  const timeoutMs = BASE_TIMEOUT_MS + Math.floor(html.length / 1e6) * TIMEOUT_MS_PER_MEGABYTE;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new PrintTimeoutError(`Printing exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    printToBytes(services, html, pageSize)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Returns one PDF for each of `documents`, printed one at a time. */
export async function printParts(
  services: PrintServices,
  documents: readonly string[],
  pageSize: Size,
  monitor: ExportMonitor,
): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [];
  for (const html of documents) {
    throwIfAborted(monitor.signal);
    parts.push(await printPart(services, html, pageSize));
  }
  return parts;
}
