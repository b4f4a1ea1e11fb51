import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';

async function openNewInspection(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New inspection' }).click();
}

async function openMugsHeader(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Stoneware mugs/ }).click();
  await page.getByRole('button', { name: 'Edit header' }).click();
}

export const entries: ScreenshotEntry[] = [
  { name: 'inspection-editor-new', scenario: 'demo', steps: openNewInspection },
  { name: 'inspection-editor-header', scenario: 'demo', steps: openMugsHeader },
  {
    name: 'inspection-editor-errors',
    async steps(page) {
      await openNewInspection(page);
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  {
    name: 'inspection-editor-plan-notes',
    async steps(page) {
      await openNewInspection(page);
      await page.getByRole('textbox', { name: 'Lot size' }).fill('60');
      await page.getByRole('button', { name: /^Critical/ }).click();
      await page.getByRole('radio', { name: '0.10', exact: true }).click();
      await page.getByRole('textbox', { name: 'Factory location' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'inspection-editor-aql-picker',
    scenario: 'demo',
    async steps(page) {
      await openMugsHeader(page);
      await page.getByRole('button', { name: 'Critical, 0 allowed' }).click();
    },
  },
  {
    name: 'inspection-editor-verdict-change',
    scenario: 'demo',
    async steps(page) {
      await openMugsHeader(page);
      await page.getByRole('textbox', { name: 'Lot size' }).fill('320');
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  {
    name: 'inspection-editor-switching-advice',
    scenario: 'switching-rule',
    async steps(page) {
      await openNewInspection(page);
      await page
        .getByRole('group', { name: 'Earlier suppliers' })
        .getByRole('button')
        .first()
        .click();
      await page.getByRole('button', { name: 'Use tightened inspection' }).scrollIntoViewIfNeeded();
    },
  },
];
