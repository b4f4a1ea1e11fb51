import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import {
  buildLongTextInspections,
  LONG_TEXT_SETTINGS,
} from '../../dev/scenarios/extremeInspections';
import { createPdfPrinter } from '../../dev/server/pdfPrinter';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { assemblePdf } from '../../src/report/pdf/assemblePdf';
import { renderReportHtml } from '../../src/report/reportHtml';
import { buildDefect, buildInspection, buildPhotos } from '../builders/inspectionBuilders';
import { buildReportContent } from '../builders/reportBuilders';
import { exportPdf } from './support/exportPdf';
import { readPageImageCounts, readPdf } from './support/readPdf';

const FOOTER_PATTERN =
  /LM-270111-\w{4} \| revision 1 \| generated \d+ Jan 2027 \d\d:\d\d UTC[+-]\d\d:\d\d Page (\d+) of (\d+)/;

const printer = createPdfPrinter();
test.afterAll(() => printer.close());
test.describe.configure({ mode: 'default' });

function buildDefects(defectCount: number, photoCount: number) {
  return Array.from({ length: defectCount }, () =>
    buildDefect({ photos: buildPhotos(photoCount) }),
  );
}

for (const defectCount of [0, 1, 30]) {
  test.describe(`a report with defectCount=${defectCount}`, () => {
    let pdf: Awaited<ReturnType<typeof exportPdf>>;
    test.beforeAll(async () => {
      const defects = buildDefects(defectCount, 3);
      pdf = await exportPdf(printer, buildInspection({ status: 'completed', defects }));
    });

    test('has the recorded page count and a numbered footer on every page', () => {
      const { pageCount } = pdf.reportExport;

      expect(pdf.pageTexts.map((text) => FOOTER_PATTERN.exec(text)?.slice(1).map(Number))).toEqual(
        Array.from({ length: pageCount }, (_, index) => [index + 1, pageCount]),
      );
    });

    test('has no page that holds only the footer', () => {
      expect(pdf.pageTexts.map((text) => text.replace(FOOTER_PATTERN, ''))).not.toContain('');
    });

    test('draws each photo once, on the page of its caption', async () => {
      const captionCounts = pdf.pageTexts.map((text) => text.match(/\d\.\d · /g)?.length ?? 0);

      expect(pdf.images).toHaveLength(defectCount * 3);
      expect(await readPageImageCounts(pdf.bytes)).toEqual(captionCounts);
    });

    test('ends no page with a heading', () => {
      const endsWithHeading = /(Major 1 unit|DETAILS|FOUND|% of sample) LM-/;

      expect(pdf.pageTexts.filter((text) => endsWithHeading.test(text))).toEqual([]);
    });
  });
}

test('prints accented, Chinese and Vietnamese text unchanged after a restart', async () => {
  const defects = [buildDefect({ description: '外壳划痕 3 处' })];

  const { text } = await exportPdf(
    printer,
    buildInspection({ supplier: 'Société 宁波 Đồng Nai', defects }),
  );

  expect(text).toContain('Société 宁波 Đồng Nai');
  expect(text).toContain('外壳划痕 3 处');
});

test('prints markup characters in the title literally', async () => {
  const { text } = await exportPdf(printer, buildInspection({ title: `Men's <XL> & "Tall"` }));

  expect(text).toContain(`Men's <XL> & "Tall"`);
});

test('has a safe file name and the full title when the title has a slash', async () => {
  const inspection = buildInspection({ title: 'PO 12/2026 [rev A]', status: 'completed' });

  const { fileName, text } = await exportPdf(printer, inspection);

  expect(fileName).toBe('2027-01-11 PO 12 2026 rev A r1.pdf');
  expect(text).toContain('PO 12/2026 [rev A]');
});

test('prints 4 photos and notes 2 more when a defect has 6', async () => {
  const { images, text } = await exportPdf(
    printer,
    buildInspection({ defects: buildDefects(1, 6) }),
  );

  expect(images).toHaveLength(4);
  expect(text).toContain('2 more photos not shown');
});

test('marks every page of a draft', async () => {
  const { pageTexts } = await exportPdf(printer, buildInspection({ defects: buildDefects(4, 2) }));

  expect(pageTexts[0]).toContain('DRAFT – verdict pending');
  expect(pageTexts.map((text) => text.includes('DRAFT - NOT A FINAL REPORT'))).toEqual([
    true,
    true,
    true,
  ]);
});

test('prints the remarks on page 1 when there are 300 defects', async () => {
  const inspection = buildInspection({ defects: buildDefects(300, 0), remarks: 'Repack first.' });

  const { pageTexts } = await exportPdf(printer, inspection);

  expect(pageTexts[0]).toContain('Repack first.');
});

test('prints the verdict and remarks on page 1 of Letter when every text is longest', async () => {
  const [, inspection] = buildLongTextInspections(new Date('2027-01-11T08:00:00.000Z'));

  const { pageTexts } = await exportPdf(printer, inspection!, {
    ...LONG_TEXT_SETTINGS,
    paperSize: 'letter',
  });

  expect(pageTexts[0]).toMatch(/REJECT.*Over limit.*Found in cartons/);
});

for (const [paperSize, width, height] of [
  ['a4', 595, 842],
  ['letter', 612, 792],
] as const) {
  test(`has pages of ${width} x ${height} points when paperSize is ${paperSize}`, async () => {
    const { bytes } = await exportPdf(printer, buildInspection(), {
      ...DEFAULT_SETTINGS,
      paperSize,
    });

    const size = (await PDFDocument.load(bytes)).getPage(0).getSize();
    expect(size).toEqual({
      width: expect.closeTo(width, -0.5),
      height: expect.closeTo(height, -0.5),
    });
  });
}

test('numbers the pages of a report that is printed in parts as one document', async () => {
  const defects = Array.from({ length: 12 }, () => buildDefect({ notes: 'Note. '.repeat(200) }));
  const documents = renderReportHtml(buildReportContent(buildInspection({ defects })), 12_000);
  const parts = await Promise.all(
    documents.map((html) => printer.printHtml({ html, pageWidth: 595, pageHeight: 842 })),
  );

  const { bytes, pageCount } = await assemblePdf(parts, {
    title: '',
    footerText: '',
    isDraft: false,
  });

  const { pageTexts, text } = await readPdf(bytes);
  expect(parts.length).toBeGreaterThan(1);
  expect(text.match(/Note\./g)).toHaveLength(2_400);
  expect(pageTexts.at(-1)).toContain(`Page ${pageCount} of ${pageCount}`);
});
