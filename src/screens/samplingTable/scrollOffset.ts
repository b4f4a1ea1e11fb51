/** Centres the cells from `startIndex` to `endIndex`, keeping the start in view if they overflow. */
export function getScrollOffset(
  viewportLength: number,
  cellLength: number,
  startIndex: number,
  endIndex: number,
): number {
  const centeredOffset = ((startIndex + endIndex + 1) * cellLength - viewportLength) / 2;
  const minOffset = (startIndex + 1) * cellLength - viewportLength;
  const maxOffset = startIndex * cellLength;
  return Math.max(0, minOffset, Math.min(centeredOffset, maxOffset));
}
