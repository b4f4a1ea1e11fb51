import { PDFDocument } from '@cantoo/pdf-lib';

import { assemblePdf } from './assemblePdf';

const STAMP = { title: 'LM-270111-7F3A 宁波', footerText: 'Footer', isDraft: false };

async function createPdf(pageWidths: number[]) {
  const pdf = await PDFDocument.create();
  for (const width of pageWidths) pdf.addPage([width, 842]);
  return pdf.save({ addDefaultPage: false });
}

describe('assemblePdf', () => {
  it('merges the parts in order and counts their pages', async () => {
    const parts = [await createPdf([501, 502]), await createPdf([503]), await createPdf([504])];

    const { bytes, pageCount } = await assemblePdf(parts, STAMP);

    const pages = (await PDFDocument.load(bytes)).getPages();
    expect(pages.map((page) => page.getWidth())).toEqual([501, 502, 503, 504]);
    expect(pageCount).toBe(4);
  });

  it('sets the document title', async () => {
    const { bytes } = await assemblePdf([await createPdf([595])], STAMP);

    expect((await PDFDocument.load(bytes)).getTitle()).toBe('LM-270111-7F3A 宁波');
  });

  it('rejects when the print engine produced no page', async () => {
    await expect(assemblePdf([await createPdf([])], STAMP)).rejects.toThrow('pageCount=0');
  });
});
