import type { Printer, Sharing } from '../../src/services/types';
import { fetchBlob, type BlobStore } from './blobStore';

async function createFileUrl(blobStore: BlobStore, uri: string, type: string): Promise<string> {
  return URL.createObjectURL(new Blob([await blobStore.readBlob(uri)], { type }));
}

export function createBrowserPrinter(blobStore: BlobStore): Printer {
  return {
    async printToFile(request) {
      const pdf = await fetchBlob('/print', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
      });
      return blobStore.writeTemporaryFile(pdf, 'pdf');
    },
    async showPrintPreview(pdfUri) {
      window.open(await createFileUrl(blobStore, pdfUri, 'application/pdf'));
    },
  };
}

export function createBrowserSharing(blobStore: BlobStore): Sharing {
  return {
    isAvailable: async () => true,
    async shareFile(uri, mimeType) {
      const link = document.createElement('a');
      link.href = await createFileUrl(blobStore, uri, mimeType);
      link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      link.click();
    },
  };
}
