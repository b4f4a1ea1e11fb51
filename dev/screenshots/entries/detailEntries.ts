import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';
import { getButton, openInspection, pressButton } from '../steps';

/** Returns steps that open the inspection with `title`, then press each button in turn. */
function createSteps(title: RegExp, ...buttonNames: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    await openInspection(page, title);
    for (const name of buttonNames) await pressButton(page, name);
  };
}

const MUGS = /^Stoneware mugs/;
const TRAYS = /^Bamboo serving trays/;
const INCREMENT = 'Add one to Chip on rim';

export const entries: ScreenshotEntry[] = [
  { name: 'detail-draft', scenario: 'demo', steps: createSteps(MUGS) },
  {
    name: 'detail-rejected-by-increment',
    scenario: 'demo',
    steps: createSteps(MUGS, INCREMENT, INCREMENT, INCREMENT),
  },
  { name: 'detail-unclassified', scenario: 'demo', steps: createSteps(MUGS, 'Mark complete') },
  { name: 'detail-completed', scenario: 'demo-completed', steps: createSteps(MUGS) },
  { name: 'detail-reopen', scenario: 'demo-completed', steps: createSteps(MUGS, 'Reopen') },
  {
    name: 'detail-complete',
    scenario: 'demo',
    steps: createSteps(/^LED desk lamps/, 'Reopen', 'Mark complete'),
  },
  { name: 'detail-menu', scenario: 'demo', steps: createSteps(TRAYS, 'More actions') },
  {
    name: 'detail-reinspection',
    scenario: 'demo',
    steps: createSteps(TRAYS, 'More actions', 'Re-inspect', 'Save'),
  },
  {
    name: 'detail-empty',
    scenario: 'demo',
    steps: createSteps(TRAYS, 'More actions', 'Duplicate', 'Save'),
  },
  { name: 'detail-long-text', scenario: 'long-text', steps: createSteps(/^Long draft/) },
  { name: 'detail-large-numbers', scenario: 'large-numbers', steps: createSteps(/^Steel washers/) },
  { name: 'detail-storage-full', scenario: 'storage-full', steps: createSteps(MUGS, INCREMENT) },
  {
    name: 'detail-scrolled',
    scenario: 'defects-300',
    async steps(page) {
      await openInspection(page, /^Defect benchmark/);
      await getButton(page, 'Mark complete').hover();
      await page.mouse.wheel(0, 900);
    },
  },
];
