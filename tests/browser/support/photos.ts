import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { SamplePhotoName } from '../../../dev/scenarios/samplePhotos';
import { pressButton } from '../../../dev/screenshots/steps';
import { PROJECT_DIRECTORY } from '../../../dev/server/paths';

export async function pickGalleryPhotos(page: Page, names: SamplePhotoName[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Gallery'),
  ]);
  await fileChooser.setFiles(
    names.map((name) => path.join(PROJECT_DIRECTORY, 'dev', 'photos', `${name}.jpg`)),
  );
}

/** Asserts that the thumbnail decoded its file, to `width` pixels. */
export async function expectImageWidth(thumbnail: Locator, width: number) {
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', width);
}
