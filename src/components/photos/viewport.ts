import type { Size } from '../../domain/geometry';

export interface Point {
  x: number;
  y: number;
}

/** `photo` is the size at which the photo fits `stage`, in whose centre it is drawn. */
export interface Viewport {
  stage: Size;
  photo: Size;
}

/** Scales the photo about its centre, then moves it by `x` and `y` points. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** The distance that a released swipe would cover in this time counts as dragged. */
const SWIPE_PROJECTION_SECONDS = 0.25;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getViewport(photoSize: Size, stage: Size): Viewport {
  const scale = Math.min(stage.width / photoSize.width, stage.height / photoSize.height);
  return { stage, photo: { width: photoSize.width * scale, height: photoSize.height * scale } };
}

/** Moves the photo by `offset`, but never an edge of it further in than the stage's edge. */
export function panZoom({ scale, x, y }: Zoom, offset: Point, { stage, photo }: Viewport): Zoom {
  'worklet';
  const maxX = Math.max(0, (photo.width * scale - stage.width) / 2);
  const maxY = Math.max(0, (photo.height * scale - stage.height) / 2);
  return { scale, x: clamp(x + offset.x, -maxX, maxX), y: clamp(y + offset.y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the spot under the stage point `focus` in position. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Viewport): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const shrinkage = 1 - scale / zoom.scale;
  const offset = {
    x: (focus.x - viewport.stage.width / 2 - zoom.x) * shrinkage,
    y: (focus.y - viewport.stage.height / 2 - zoom.y) * shrinkage,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, offset, viewport);
}

/** Converts a stage point to fractions of the photo, which lie outside 0 to 1 beyond its edges. */
export function getPhotoPoint(point: Point, zoom: Zoom, { stage, photo }: Viewport): Point {
  return {
    x: (point.x - stage.width / 2 - zoom.x) / (photo.width * zoom.scale) + 0.5,
    y: (point.y - stage.height / 2 - zoom.y) / (photo.height * zoom.scale) + 0.5,
  };
}

/** Returns the page on which a swipe from `index` ends. `position` and `velocity` are in pages. */
export function getSwipeTargetIndex(
  { position, velocity }: { position: number; velocity: number },
  index: number,
  pageCount: number,
): number {
  'worklet';
  const nearestIndex = Math.round(position + velocity * SWIPE_PROJECTION_SECONDS);
  return clamp(nearestIndex, Math.max(0, index - 1), Math.min(pageCount - 1, index + 1));
}
