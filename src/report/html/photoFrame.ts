import { getAnnotationStrokes } from '../../domain/photo/annotation';
import type { Photo } from '../../domain/photo/photo';
import type { PhotoDataUris } from '../reportContent';
import { html, type Html } from './html';

/** Equal to the `padding-top` of `.frame`. */
const FRAME_ASPECT_RATIO = 4 / 3;

/** Computes the box here because `object-fit` makes printing several times slower. */
function getContainedBoxStyle({ width, height }: Photo): string {
  const relativeAspectRatio = width / height / FRAME_ASPECT_RATIO;
  const widthPercent = Math.min(1, relativeAspectRatio) * 100;
  const heightPercent = Math.min(1, 1 / relativeAspectRatio) * 100;
  const box = {
    left: (100 - widthPercent) / 2,
    top: (100 - heightPercent) / 2,
    width: widthPercent,
    height: heightPercent,
  };
  return Object.entries(box)
    .map(([property, percent]) => `${property}:${percent.toFixed(2)}%`)
    .join(';');
}

function renderAnnotations(photo: Photo, boxStyle: string): Html | null {
  const strokes = getAnnotationStrokes(photo.annotations, photo);
  if (strokes.length === 0) return null;
  return html`<svg class="strokes" style="${boxStyle}" viewBox="0 0 ${photo.width} ${photo.height}">
    ${strokes.map(
      ({ path, color, width }) =>
        html`<path d="${path}" stroke="${color}" stroke-width="${width}" />`,
    )}
  </svg>`;
}

/** Renders any photo of the report: uncropped, centred in a 4:3 frame, under its mark-up. */
export function renderPhotoFrame(photo: Photo, photoDataUris: PhotoDataUris): Html {
  const dataUri = photoDataUris.get(photo.id);
  if (dataUri === undefined) {
    return html`<div class="frame missing"><p>Photo missing: its file could not be read</p></div>`;
  }
  const boxStyle = getContainedBoxStyle(photo);
  return html`<div class="frame">
    <img style="${boxStyle}" alt="" src="${dataUri}" />${renderAnnotations(photo, boxStyle)}
  </div>`;
}
