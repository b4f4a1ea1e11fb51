import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';
import { getButton, getField, openInspection, pressButton, selectRadio } from '../steps';

async function scrollToTop(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => {
      element.style.scrollMarginTop = '88px';
      element.scrollIntoView({ block: 'start' });
    });
}

async function openSection(page: Page, name: RegExp, title?: RegExp): Promise<void> {
  await openInspection(page, title);
  await page.getByRole('tab', { name }).click();
}

const openChecks = (page: Page, title?: RegExp): Promise<void> =>
  openSection(page, /^Checks/, title);
const openPhotos = (page: Page, title?: RegExp): Promise<void> =>
  openSection(page, /^Photos/, title);

async function openCartonAction(page: Page, name: string): Promise<void> {
  await openChecks(page);
  await pressButton(page, 'Change cartons');
  await pressButton(page, name);
}

async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(values)) await getField(page, name).fill(text);
}

async function openMeasurement(page: Page): Promise<void> {
  await openChecks(page);
  await pressButton(page, /^Matches approved sample/);
  await pressButton(page, 'Add measurement');
}

/** Classifies the demo's one unclassified defect first. */
async function openSignOff(page: Page): Promise<void> {
  await openInspection(page);
  await pressButton(page, /^Logo tilted/);
  await selectRadio(page, 'Minor');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark complete');
  await pressButton(page, 'Complete with signatures');
}

async function drawSignature(page: Page): Promise<void> {
  const area = page.getByRole('img', { name: 'Signing area' });
  await area.hover();
  const box = await area.boundingBox();
  if (!box) throw new Error('The signing area has no bounding box');
  for (let step = 0; step <= 80; step++) {
    const angle = step * 0.4;
    await page.mouse.move(
      box.x + box.width * (0.15 + step * 0.0085 + 0.045 * Math.cos(angle)),
      box.y + box.height * (0.55 - (0.3 - step * 0.0025) * Math.sin(angle)),
    );
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

const cartonEntries: ScreenshotEntry[] = [
  {
    name: 'cartons-unset',
    scenario: 'demo',
    async steps(page) {
      await openCartonAction(page, 'Remove the cartons');
      await pressButton(page, 'Remove');
      await scrollToTop(page, 'Cartons to open');
    },
  },
  {
    name: 'cartons-menu',
    scenario: 'demo',
    async steps(page) {
      await openChecks(page);
      await pressButton(page, 'Change cartons');
    },
  },
  {
    name: 'cartons-count',
    scenario: 'demo',
    async steps(page) {
      await openCartonAction(page, 'Change the carton count');
      await fillFields(page, { 'Cartons in the lot': '160' });
    },
  },
  {
    name: 'cartons-replacement-error',
    scenario: 'demo',
    async steps(page) {
      await openCartonAction(page, 'Replace a carton');
      await fillFields(page, { 'Carton you cannot reach': '89', 'Carton to open instead': '97' });
      await pressButton(page, 'Replace');
    },
  },
  {
    name: 'cartons-replaced',
    scenario: 'demo',
    async steps(page) {
      await openCartonAction(page, 'Replace a carton');
      await fillFields(page, { 'Carton you cannot reach': '89', 'Carton to open instead': '90' });
      await pressButton(page, 'Replace');
      await scrollToTop(page, 'Open 12 of 134 cartons');
    },
  },
  {
    name: 'cartons-plan-changed',
    scenario: 'demo',
    async steps(page) {
      await openChecks(page);
      await pressButton(page, 'Edit header');
      await fillFields(page, { 'Lot size': '1300' });
      await pressButton(page, 'Save');
      await scrollToTop(page, 'Open 12 of 134 cartons');
    },
  },
  {
    name: 'cartons-large',
    scenario: 'large-numbers',
    async steps(page) {
      await openChecks(page, /^Steel washers/);
      await scrollToTop(page, /^Open 317/);
    },
  },
];

const checkEntries: ScreenshotEntry[] = [
  {
    name: 'checks-draft',
    scenario: 'demo',
    async steps(page) {
      await openChecks(page);
      await scrollToTop(page, 'Open 12 of 134 cartons');
    },
  },
  {
    name: 'checks-completed',
    scenario: 'demo-completed',
    async steps(page) {
      await openChecks(page);
      await scrollToTop(page, /12 of 134 cartons/);
    },
  },
  {
    name: 'checks-long-text',
    scenario: 'long-text',
    async steps(page) {
      await openChecks(page, /^Long draft/);
      await scrollToTop(page, /^Packing$/);
    },
  },
  {
    name: 'check-quantity',
    scenario: 'demo',
    async steps(page) {
      await openChecks(page);
      await pressButton(page, /^Quantity/);
    },
  },
  {
    name: 'check-failed',
    scenario: 'demo',
    async steps(page) {
      await openChecks(page);
      await pressButton(page, /^Packing/);
    },
  },
  {
    name: 'check-new-error',
    scenario: 'demo',
    async steps(page) {
      await openChecks(page);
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
      await openChecks(page);
      await pressButton(page, /^Shipping marks/);
    },
  },
];

const photoEntries: ScreenshotEntry[] = [
  {
    name: 'general-photos',
    scenario: 'demo',
    async steps(page) {
      await openPhotos(page);
      await scrollToTop(page, 'General photos');
    },
  },
  {
    name: 'general-photos-empty',
    scenario: 'large-numbers',
    async steps(page) {
      await openPhotos(page, /^Steel washers/);
      await scrollToTop(page, 'General photos');
    },
  },
  {
    name: 'general-photos-editor',
    scenario: 'demo',
    async steps(page) {
      await openPhotos(page);
      await pressButton(page, 'Take a general photo');
      await getField(page, 'Caption for photo 4').waitFor();
    },
  },
  {
    name: 'general-photos-editor-denied',
    scenario: 'camera-denied',
    async steps(page) {
      await openPhotos(page);
      await pressButton(page, 'Take a general photo');
      await getButton(page, 'Open Settings').waitFor();
    },
  },
  {
    name: 'remarks-editor',
    scenario: 'demo',
    async steps(page) {
      await openPhotos(page);
      await pressButton(page, 'Edit remarks');
    },
  },
];

const signOffEntries: ScreenshotEntry[] = [
  { name: 'sign-off-summary', scenario: 'demo', steps: openSignOff },
  {
    name: 'sign-off-pad',
    scenario: 'demo',
    async steps(page) {
      await openSignOff(page);
      await pressButton(page, 'Sign as inspector');
      await drawSignature(page);
    },
  },
  {
    name: 'sign-off-signed',
    scenario: 'demo',
    async steps(page) {
      await openSignOff(page);
      await pressButton(page, 'Sign as inspector');
      await drawSignature(page);
      await pressButton(page, 'Done');
      await scrollToTop(page, /^Inspector$/);
    },
  },
  {
    name: 'sign-off-read-only',
    scenario: 'demo-completed',
    async steps(page) {
      await openInspection(page);
      await pressButton(page, /^Sign-off/);
    },
  },
];

export const entries = [...cartonEntries, ...checkEntries, ...photoEntries, ...signOffEntries];
