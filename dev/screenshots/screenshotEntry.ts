import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ScenarioName } from '../scenarios/scenarioNames';

/** One state of one screen. The screenshots and the accessibility tests both visit it. */
export interface ScreenshotEntry {
  /** Unique, in kebab case. It starts the file name. */
  name: string;
  /** Without one, the app is a fresh install. */
  scenario?: ScenarioName;
  /** The size of a generated scenario. */
  count?: number;
  /** Navigates from the first screen to the state, and waits until it shows. */
  steps?: (page: Page) => Promise<void>;
}

const ENTRY_DIRECTORY = path.join(__dirname, 'entries');

/** Returns the `entries` export of every file in ./entries. */
export function loadScreenshotEntries(): ScreenshotEntry[] {
  const requireModule = createRequire(__filename);
  return readdirSync(ENTRY_DIRECTORY).flatMap((fileName) => {
    const filePath = path.join(ENTRY_DIRECTORY, fileName);
    return (requireModule(filePath) as { entries: ScreenshotEntry[] }).entries;
  });
}
