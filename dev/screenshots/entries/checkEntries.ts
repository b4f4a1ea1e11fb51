import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';
import { fillFields, getButton, openSection, pressButton, scrollToTop } from '../steps';

async function openMeasurement(page: Page): Promise<void> {
  await openSection(page, /^Checks/);
  await pressButton(page, /^Matches approved sample/);
  await pressButton(page, 'Add measurement');
}

export const entries: ScreenshotEntry[] = [
  {
    name: 'checks-draft',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Checks/);
    },
  },
  {
    name: 'checks-completed',
    scenario: 'demo-completed',
    async steps(page) {
      await openSection(page, /^Checks/);
    },
  },
  {
    name: 'checks-long-text',
    scenario: 'long-text',
    async steps(page) {
      await openSection(page, /^Checks/, /^Long draft/);
      await scrollToTop(page, /^Packing$/);
    },
  },
  {
    name: 'check-quantity',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Checks/);
      await pressButton(page, /^Quantity/);
    },
  },
  {
    name: 'check-failed',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Checks/);
      await pressButton(page, /^Packing/);
      await getButton(page, /^Photo 1/)
        .locator('img')
        .waitFor({ state: 'attached' });
    },
  },
  {
    name: 'check-new-error',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Checks/);
      await pressButton(page, 'Add check');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'check-measurement',
    scenario: 'demo',
    async steps(page) {
      await openMeasurement(page);
      await fillFields(page, {
        'Nominal value': '95',
        Unit: 'mm',
        'Tolerance below': '0,5',
        'Tolerance above': '1',
        'Reading 1': '95,2',
        'Reading 2': '96',
        'Reading 3': '94.4',
      });
      await scrollToTop(page, /^Measurement$/);
    },
  },
  {
    name: 'check-measurement-errors',
    scenario: 'demo',
    async steps(page) {
      await openMeasurement(page);
      await fillFields(page, { 'Nominal value': '1250', 'Reading 1': '1,250' });
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'check-read-only',
    scenario: 'demo-completed',
    async steps(page) {
      await openSection(page, /^Checks/);
      await pressButton(page, /^Shipping marks/);
    },
  },
];
