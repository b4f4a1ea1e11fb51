import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';
import { getButton, getField, openInspection, pressButton } from '../steps';

async function openRecoveredPhotos(page: Page): Promise<void> {
  await pressButton(page, 'View');
  await getButton(page, 'Delete all').waitFor();
}

export const entries: ScreenshotEntry[] = [
  { name: 'list-empty' },
  { name: 'list', scenario: 'demo' },
  { name: 'list-hold', scenario: 'demo-completed' },
  { name: 'list-long-text', scenario: 'long-text' },
  { name: 'list-large-numbers', scenario: 'large-numbers' },
  { name: 'list-low-space', scenario: 'low-space' },
  { name: 'list-corrupt-record', scenario: 'corrupt-record' },
  { name: 'list-corrupt-settings', scenario: 'corrupt-settings' },
  {
    name: 'list-replace-settings',
    scenario: 'corrupt-settings',
    steps: (page) => pressButton(page, 'Replace settings'),
  },
  { name: 'list-recovered-photos', scenario: 'recovered-photos' },
  {
    name: 'list-no-matches',
    scenario: 'demo',
    steps: (page) => getField(page, 'Search title or supplier').fill('teapot'),
  },
  {
    name: 'list-delete',
    scenario: 'demo',
    async steps(page) {
      await getButton(page, /^Stoneware mugs/).click({ delay: 900 });
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'list-storage-full',
    scenario: 'storage-full',
    async steps(page) {
      await openInspection(page);
      await pressButton(page, 'Add one to Chip on rim');
      await pressButton(page, 'Back');
      await pressButton(page, 'Retry');
    },
  },
  { name: 'recovered-photos', scenario: 'recovered-photos', steps: openRecoveredPhotos },
  {
    name: 'recovered-photos-sheet',
    scenario: 'recovered-photos',
    async steps(page) {
      await openRecoveredPhotos(page);
      await pressButton(page, 'Photo 1');
      await getButton(page, 'Share').waitFor();
    },
  },
  {
    name: 'recovered-photos-empty',
    scenario: 'recovered-photos',
    async steps(page) {
      await openRecoveredPhotos(page);
      await pressButton(page, 'Delete all');
      await pressButton(page, 'Delete');
      await page.getByText('No recovered photos').waitFor();
    },
  },
];
