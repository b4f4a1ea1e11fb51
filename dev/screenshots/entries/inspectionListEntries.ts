import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';

async function openRecoveredPhotos(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'View' }).click();
  await page.getByRole('button', { name: 'Delete all' }).waitFor();
}

export const entries: ScreenshotEntry[] = [
  { name: 'list-empty' },
  { name: 'list', scenario: 'demo' },
  { name: 'list-hold', scenario: 'demo-completed' },
  { name: 'list-long-text', scenario: 'long-text' },
  { name: 'list-large-numbers', scenario: 'large-numbers' },
  { name: 'list-low-space', scenario: 'low-space' },
  { name: 'list-corrupt-record', scenario: 'corrupt-record' },
  { name: 'list-recovered-photos', scenario: 'recovered-photos' },
  {
    name: 'list-no-matches',
    scenario: 'demo',
    steps: (page) => page.getByRole('textbox', { name: 'Search title or supplier' }).fill('teapot'),
  },
  {
    name: 'list-delete',
    scenario: 'demo',
    async steps(page) {
      await page.getByRole('button', { name: /^Stoneware mugs/ }).click({ delay: 900 });
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'list-storage-full',
    scenario: 'storage-full',
    async steps(page) {
      await page.getByRole('button', { name: /^Stoneware mugs/ }).click();
      await page.getByRole('button', { name: 'Add one to Chip on rim' }).click();
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('button', { name: 'Retry' }).click();
    },
  },
  { name: 'recovered-photos', scenario: 'recovered-photos', steps: openRecoveredPhotos },
  {
    name: 'recovered-photos-sheet',
    scenario: 'recovered-photos',
    async steps(page) {
      await openRecoveredPhotos(page);
      await page.getByRole('button', { name: 'Photo 1', exact: true }).click();
      await page.getByRole('button', { name: 'Share' }).waitFor();
    },
  },
  {
    name: 'recovered-photos-empty',
    scenario: 'recovered-photos',
    async steps(page) {
      await openRecoveredPhotos(page);
      await page.getByRole('button', { name: 'Delete all' }).click();
      await page.getByRole('button', { name: 'Delete', exact: true }).click();
      await page.getByText('No recovered photos').waitFor();
    },
  },
];
