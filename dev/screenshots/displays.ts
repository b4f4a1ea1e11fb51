import type { BrowserContextOptions } from '@playwright/test';

interface Display {
  viewport: { width: number; height: number };
  fontScale: number;
}

export const DISPLAYS = {
  small: { viewport: { width: 320, height: 568 }, fontScale: 1 },
  phone: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, fontScale: 1 },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
} satisfies Record<string, Display>;
export type DisplayName = keyof typeof DISPLAYS;

/** A fixed clock and time zone keep dates and times the same in every run. */
export const START_TIME = '2027-01-11T16:24:00+08:00';

export const CONTEXT_OPTIONS = {
  locale: 'en-GB',
  timezoneId: 'Asia/Shanghai',
} satisfies BrowserContextOptions;
