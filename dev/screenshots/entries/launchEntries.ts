import type { ScreenshotEntry } from '../screenshotEntry';

export const entries: ScreenshotEntry[] = [
  { name: 'launch-first' },
  { name: 'launch-demo', scenario: 'demo' },
];
