import type { Locator, Page } from '@playwright/test';

/** A string `name` must equal the whole accessible name. */
export function getButton(container: Page | Locator, name: string | RegExp): Locator {
  return container.getByRole('button', { name, exact: true });
}

export function pressButton(container: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(container, name).click();
}

export function selectRadio(container: Page | Locator, name: string | RegExp): Promise<void> {
  return container.getByRole('radio', { name, exact: true }).click();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens a card of the list. The default is the demo's mugs. */
export function openInspection(page: Page, title = /^Stoneware mugs/): Promise<void> {
  return pressButton(page, title);
}

/** Opens the Calculator tab with its default inputs, and enters the lot size and AQL. */
export async function calculatePlan(page: Page, lotSize: string, aql?: string): Promise<void> {
  await page.getByRole('tab', { name: 'Calculator' }).click();
  await getField(page, 'Lot size').fill(lotSize);
  await getField(page, 'Lot size').blur();
  if (!aql) return;
  await pressButton(page, 'AQL, 2.5');
  await selectRadio(page, aql);
}
