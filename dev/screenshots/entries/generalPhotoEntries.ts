import type { ScreenshotEntry } from '../screenshotEntry';
import { getButton, getField, openSection, pressButton } from '../steps';

export const entries: ScreenshotEntry[] = [
  {
    name: 'general-photos',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Photos/);
      await getButton(page, /^Photo 3/)
        .locator('img')
        .waitFor({ state: 'attached' });
    },
  },
  {
    name: 'general-photos-empty',
    scenario: 'large-numbers',
    async steps(page) {
      await openSection(page, /^Photos/, /^Steel washers/);
    },
  },
  {
    name: 'general-photos-editor',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Photos/);
      await pressButton(page, 'Take a general photo');
      await getField(page, 'Caption for photo 4').waitFor();
    },
  },
  {
    name: 'general-photos-editor-denied',
    scenario: 'camera-denied',
    async steps(page) {
      await openSection(page, /^Photos/);
      await pressButton(page, 'Take a general photo');
      await getButton(page, 'Open Settings').waitFor();
    },
  },
  {
    name: 'remarks-editor',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Photos/);
      await pressButton(page, 'Edit remarks');
    },
  },
];
