import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';
import { getButton, getField, pressButton, selectSheetOption } from '../steps';

const LOGO_PATH = path.join(__dirname, '../../../assets/splash-icon.png');

async function openSettings(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await page.getByRole('heading', { name: 'Your reports' }).waitFor();
}

async function chooseLogo(
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add logo');
  await (await fileChooser).setFiles(file);
}

export const entries: ScreenshotEntry[] = [
  { name: 'settings-empty', steps: openSettings },
  {
    name: 'settings-filled',
    scenario: 'demo',
    async steps(page) {
      await openSettings(page);
      await chooseLogo(page, LOGO_PATH);
      await page.getByRole('img', { name: 'Your logo' }).waitFor();
    },
  },
  {
    name: 'settings-text-too-long',
    async steps(page) {
      await openSettings(page);
      await getField(page, 'Company').fill('Harbour Quality Control '.repeat(9));
      await page.getByText('Shorten this').waitFor();
    },
  },
  {
    name: 'settings-library-denied',
    scenario: 'library-denied',
    async steps(page) {
      await openSettings(page);
      await pressButton(page, 'Add logo');
      await getButton(page, 'Open Settings').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-logo-unreadable',
    async steps(page) {
      await openSettings(page);
      await chooseLogo(page, { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('-') });
      await page.getByText('Choose a PNG or JPEG picture').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-plan-refused',
    async steps(page) {
      await openSettings(page);
      for (const name of [/^Critical,/, /^Major,/, /^Minor,/]) {
        await pressButton(page, name);
        await selectSheetOption(page, 'Not inspected');
      }
      await page.getByText('at least one class').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-privacy',
    async steps(page) {
      await openSettings(page);
      await page.getByText(/^Lotmark \d/).scrollIntoViewIfNeeded();
    },
  },
];
