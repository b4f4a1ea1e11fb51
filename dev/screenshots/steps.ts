import type { Locator, Page } from '@playwright/test';

import { waitForStableDom } from './openPreview';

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

/** Waits for the sheet to slide down, because it holds the focus until then. */
export async function selectSheetOption(page: Page, name: string): Promise<void> {
  await selectRadio(page, name);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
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
  await selectSheetOption(page, aql);
}

export async function scrollToTop(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => {
      element.style.scrollMarginTop = '88px';
      element.scrollIntoView({ block: 'start' });
    });
}

export async function openSection(page: Page, name: RegExp, title?: RegExp): Promise<void> {
  await openInspection(page, title);
  await page.getByRole('tab', { name }).click();
  // The next click would interrupt the scroll to the section.
  await waitForStableDom(page);
}

export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(values)) await getField(page, name).fill(text);
}
