import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, DISPLAYS } from './dev/screenshots/displays';
import { findChromiumPath } from './dev/server/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  globalSetup: './tests/browser/support/startStaticPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...CONTEXT_OPTIONS,
    // Set by globalSetup before the workers load this file.
    baseURL: process.env.STATIC_PREVIEW_URL,
    viewport: DISPLAYS.phone.viewport,
    launchOptions: { executablePath: findChromiumPath() },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
