import * as v from 'valibot';

import { createIntegerSchema, idSchema, timestampSchema, UUID_PATTERN } from '../schemaFields';
import { annotationSchema } from './annotation';

export const PHOTO_DIRECTORY = 'photos/';

export const photoSourceSchema = v.picklist(['camera', 'gallery']);
export type PhotoSource = v.InferOutput<typeof photoSourceSchema>;

export const photoSchema = v.object({
  id: idSchema,
  /** Relative to the document directory, which moves with each iOS app update. */
  filePath: v.pipe(v.string(), v.regex(new RegExp(`^${PHOTO_DIRECTORY}${UUID_PATTERN}\\.jpg$`))),
  width: createIntegerSchema(1),
  height: createIntegerSchema(1),
  /** For a gallery photo, the time of import. */
  takenAt: timestampSchema,
  source: photoSourceSchema,
  caption: v.string(),
  annotations: v.array(annotationSchema),
});
export type Photo = v.InferOutput<typeof photoSchema>;

export function getPhotoFilePath(photoId: string): string {
  return `${PHOTO_DIRECTORY}${photoId}.jpg`;
}
