import type { Inspection } from '../domain/inspection/inspection';
import { MAX_PHOTO_COUNT } from '../domain/inspection/limits';
import type { Photo } from '../domain/photo/photo';
import type { RenditionSize } from '../storage/renditions';

const MAX_STANDARD_RENDITION_COUNT = 100;
const MAX_PRINTED_PHOTO_COUNT = 400;

interface PhotoLimits {
  defectPhotoLimit: number;
  checkPhotoLimit: number;
}

export interface PhotoSelection extends PhotoLimits {
  /** Every photo that the report prints, once each. */
  photos: Photo[];
  renditionSize: RenditionSize;
  /** True if the limits were lowered to stay within `MAX_PRINTED_PHOTO_COUNT`. */
  isReduced: boolean;
}

const USUAL_LIMITS: PhotoLimits = { defectPhotoLimit: 4, checkPhotoLimit: MAX_PHOTO_COUNT };

function getPhotosWithinLimits(inspection: Inspection, limits: PhotoLimits): Photo[] {
  return [
    ...inspection.generalPhotos,
    ...inspection.defects.flatMap(({ photos }) => photos.slice(0, limits.defectPhotoLimit)),
    ...inspection.checks.flatMap(({ photos }) => photos.slice(0, limits.checkPhotoLimit)),
  ];
}

/** Every general photo prints, and so does the first photo of each defect and check. */
export function selectPhotos(inspection: Inspection): PhotoSelection {
  let limits = USUAL_LIMITS;
  let photos = getPhotosWithinLimits(inspection, limits);
  while (photos.length > MAX_PRINTED_PHOTO_COUNT && limits.defectPhotoLimit > 1) {
    const photoLimit = limits.defectPhotoLimit - 1;
    limits = { defectPhotoLimit: photoLimit, checkPhotoLimit: photoLimit };
    photos = getPhotosWithinLimits(inspection, limits);
  }
  const renditionSize = photos.length > MAX_STANDARD_RENDITION_COUNT ? 'compact' : 'standard';
  return { ...limits, photos, renditionSize, isReduced: limits !== USUAL_LIMITS };
}
