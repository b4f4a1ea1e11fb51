import { ParseSpeeds, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

import { PAGE_MARGIN } from '../pageFormat';
import { formatPageNumber } from '../reportContent';

const FONT_SIZE = 8;
/** From the page's edge, in points. */
const BASELINE_OFFSET = 22;
const FOOTER_COLOR = rgb(0.35, 0.35, 0.35);
const DRAFT_COLOR = rgb(0.53, 0.3, 0);
const DRAFT_MARK = 'DRAFT - NOT A FINAL REPORT';

export interface PdfStamp {
  title: string;
  footerText: string;
  isDraft: boolean;
}

export interface AssembledPdf {
  bytes: Uint8Array;
  pageCount: number;
}

async function mergeParts(parts: readonly Uint8Array[]): Promise<PDFDocument> {
  const [pdf, ...otherPdfs] = await Promise.all(
    parts.map((bytes) =>
      PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false }),
    ),
  );
  if (!pdf) throw new RangeError('parts must hold at least one PDF, received 0');
  for (const otherPdf of otherPdfs) {
    for (const page of await pdf.copyPages(otherPdf, otherPdf.getPageIndices())) pdf.addPage(page);
  }
  return pdf;
}

function stampPages(pdf: PDFDocument, { footerText, isDraft }: PdfStamp): void {
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const getTextWidth = (text: string): number => font.widthOfTextAtSize(text, FONT_SIZE);
  const footerStyle = { font, size: FONT_SIZE, color: FOOTER_COLOR, y: BASELINE_OFFSET };

  pdf.getPages().forEach((page, pageIndex, pages) => {
    const { width, height } = page.getSize();
    const pageNumber = formatPageNumber(pageIndex + 1, pages.length);
    page.drawText(footerText, { ...footerStyle, x: PAGE_MARGIN });
    page.drawText(pageNumber, {
      ...footerStyle,
      x: width - PAGE_MARGIN - getTextWidth(pageNumber),
    });
    if (isDraft) {
      const x = (width - getTextWidth(DRAFT_MARK)) / 2;
      const y = height - BASELINE_OFFSET - FONT_SIZE / 2;
      page.drawText(DRAFT_MARK, { ...footerStyle, color: DRAFT_COLOR, x, y });
    }
  });
}

/**
 * Merges `parts`, then counts and stamps the pages. The print engines can do neither: WebKit does
 * not repeat a footer, and Android only estimates the page count.
 */
export async function assemblePdf(
  parts: readonly Uint8Array[],
  stamp: PdfStamp,
): Promise<AssembledPdf> {
  const pdf = await mergeParts(parts);
  if (pdf.getPageCount() === 0) throw new Error('The printed PDF has pageCount=0');
  stampPages(pdf, stamp);
  pdf.setTitle(stamp.title);
  pdf.setCreator('Lotmark');
  return { bytes: await pdf.save({ objectsPerTick: Infinity }), pageCount: pdf.getPageCount() };
}
