import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';
import * as v from 'valibot';

import { createIntegerSchema } from '../../src/domain/schemaFields';
import { launchChromium } from '../server/chromium';
import { PROJECT_DIRECTORY } from '../server/paths';
import { buildStaticPreview, serveStaticPreview } from '../server/staticPreview';
import { CONTEXT_OPTIONS, DISPLAYS, type DisplayName } from './displays';
import { openEntry, waitForStableDom } from './openPreview';
import { loadScreenshotEntries, type ScreenshotEntry } from './screenshotEntry';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'screenshots');
const THEMES = ['light', 'dark'] as const;
const DISPLAY_NAMES = Object.keys(DISPLAYS) as DisplayName[];
const STEP_TIMEOUT_MS = 30_000;

interface Capture {
  entry: ScreenshotEntry;
  size: DisplayName;
  themes: (typeof THEMES)[number][];
}

interface Options {
  captures: Capture[];
  workerCount: number;
  skipsBuild: boolean;
}

function parseList<Value extends string>(list: string, allowedValues: readonly Value[]): Value[] {
  return v.parse(v.array(v.picklist(allowedValues)), list.split(','));
}

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      name: { type: 'string', default: '' },
      size: { type: 'string', default: DISPLAY_NAMES.join() },
      theme: { type: 'string', default: THEMES.join() },
      workers: { type: 'string', default: String(Math.ceil(availableParallelism() / 2)) },
      'skip-build': { type: 'boolean', default: false },
    },
  });
  const namePattern = new RegExp(values.name);
  const entries = loadScreenshotEntries().filter(({ name }) => namePattern.test(name));
  if (entries.length === 0) throw new Error(`No entry matches --name ${values.name}`);
  const sizes = parseList(values.size, DISPLAY_NAMES);
  const themes = parseList(values.theme, THEMES);
  return {
    captures: entries.flatMap((entry) => sizes.map((size) => ({ entry, size, themes }))),
    workerCount: v.parse(createIntegerSchema(1), Number(values.workers)),
    skipsBuild: values['skip-build'],
  };
}

/** Reports a failure through the exit code and a `.failed.png` file, so that the run continues. */
async function captureEntry(
  browser: Browser,
  baseURL: string,
  { entry, size, themes }: Capture,
): Promise<void> {
  const { viewport, fontScale } = DISPLAYS[size];
  const fileStem = `${entry.name}.${size}`;
  const getFilePath = (suffix: string): string =>
    path.join(OUTPUT_DIRECTORY, `${fileStem}.${suffix}.png`);
  for (const suffix of [...themes, 'failed']) await rm(getFilePath(suffix), { force: true });

  const page = await browser.newPage({
    ...CONTEXT_OPTIONS,
    baseURL,
    viewport,
    colorScheme: themes[0],
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${fileStem}: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`${fileStem}: ${message.text()}`);
  });
  try {
    await openEntry(page, entry, fontScale);
    for (const [index, theme] of themes.entries()) {
      if (index > 0) {
        await page.emulateMedia({ colorScheme: theme });
        await waitForStableDom(page);
      }
      await page.screenshot({ path: getFilePath(theme) });
      console.log(path.relative(PROJECT_DIRECTORY, getFilePath(theme)));
    }
  } catch (error) {
    console.error(`${fileStem} failed: ${String(error)}`);
    process.exitCode = 1;
    await page.screenshot({ path: getFilePath('failed') }).catch(console.error);
  } finally {
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const { captures, workerCount, skipsBuild } = parseOptions();
  if (!skipsBuild) await buildStaticPreview();
  const browser = await launchChromium();
  const server = await serveStaticPreview();
  // The workers share one iterator, so each capture is taken once.
  const remainingCaptures = captures.values();
  async function runWorker(): Promise<void> {
    for (const capture of remainingCaptures) await captureEntry(browser, server.url, capture);
  }
  try {
    await Promise.all(Array.from({ length: workerCount }, runWorker));
  } finally {
    await Promise.all([browser.close(), server.close()]);
  }
}

captureScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
