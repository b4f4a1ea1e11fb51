import type { Locator, Page } from '@playwright/test';

import { DISPLAYS } from '../../dev/screenshots/displays';
import { openPreview } from '../../dev/screenshots/openPreview';
import { calculatePlan, pressButton } from '../../dev/screenshots/steps';
import { expect, test } from './support/fixtures';

function expectFullyVisible(locator: Locator) {
  return expect(locator).toBeInViewport({ ratio: 0.99 });
}

/** Returns the page position of a tick of the risk curve's horizontal axis. */
async function getTickPosition(page: Page, label: string) {
  const box = (await page.getByRole('slider').getByText(label, { exact: true }).boundingBox())!;
  return [box.x + box.width / 2, box.y - 40] as const;
}

test.beforeEach(({ page }) => openPreview(page));

test('shows the plan and the curve without scrolling at 390 x 844', async ({ page }) => {
  await calculatePlan(page, '1000');

  await expectFullyVisible(page.getByLabel('Sample size (n): 80 of 1,000 units'));
  await expectFullyVisible(page.getByLabel('Reject (Re): 6 or more'));
  await expectFullyVisible(page.getByRole('slider'));
});

test('shows the 100% and arrow notes without scrolling at 390 x 844', async ({ page }) => {
  await calculatePlan(page, '5', '0.10');

  await expectFullyVisible(page.getByLabel('Sample size (n): 5 of 5 units'));
  await expectFullyVisible(page.getByText('Inspect 100%'));
  await expectFullyVisible(page.getByText(/arrow leads to letter K/));
});

test('moves the risk marker with a drag', async ({ page }) => {
  await calculatePlan(page, '1000');

  await page.mouse.move(...(await getTickPosition(page, '4%')));
  await page.mouse.down();
  await page.mouse.move(...(await getTickPosition(page, '8%')), { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('An 8% defective lot passes 38% of the time')).toBeVisible();
});

test('moves the risk marker with a tap', async ({ page }) => {
  await calculatePlan(page, '1000');

  await page.mouse.click(...(await getTickPosition(page, '8%')));

  await expect(page.getByText('An 8% defective lot passes 38% of the time')).toBeVisible();
});

test('scrolls the table to the cell, its plan and their header on a small phone', async ({
  page,
}) => {
  await page.setViewportSize(DISPLAYS.small.viewport);
  await calculatePlan(page, '200,000');

  await pressButton(page, 'Show in the table');

  await expectFullyVisible(page.getByLabel('Letter P, AQL 2.5: arrow up. Your cell'));
  await expectFullyVisible(page.getByLabel('Letter N, AQL 2.5: Ac 21, Re 22. Your result'));
  await expectFullyVisible(page.getByText('2.5', { exact: true }).filter({ visible: true }));
});
