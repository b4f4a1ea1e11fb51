import type { Page } from '@playwright/test';

import { downloadBackup, openBackupScreen } from '../backupSteps';
import type { ScreenshotEntry } from '../screenshotEntry';
import { openInspection, pressButton, selectRadio } from '../steps';

async function createBackup(page: Page): Promise<void> {
  await openBackupScreen(page);
  await pressButton(page, 'Create backup');
}

export const entries: ScreenshotEntry[] = [
  {
    name: 'backup-settings',
    scenario: 'demo',
    async steps(page) {
      await pressButton(page, 'Settings');
      await page
        .getByText('Your data')
        .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
    },
  },
  { name: 'backup-reminder', scenario: 'inspections-1000', count: 12 },
  { name: 'backup-options', scenario: 'demo', steps: openBackupScreen },
  {
    name: 'backup-date-range',
    scenario: 'demo',
    async steps(page) {
      await openBackupScreen(page);
      await selectRadio(page, 'Date range');
    },
  },
  {
    name: 'backup-one-inspection',
    scenario: 'demo',
    async steps(page) {
      await openInspection(page);
      await pressButton(page, 'More actions');
      await page.getByText(/^Back up/).click();
    },
  },
  { name: 'backup-progress', scenario: 'checksum-pending', steps: createBackup },
  {
    name: 'backup-storage-full',
    scenario: 'storage-full',
    async steps(page) {
      await createBackup(page);
      await page.getByText(/^Free up about/).waitFor();
    },
  },
  {
    name: 'backup-ready',
    scenario: 'corrupt-record',
    async steps(page) {
      await createBackup(page);
      await page.getByText('Backup ready').waitFor();
    },
  },
  {
    name: 'backup-confirmation',
    scenario: 'demo',
    async steps(page) {
      await downloadBackup(page);
    },
  },
];
