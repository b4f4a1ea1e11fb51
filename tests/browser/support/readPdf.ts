import { PDFDict, PDFDocument, PDFName, PDFNumber, PDFRawStream } from '@cantoo/pdf-lib';
import { extractText } from 'unpdf';

/** Returns the pixel size of each embedded JPEG. Identical images are embedded once. */
async function readImageSizes(bytes: Uint8Array) {
  const pdf = await PDFDocument.load(bytes);
  return pdf.context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFRawStream ? [object.dict] : []))
    .filter((dictionary) => dictionary.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'))
    .map((dictionary) => ({
      width: dictionary.lookup(PDFName.of('Width'), PDFNumber).asNumber(),
      height: dictionary.lookup(PDFName.of('Height'), PDFNumber).asNumber(),
    }));
}

/** Returns the number of images that each page uses. A split image counts on both its pages. */
export async function readPageImageCounts(bytes: Uint8Array) {
  const pdf = await PDFDocument.load(bytes);
  return pdf.getPages().map((page) => {
    const images = page.node.Resources()?.lookupMaybe(PDFName.of('XObject'), PDFDict);
    return images?.keys().length ?? 0;
  });
}

/** In `pageTexts` and `text`, each run of whitespace is one space. */
export async function readPdf(bytes: Uint8Array) {
  // PDF.js detaches the buffer that it is given.
  const { text: rawPageTexts } = await extractText(new Uint8Array(bytes));
  const pageTexts = rawPageTexts.map((text) => text.replace(/\s+/g, ' ').trim());
  return { pageTexts, text: pageTexts.join(' '), images: await readImageSizes(bytes) };
}
