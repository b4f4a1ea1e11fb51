import * as v from 'valibot';

import { relativePointSchema, type Size } from '../geometry';

/** An arrow points from `start` to `end`. A circle has its centre at `start` and passes `end`. */
export const annotationSchema = v.object({
  kind: v.picklist(['arrow', 'circle']),
  start: relativePointSchema,
  end: relativePointSchema,
});
export type Annotation = v.InferOutput<typeof annotationSchema>;

export interface AnnotationStroke {
  /** SVG path data in the coordinates of the photo's `size`. */
  path: string;
  color: string;
  width: number;
}

const STROKE_COLOR = '#f5222d';
const OUTLINE_COLOR = '#ffffff';
const STROKE_WIDTH_RATIO = 0.009;
const ARROWHEAD_LENGTH_RATIO = 0.05;
const ARROWHEAD_ANGLE = Math.PI / 6;

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getAnnotationPath({ kind, start, end }: Annotation, { width, height }: Size): string {
  const [startX, startY] = [start.x * width, start.y * height];
  const [endX, endY] = [end.x * width, end.y * height];
  const length = Math.hypot(endX - startX, endY - startY);

  if (kind === 'circle') {
    const arc = `A${formatPoint(length, length)} 0 1 0`;
    const left = formatPoint(startX - length, startY);
    const right = formatPoint(startX + length, startY);
    return `M${left} ${arc} ${right} ${arc} ${left} Z`;
  }

  const direction = Math.atan2(endY - startY, endX - startX);
  const headLength = Math.min(Math.max(width, height) * ARROWHEAD_LENGTH_RATIO, length / 2);
  const formatHeadPoint = (angle: number): string =>
    formatPoint(endX - headLength * Math.cos(angle), endY - headLength * Math.sin(angle));
  const tip = formatPoint(endX, endY);
  return (
    `M${formatPoint(startX, startY)} L${tip} ` +
    `M${formatHeadPoint(direction - ARROWHEAD_ANGLE)} L${tip} ` +
    `L${formatHeadPoint(direction + ARROWHEAD_ANGLE)}`
  );
}

/**
 * Returns the unfilled, round-capped strokes that the viewer and the report both draw, in paint
 * order. The outline keeps a mark visible on a red product and in greyscale.
 */
export function getAnnotationStrokes(
  annotations: readonly Annotation[],
  size: Size,
): AnnotationStroke[] {
  if (annotations.length === 0) return [];
  const path = annotations.map((annotation) => getAnnotationPath(annotation, size)).join(' ');
  const width = Math.max(size.width, size.height) * STROKE_WIDTH_RATIO;
  return [
    { path, color: OUTLINE_COLOR, width: width * 1.7 },
    { path, color: STROKE_COLOR, width },
  ];
}
