import type { Page } from '@playwright/test';

import type { ScenarioName } from '../scenarios/scenarioNames';
import { START_TIME } from './displays';
import type { ScreenshotEntry } from './screenshotEntry';

const LAUNCH_TIMEOUT_MS = 180_000;
const QUIET_PERIOD_MS = 400;
const MAX_SETTLE_DURATION_MS = 5_000;

interface PreviewQuery {
  scenario?: ScenarioName;
  count?: number;
  fontScale?: number;
}

/** Waits for the splash screen to hide, and throws the error that it shows if the launch fails. */
export async function waitForLaunch(page: Page): Promise<void> {
  await page
    .locator('#splash[role=status]')
    .waitFor({ state: 'detached', timeout: LAUNCH_TIMEOUT_MS });
  const [errorMessage] = await page.locator('#splash').allTextContents();
  if (errorMessage) throw new Error(`The preview failed to launch: ${errorMessage}`);
}

/** Seeds the scenario and waits for the first screen. The page's context needs a `baseURL`. */
export async function openPreview(page: Page, query: PreviewQuery = {}): Promise<void> {
  const searchParams = new URLSearchParams({ now: START_TIME });
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) searchParams.set(name, String(value));
  }
  await page.goto(`/?${searchParams.toString()}`, { timeout: LAUNCH_TIMEOUT_MS });
  await waitForLaunch(page);
}

/** Waits until the DOM stops changing. A progress indicator never does, hence the upper bound. */
export async function waitForStableDom(page: Page): Promise<void> {
  const deadline = Date.now() + MAX_SETTLE_DURATION_MS;
  let previousHtml = '';
  while (Date.now() < deadline) {
    const html = await page.locator('body').innerHTML();
    if (html === previousHtml) return;
    previousHtml = html;
    await page.waitForTimeout(QUIET_PERIOD_MS);
  }
}

/** The DOM is stable while a thumbnail is resized or decoded, which can outlast the quiet period. */
async function waitForPhotos(page: Page): Promise<void> {
  await page.getByTestId('loading-photo').first().waitFor({ state: 'detached' });
  await page.locator('img').evaluateAll(async (images: HTMLImageElement[]) => {
    // A lazy image outside the viewport would never load.
    for (const image of images) image.loading = 'eager';
    await Promise.allSettled(images.map((image) => image.decode()));
  });
}

export async function openEntry(
  page: Page,
  { scenario, count, steps }: ScreenshotEntry,
  fontScale = 1,
): Promise<void> {
  await openPreview(page, { scenario, count, fontScale });
  await steps?.(page);
  await waitForStableDom(page);
  await waitForPhotos(page);
}
