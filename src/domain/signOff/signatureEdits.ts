import { normalizePoint, type RelativePoint } from '../geometry';
import { SIGNATURE_SIZE, type Signature } from './signOff';

/** About 45 kB of JSON, and ten times a long signature. */
const MAX_POINT_COUNT = 2000;

/** In `SIGNATURE_SIZE` coordinates: about the width of the stroke. */
const MIN_POINT_DISTANCE = 4;

/** Finer than one `SIGNATURE_SIZE` unit. */
const COORDINATE_STEP_COUNT = 1000;

function getDistance(start: RelativePoint, end: RelativePoint): number {
  const { width, height } = SIGNATURE_SIZE;
  return Math.hypot((end.x - start.x) * width, (end.y - start.y) * height);
}

export function isSignatureFull(signature: Signature): boolean {
  return signature.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINT_COUNT;
}

/** `point` may lie outside the pad, and is clamped to it. */
export function startStroke(signature: Signature, point: RelativePoint): Signature {
  return isSignatureFull(signature)
    ? signature
    : [...signature, [normalizePoint(point, COORDINATE_STEP_COUNT)]];
}

/** Returns `signature` itself if `point` is too close to the last point to show. */
export function extendStroke(signature: Signature, point: RelativePoint): Signature {
  const stroke = signature.at(-1) ?? [];
  const lastPoint = stroke.at(-1);
  const nextPoint = normalizePoint(point, COORDINATE_STEP_COUNT);
  if (!lastPoint || getDistance(lastPoint, nextPoint) < MIN_POINT_DISTANCE) return signature;
  return isSignatureFull(signature)
    ? signature
    : [...signature.slice(0, -1), [...stroke, nextPoint]];
}
