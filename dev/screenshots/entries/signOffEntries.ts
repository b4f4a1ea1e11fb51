import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';
import { openInspection, pressButton, scrollToTop, selectRadio } from '../steps';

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

export const entries: ScreenshotEntry[] = [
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
