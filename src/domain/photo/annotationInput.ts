import { normalizePoint, type RelativePoint, type Size } from '../geometry';
import type { Annotation } from './annotation';

/** Finer than one pixel of a 2,000 px photo. */
const COORDINATE_STEP_COUNT = 10_000;

/** As fractions of the photo's short edge. */
const TAP_SPANS: Record<Annotation['kind'], number> = { arrow: 0.18, circle: 0.08 };

/** Clamps both points to the photo. Returns null if the drag leaves no mark on it. */
export function createDraggedAnnotation(
  kind: Annotation['kind'],
  dragStart: RelativePoint,
  dragEnd: RelativePoint,
): Annotation | null {
  const start = normalizePoint(dragStart, COORDINATE_STEP_COUNT);
  const end = normalizePoint(dragEnd, COORDINATE_STEP_COUNT);
  const isOutside = (['x', 'y'] as const).some(
    (axis) => start[axis] === end[axis] && (start[axis] === 0 || start[axis] === 1),
  );
  const isEmpty = start.x === end.x && start.y === end.y;
  return isOutside || isEmpty ? null : { kind, start, end };
}

/** Returns a circle around `point`, or an arrow to it. Returns null outside the photo. */
export function createTappedAnnotation(
  kind: Annotation['kind'],
  point: RelativePoint,
  { width, height }: Size,
): Annotation | null {
  if (Math.min(point.x, point.y) < 0 || Math.max(point.x, point.y) > 1) return null;
  const span = TAP_SPANS[kind] * Math.min(width, height);
  // Towards the centre, where the photo has room for it.
  const innerPoint = {
    x: point.x + (point.x < 0.5 ? span : -span) / width,
    y: point.y + (point.y < 0.5 ? span : -span) / height,
  };
  return kind === 'arrow'
    ? createDraggedAnnotation(kind, innerPoint, point)
    : createDraggedAnnotation(kind, point, innerPoint);
}
