import type { Photo } from '../../domain/photo/photo';
import { formatCount } from '../../domain/text/numbers';

/** Returns an accessible name such as "Photo 2, 1 mark". */
export function getPhotoLabel({ caption, annotations }: Photo, index: number): string {
  const marks = annotations.length > 0 ? formatCount(annotations.length, 'mark') : '';
  return [`Photo ${index + 1}`, caption, marks].filter((part) => part !== '').join(', ');
}
