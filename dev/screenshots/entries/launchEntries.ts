import type { ScreenshotEntry } from '../screenshotEntry';

export const entries: ScreenshotEntry[] = [
  { name: 'launch-store-unreadable', scenario: 'store-unreadable' },
];
