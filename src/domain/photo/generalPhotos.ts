import * as v from 'valibot';

import { MAX_SHORT_TEXT_LENGTH } from '../inspection/limits';
import { createTextFieldSchema } from '../text/textField';
import type { Photo } from './photo';

const captionSchema = createTextFieldSchema(MAX_SHORT_TEXT_LENGTH);

export function getCaptionError(caption: string): string | undefined {
  return v.safeParse(captionSchema, caption).issues?.[0].message;
}

export function setCaption(photos: readonly Photo[], photoId: string, caption: string): Photo[] {
  return photos.map((photo) => (photo.id === photoId ? { ...photo, caption } : photo));
}

/** Moves the photo to the front, and keeps the order of the others. */
export function setCoverPhoto(photos: readonly Photo[], photoId: string): Photo[] {
  return [
    ...photos.filter(({ id }) => id === photoId),
    ...photos.filter(({ id }) => id !== photoId),
  ];
}
