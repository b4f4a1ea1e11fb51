import type { ScreenshotEntry } from '../screenshotEntry';
import { calculatePlan, getButton, pressButton, selectSheetOption } from '../steps';

/** Returns the steps that calculate a plan and then press one button. */
function createButtonSteps(
  buttonName: string,
  lotSize: string,
  aql?: string,
): ScreenshotEntry['steps'] {
  return async (page) => {
    await calculatePlan(page, lotSize, aql);
    await pressButton(page, buttonName);
  };
}

export const entries: ScreenshotEntry[] = [
  { name: 'calculator-empty', steps: (page) => calculatePlan(page, '') },
  { name: 'calculator-plan', steps: (page) => calculatePlan(page, '1,000') },
  { name: 'calculator-error', steps: (page) => calculatePlan(page, '1.200') },
  { name: 'calculator-full-inspection', steps: (page) => calculatePlan(page, '5', '0.10') },
  {
    name: 'calculator-reduced',
    async steps(page) {
      await calculatePlan(page, '10,000,000');
      await pressButton(page, 'Inspection type, Normal');
      await selectSheetOption(page, 'Reduced');
    },
  },
  {
    name: 'calculator-risk-poisson',
    async steps(page) {
      await calculatePlan(page, '1,000', '1000');
      await getButton(page, 'Show in the table').scrollIntoViewIfNeeded();
    },
  },
  { name: 'calculator-aql-picker', steps: createButtonSteps('AQL, 2.5', '35,001') },
  { name: 'calculator-type-picker', steps: createButtonSteps('Inspection type, Normal', '1,000') },
  { name: 'calculator-level-help', steps: createButtonSteps('About inspection levels', '1,000') },
  { name: 'calculator-table-plan', steps: createButtonSteps('Show in the table', '200,000') },
  { name: 'calculator-table-arrow', steps: createButtonSteps('Show in the table', '5', '0.10') },
  {
    name: 'calculator-table-letter',
    async steps(page) {
      await calculatePlan(page, '200,000');
      await pressButton(page, 'Show in the table');
      await page.getByRole('tab', { name: '1. Letter' }).click();
    },
  },
  { name: 'calculator-start', steps: createButtonSteps('Start inspection with this plan', '3200') },
];
