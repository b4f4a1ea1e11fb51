import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';
import * as v from 'valibot';

import { launchChromium } from '../server/chromium';
import { PROJECT_DIRECTORY } from '../server/paths';
import { buildStaticPreview, serveStaticPreview } from '../server/staticPreview';
import { CONTEXT_OPTIONS, DISPLAYS, type DisplayName } from './displays';
import { openEntry } from './openPreview';
import { loadScreenshotEntries, type ScreenshotEntry } from './screenshotEntry';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'screenshots');
const THEMES = ['light', 'dark'] as const;
const DISPLAY_NAMES = Object.keys(DISPLAYS) as DisplayName[];
const STEP_TIMEOUT_MS = 20_000;

interface Capture {
  entry: ScreenshotEntry;
  size: DisplayName;
  theme: (typeof THEMES)[number];
}

function parseList<Value extends string>(list: string, allowedValues: readonly Value[]): Value[] {
  return v.parse(v.array(v.picklist(allowedValues)), list.split(','));
}

function parseOptions(): { captures: Capture[]; skipsBuild: boolean } {
  const { values } = parseArgs({
    options: {
      name: { type: 'string', default: '' },
      size: { type: 'string', default: DISPLAY_NAMES.join() },
      theme: { type: 'string', default: THEMES.join() },
      'skip-build': { type: 'boolean', default: false },
    },
  });
  const namePattern = new RegExp(values.name);
  const entries = loadScreenshotEntries().filter(({ name }) => namePattern.test(name));
  if (entries.length === 0) throw new Error(`No entry matches --name ${values.name}`);
  const captures = entries.flatMap((entry) =>
    parseList(values.size, DISPLAY_NAMES).flatMap((size) =>
      parseList(values.theme, THEMES).map((theme) => ({ entry, size, theme })),
    ),
  );
  return { captures, skipsBuild: values['skip-build'] };
}

/** Reports a failure through the exit code and a `.failed.png` file, so that the run continues. */
async function captureScreenshot(
  browser: Browser,
  baseURL: string,
  { entry, size, theme }: Capture,
): Promise<void> {
  const { viewport, fontScale } = DISPLAYS[size];
  const fileStem = `${entry.name}.${size}.${theme}`;
  const successPath = path.join(OUTPUT_DIRECTORY, `${fileStem}.png`);
  const failurePath = path.join(OUTPUT_DIRECTORY, `${fileStem}.failed.png`);
  await Promise.all([rm(successPath, { force: true }), rm(failurePath, { force: true })]);

  const page = await browser.newPage({
    ...CONTEXT_OPTIONS,
    baseURL,
    viewport,
    colorScheme: theme,
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${fileStem}: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`${fileStem}: ${message.text()}`);
  });
  try {
    await openEntry(page, entry, fontScale);
    await page.screenshot({ path: successPath });
    console.log(path.relative(PROJECT_DIRECTORY, successPath));
  } catch (error) {
    console.error(`${fileStem} failed: ${String(error)}`);
    process.exitCode = 1;
    await page.screenshot({ path: failurePath }).catch(console.error);
  } finally {
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const { captures, skipsBuild } = parseOptions();
  if (!skipsBuild) await buildStaticPreview();
  const browser = await launchChromium();
  const server = await serveStaticPreview();
  try {
    for (const capture of captures) await captureScreenshot(browser, server.url, capture);
  } finally {
    await Promise.all([browser.close(), server.close()]);
  }
}

captureScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
