import { formatCount, formatNumber } from '../text/numbers';
import type { LotSample } from './cartonDraw';
import type { Carton } from './cartonSample';

/**
 * Returns the units to take by carton number: they add up to `sampleSize` and differ by at most 1.
 * Shares follow the order of the numbers as drawn, so a replacement changes no other carton's share.
 */
export function getCartonUnitCounts(
  cartons: readonly Carton[],
  sampleSize: number,
): Map<number, number> {
  const getDrawnNumber = (carton: Carton): number => carton.replacedNumber ?? carton.number;
  const getRunningTotal = (count: number): number =>
    Math.floor((count * sampleSize) / cartons.length);
  return new Map(
    [...cartons]
      .sort((left, right) => getDrawnNumber(left) - getDrawnNumber(right))
      .map(({ number }, index) => [number, getRunningTotal(index + 1) - getRunningTotal(index)]),
  );
}

/** Returns a clause such as "Take 10 or 11 units from each". */
export function formatUnitInstruction(drawnCount: number, lot: LotSample): string {
  const { lotSize, sampleSize } = lot;
  if (sampleSize === lotSize && sampleSize >= drawnCount) return 'Take every unit';
  if (drawnCount === 1) return `Take ${formatCount(sampleSize, 'unit')} from it`;
  if (sampleSize < drawnCount) {
    return `Take 1 unit from each of ${formatNumber(sampleSize)}; check only the packing of the rest`;
  }
  const minCount = Math.floor(sampleSize / drawnCount);
  return sampleSize % drawnCount === 0
    ? `Take ${formatCount(minCount, 'unit')} from each`
    : `Take ${formatNumber(minCount)} or ${formatNumber(minCount + 1)} units from each`;
}

/** Returns "12 of 134 cartons", "all 5 cartons" or "the only carton". */
export function formatCartonSelection(drawnCount: number, cartonCount: number): string {
  if (cartonCount === 1) return 'the only carton';
  const share = drawnCount === cartonCount ? 'all' : `${formatNumber(drawnCount)} of`;
  return `${share} ${formatCount(cartonCount, 'carton')}`;
}
