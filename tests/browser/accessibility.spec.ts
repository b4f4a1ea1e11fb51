import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { openEntry } from '../../dev/screenshots/openPreview';
import { loadScreenshotEntries } from '../../dev/screenshots/screenshotEntry';
import { expect, test } from './support/fixtures';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'].map(
    (role) => `[role=${role}]`,
  ),
].join();

async function findSeriousViolations(page: Page) {
  // Axe skips the contrast of text that lies under an overlay.
  await page.locator('#system-bars').evaluate((element) => element.remove());
  // The report's frame is sandboxed, so axe cannot run inside it.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findSmallTargets(page: Page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? textContent,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

for (const entry of loadScreenshotEntries()) {
  test(`has no serious axe finding and no target under 44 x 44 in ${entry.name}`, async ({
    page,
  }) => {
    await openEntry(page, entry);

    expect.soft(await findSeriousViolations(page)).toEqual([]);
    expect.soft(await findSmallTargets(page)).toEqual([]);
  });
}
