import * as v from 'valibot';

export interface Size {
  width: number;
  height: number;
}

const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** A position as fractions of a width and a height, from the top left corner. */
export const relativePointSchema = v.object({ x: fractionSchema, y: fractionSchema });
export type RelativePoint = v.InferOutput<typeof relativePointSchema>;

/** Clamps both coordinates from 0 to 1, and rounds them to multiples of 1 / `stepCount`. */
export function normalizePoint({ x, y }: RelativePoint, stepCount: number): RelativePoint {
  const normalizeCoordinate = (value: number): number =>
    Math.round(Math.min(Math.max(value, 0), 1) * stepCount) / stepCount;
  return { x: normalizeCoordinate(x), y: normalizeCoordinate(y) };
}
