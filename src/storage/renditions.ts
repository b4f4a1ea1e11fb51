import { PHOTO_DIRECTORY } from '../domain/photo/photo';

const RENDITION_DIRECTORY = 'renditions/';

/** 'standard' is prepared when a photo is added, and serves thumbnails and most reports. */
export const RENDITIONS = {
  standard: { maxLongEdge: 900, quality: 0.6 },
  compact: { maxLongEdge: 640, quality: 0.6 },
};
export type RenditionSize = keyof typeof RENDITIONS;

/** Returns a path relative to the cache directory. */
export function getRenditionPath(photoFilePath: string, size: RenditionSize): string {
  return photoFilePath.replace(PHOTO_DIRECTORY, `${RENDITION_DIRECTORY}${size}-`);
}

/** Returns an empty array if `filePath` is not a photo. */
export function getAllRenditionPaths(filePath: string): string[] {
  if (!filePath.startsWith(PHOTO_DIRECTORY)) return [];
  const sizes = Object.keys(RENDITIONS) as RenditionSize[];
  return sizes.map((size) => getRenditionPath(filePath, size));
}
