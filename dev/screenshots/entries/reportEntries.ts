import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';

const MUGS_TITLE = /^Stoneware mugs/;

export async function openReport(page: Page, title: RegExp): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'Export PDF' }).click();
}

async function openReadyReport(page: Page, title = MUGS_TITLE): Promise<void> {
  await openReport(page, title);
  await page.getByRole('button', { name: 'View all pages' }).waitFor();
}

async function openFailedReport(page: Page): Promise<void> {
  await openReport(page, MUGS_TITLE);
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
}

export const entries: ScreenshotEntry[] = [
  { name: 'report', scenario: 'demo-completed', steps: openReadyReport },
  { name: 'report-draft', scenario: 'demo', steps: openReadyReport },
  {
    name: 'report-long-text',
    scenario: 'long-text',
    steps: (page) => openReadyReport(page, /^Long completed/),
  },
  {
    name: 'report-earlier-revision',
    scenario: 'demo-completed',
    async steps(page) {
      await openReadyReport(page);
      await page.getByRole('button', { name: /^Revision 1/ }).click();
    },
  },
  {
    name: 'report-progress',
    scenario: 'print-pending',
    async steps(page) {
      await openReport(page, MUGS_TITLE);
      await page.getByText('Laying out the pages').waitFor();
    },
  },
  {
    name: 'report-cancelled',
    scenario: 'print-pending',
    async steps(page) {
      await openReport(page, MUGS_TITLE);
      await page.getByRole('button', { name: 'Cancel' }).click();
    },
  },
  { name: 'report-failed', scenario: 'print-failure', steps: openFailedReport },
  { name: 'report-storage-full', scenario: 'storage-full', steps: openFailedReport },
  {
    name: 'report-sharing-unavailable',
    scenario: 'sharing-unavailable',
    async steps(page) {
      await openReadyReport(page);
      await page.getByRole('button', { name: 'Share', exact: true }).click();
      await page.getByText('Sharing is not available').waitFor();
    },
  },
];
