import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../scenarios/scenarioNames';
import { chooseBackupFile, downloadBackup, openBackupScreen } from '../backupSteps';
import { openPreview } from '../openPreview';
import type { ScreenshotEntry } from '../screenshotEntry';
import { getButton, openInspection, pressButton, selectRadio } from '../steps';

async function switchScenario(page: Page, scenario: ScenarioName, count?: number): Promise<void> {
  const fontScale = Number(new URL(page.url()).searchParams.get('fontScale') ?? 1);
  await openPreview(page, { scenario, count, fontScale });
}

async function openRestoreScreen(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Restore from a backup');
}

async function createBackup(page: Page): Promise<void> {
  await openBackupScreen(page);
  await pressButton(page, 'Create backup');
}

/** Returns a backup of everything, and ends on the list. */
async function saveBackup(page: Page): Promise<Buffer> {
  const bytes = await downloadBackup(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  return bytes;
}

/** Reviews a backup of the current scenario on a phone that holds other inspections. */
async function reviewOnAnotherPhone(page: Page): Promise<void> {
  const bytes = await downloadBackup(page);
  await switchScenario(page, 'switching-rule');
  await openRestoreScreen(page);
  await chooseBackupFile(page, bytes);
  await getButton(page, 'Restore').waitFor();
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
  { name: 'backup-reminder', steps: (page) => switchScenario(page, 'inspections-1000', 12) },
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
  {
    name: 'backup-progress',
    scenario: 'checksum-pending',
    steps: createBackup,
  },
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
  { name: 'restore-start', steps: (page) => pressButton(page, 'Restore from a backup') },
  {
    name: 'restore-checking',
    scenario: 'demo',
    async steps(page) {
      const bytes = await downloadBackup(page);
      await switchScenario(page, 'checksum-pending');
      await openRestoreScreen(page);
      await chooseBackupFile(page, bytes);
      await page.getByText('Checking the backup').waitFor();
    },
  },
  { name: 'restore-review', scenario: 'demo', steps: reviewOnAnotherPhone },
  { name: 'restore-review-long-text', scenario: 'long-text', steps: reviewOnAnotherPhone },
  {
    name: 'restore-conflict',
    scenario: 'demo',
    async steps(page) {
      const bytes = await saveBackup(page);
      await openInspection(page);
      await pressButton(page, 'Add one to Chip on rim');
      await pressButton(page, 'Back');
      await openRestoreScreen(page);
      await chooseBackupFile(page, bytes);
      await selectRadio(page, 'Keep both');
    },
  },
  {
    name: 'restore-nothing-new',
    scenario: 'demo',
    async steps(page) {
      const bytes = await saveBackup(page);
      await openRestoreScreen(page);
      await chooseBackupFile(page, bytes);
      await page.getByText('Nothing to restore').waitFor();
    },
  },
  {
    name: 'restore-complete',
    scenario: 'demo',
    async steps(page) {
      await reviewOnAnotherPhone(page);
      await pressButton(page, 'Restore');
      await page.getByText('Restore complete').waitFor();
    },
  },
  {
    name: 'restore-bad-file',
    async steps(page) {
      await pressButton(page, 'Restore from a backup');
      await chooseBackupFile(page, Buffer.from('%PDF-1.7'));
      await page.getByText('This is not a Lotmark backup').waitFor();
    },
  },
];
