import type { Page } from '@playwright/test';

import { openReport } from '../../dev/screenshots/entries/reportEntries';
import { openPreview } from '../../dev/screenshots/openPreview';
import { downloadSharedFile, expect, test } from './support/fixtures';
import { readPdf } from './support/readPdf';

async function downloadReport(page: Page, title: RegExp) {
  await openReport(page, title);
  const file = await downloadSharedFile(page);
  return { ...file, ...(await readPdf(file.bytes)) };
}

test('shares the whole visit as revision 2, with the page count that it shows', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'demo-completed' });

  const { fileName, pageTexts } = await downloadReport(page, /^Stoneware mugs/);

  const [coverText, ...laterTexts] = pageTexts;
  expect(fileName).toBe('2027-01-11 Stoneware mugs 350 ml r2.pdf');
  expect(coverText).toContain('Revision 2, replaces revision 1 (Reject)');
  expect(coverText).toMatch(/ACCEPT.*Hold for buyer Packing failed\. 2 passed, 3 not checked\./);
  expect(coverText).toContain('Major 2.5 125 7 8 5');
  expect(laterTexts.join(' ')).toMatch(/1\. Chip on rim.*C5\. Packing.*G1 · .*Signed off/);
  await expect(page.getByText(`${pageTexts.length} pages · `)).toBeVisible();
});

test('shares an earlier revision with the verdict that it had', async ({ page }) => {
  await openPreview(page, { scenario: 'demo-completed' });
  await openReport(page, /^Stoneware mugs/);
  await page.getByRole('button', { name: /^Revision 1/ }).click();

  const { fileName, bytes } = await downloadSharedFile(page, 'Share revision 1');

  expect(fileName).toBe('2027-01-11 Stoneware mugs 350 ml r1.pdf');
  expect((await readPdf(bytes)).text).toContain('REJECT');
});

for (const { scenario, photoCount, maxByteCount, minLongEdge } of [
  { scenario: 'photos-60', photoCount: 60, maxByteCount: 6_000_000, minLongEdge: 900 },
  { scenario: 'photos-200', photoCount: 200, maxByteCount: 15_000_000, minLongEdge: 640 },
] as const) {
  test(`fits ${photoCount} photos of ${minLongEdge} px in ${maxByteCount} bytes`, async ({
    page,
  }) => {
    test.slow();
    await openPreview(page, { scenario });

    const { bytes, images } = await downloadReport(page, /^Photo benchmark/);

    const longEdges = images.map(({ width, height }) => Math.max(width, height));
    expect(images).toHaveLength(photoCount);
    expect(Math.min(...longEdges)).toBeGreaterThanOrEqual(minLongEdge);
    expect(bytes.length).toBeLessThanOrEqual(maxByteCount);
  });
}
