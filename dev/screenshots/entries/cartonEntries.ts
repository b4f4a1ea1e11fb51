import type { Page } from '@playwright/test';

import type { ScreenshotEntry } from '../screenshotEntry';
import { fillFields, openSection, pressButton } from '../steps';

async function openCartonAction(page: Page, name: string): Promise<void> {
  await openSection(page, /^Checks/);
  await pressButton(page, 'Change cartons');
  await pressButton(page, name);
}

export const entries: ScreenshotEntry[] = [
  {
    name: 'cartons-unset',
    scenario: 'demo',
    async steps(page) {
      await openCartonAction(page, 'Remove the cartons');
      await pressButton(page, 'Remove');
    },
  },
  {
    name: 'cartons-menu',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Checks/);
      await pressButton(page, 'Change cartons');
    },
  },
  {
    name: 'cartons-count',
    scenario: 'demo',
    async steps(page) {
      await openCartonAction(page, 'Change the carton count');
      await fillFields(page, { 'Cartons in the lot': '160' });
    },
  },
  {
    name: 'cartons-replacement-error',
    scenario: 'demo',
    async steps(page) {
      await openCartonAction(page, 'Replace a carton');
      await fillFields(page, { 'Carton you cannot reach': '89', 'Carton to open instead': '97' });
      await pressButton(page, 'Replace');
    },
  },
  {
    name: 'cartons-replaced',
    scenario: 'demo',
    async steps(page) {
      await openCartonAction(page, 'Replace a carton');
      await fillFields(page, { 'Carton you cannot reach': '89', 'Carton to open instead': '90' });
      await pressButton(page, 'Replace');
    },
  },
  {
    name: 'cartons-plan-changed',
    scenario: 'demo',
    async steps(page) {
      await openSection(page, /^Checks/);
      await pressButton(page, 'Edit header');
      await fillFields(page, { 'Lot size': '1300' });
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'cartons-large',
    scenario: 'large-numbers',
    async steps(page) {
      await openSection(page, /^Checks/, /^Steel washers/);
    },
  },
];
