import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../scenarios/scenarioNames';
import { chooseBackupFile, downloadBackup } from '../backupSteps';
import { openPreview } from '../openPreview';
import type { ScreenshotEntry } from '../screenshotEntry';
import { getButton, openInspection, pressButton, selectRadio } from '../steps';

async function switchScenario(page: Page, scenario: ScenarioName): Promise<void> {
  const fontScale = Number(new URL(page.url()).searchParams.get('fontScale') ?? 1);
  await openPreview(page, { scenario, fontScale });
}

async function openRestoreScreen(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Restore from a backup');
}

/** Returns a backup of everything, and ends on the list. */
async function saveBackup(page: Page): Promise<Buffer> {
  const bytes = await downloadBackup(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  return bytes;
}

/** Backs up the current scenario, and opens that file on a phone in `scenario`. */
async function openOnAnotherPhone(page: Page, scenario: ScenarioName): Promise<void> {
  const bytes = await downloadBackup(page);
  await switchScenario(page, scenario);
  await openRestoreScreen(page);
  await chooseBackupFile(page, bytes);
}

async function reviewOnAnotherPhone(page: Page): Promise<void> {
  await openOnAnotherPhone(page, 'switching-rule');
  await getButton(page, 'Restore').waitFor();
}

function createRestoreSteps(
  scenario: ScenarioName,
  expectedTitle: string,
): ScreenshotEntry['steps'] {
  return async (page) => {
    await openOnAnotherPhone(page, scenario);
    await pressButton(page, 'Restore');
    await page.getByRole('heading', { name: expectedTitle }).waitFor();
  };
}

export const entries: ScreenshotEntry[] = [
  { name: 'restore-start', steps: (page) => pressButton(page, 'Restore from a backup') },
  {
    name: 'restore-checking',
    scenario: 'demo',
    async steps(page) {
      await openOnAnotherPhone(page, 'checksum-pending');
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
    name: 'restore-progress',
    scenario: 'demo',
    steps: createRestoreSteps('write-pending', 'Restoring'),
  },
  {
    name: 'restore-stopped',
    scenario: 'demo',
    steps: createRestoreSteps('write-failure', 'The restore stopped'),
  },
  {
    name: 'restore-complete',
    scenario: 'demo',
    steps: createRestoreSteps('switching-rule', 'Restore complete'),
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
