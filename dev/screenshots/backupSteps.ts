import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton, pressButton } from './steps';

export async function openBackupScreen(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up/);
}

/** Backs up everything from the list, and stops at the question whether the file was saved. */
export async function downloadBackup(page: Page): Promise<Buffer> {
  await openBackupScreen(page);
  await pressButton(page, 'Create backup');
  await getButton(page, 'Save or share').waitFor();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save or share'),
  ]);
  return readFile(await download.path());
}

/** Picks `bytes` on the Restore screen, under a name and type that a chat app might give them. */
export async function chooseBackupFile(page: Page, bytes: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a backup file'),
  ]);
  await fileChooser.setFiles({
    name: 'DOC-20270111-WA0003.bin',
    mimeType: 'application/octet-stream',
    buffer: bytes,
  });
}
