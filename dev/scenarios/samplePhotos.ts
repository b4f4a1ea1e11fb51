import { v7 as createId } from 'uuid';

import type { Photo } from '../../src/domain/photo/photo';
import { buildPhoto } from '../../tests/builders/inspectionBuilders';

/** The files in dev/photos, in the order in which the preview's camera returns them. */
export const SAMPLE_PHOTO_NAMES = [
  'rim_chip_2',
  'rim_chip_1',
  'body_crack_1',
  'body_crack_2',
  'glaze_pinholes_1',
  'glaze_pinholes_2',
  'iron_spot',
  'logo_misprint',
  'product',
  'carton_stack',
  'carton_crushed',
  'shipping_mark',
] as const;
export type SamplePhotoName = (typeof SAMPLE_PHOTO_NAMES)[number];

const PORTRAIT_NAMES: SamplePhotoName[] = ['body_crack_1', 'carton_stack'];

/** Wraps around, so that any non-negative `index` names a sample. */
export function getSamplePhotoName(index: number): SamplePhotoName {
  return SAMPLE_PHOTO_NAMES[index % SAMPLE_PHOTO_NAMES.length] as SamplePhotoName;
}

export function getSamplePhotoUrl(name: SamplePhotoName): string {
  return `/photos/${name}.jpg`;
}

/** The id's last digit is the sample's index, so that a record alone determines its files. */
export function buildSamplePhoto(name: SamplePhotoName, overrides: Partial<Photo> = {}): Photo {
  const id = createId().slice(0, -1) + SAMPLE_PHOTO_NAMES.indexOf(name).toString(16);
  const size = PORTRAIT_NAMES.includes(name)
    ? { width: 900, height: 1200 }
    : { width: 1200, height: 900 };
  return buildPhoto({ id, ...size, ...overrides });
}

/** Returns the `name` that `buildSamplePhoto` received. */
export function getSourceSampleName(photo: Photo): SamplePhotoName {
  return getSamplePhotoName(parseInt(photo.id.slice(-1), 16));
}
