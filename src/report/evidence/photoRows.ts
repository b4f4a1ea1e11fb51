import { splitIntoChunks } from '../../domain/chunks';
import type { Photo } from '../../domain/photo/photo';
import { formatTimestamp } from '../../domain/text/dates';
import { formatCount } from '../../domain/text/numbers';
import { html, type Html } from '../html/html';
import { renderPhotoFrame } from '../html/photoFrame';
import type { PhotoDataUris } from '../reportContent';

const PHOTOS_PER_ROW = 2;

export interface PhotoGroup {
  photos: readonly Photo[];
  /** The maximum number of `photos` to print. */
  photoLimit: number;
  /** Precedes each photo's number in its caption: "3." gives "3.1". */
  labelPrefix: string;
}

function formatPhotoTime({ source, takenAt }: Photo): string {
  return `${source === 'gallery' ? 'imported ' : ''}${formatTimestamp(takenAt)}`;
}

/** Returns one figure for each printed photo. The last one says how many were left out. */
export function renderFigures(group: PhotoGroup, photoDataUris: PhotoDataUris): Html[] {
  const printedPhotos = group.photos.slice(0, group.photoLimit);
  const omittedCount = group.photos.length - printedPhotos.length;
  const omittedNote =
    omittedCount > 0 && html`<p><b>${formatCount(omittedCount, 'more photo')} not shown</b></p>`;
  return printedPhotos.map(
    (photo, index) =>
      html`<figure>
        ${renderPhotoFrame(photo, photoDataUris)}
        <figcaption>
          ${photo.caption !== '' && html`<p class="caption" dir="auto">${photo.caption}</p>`}
          <p>${group.labelPrefix}${index + 1} · ${formatPhotoTime(photo)}</p>
          ${index === printedPhotos.length - 1 && omittedNote}
        </figcaption>
      </figure>`,
  );
}

export function renderPhotoRows(group: PhotoGroup, photoDataUris: PhotoDataUris): Html[] {
  return splitIntoChunks(renderFigures(group, photoDataUris), PHOTOS_PER_ROW).map(
    (figures) => html`<div class="columns">${figures}</div>`,
  );
}
