import { getClassPlans, getTotalSampleSize } from '../inspection/classPlans';
import type { PlanParameters } from '../inspection/inspection';
import type { Carton, CartonSample } from './cartonSample';

export interface LotSample {
  lotSize: number;
  /** The number of units to pull, which no carton operation changes. */
  sampleSize: number;
}

export function getLotSample(parameters: PlanParameters): LotSample {
  return { lotSize: parameters.lotSize, sampleSize: getTotalSampleSize(getClassPlans(parameters)) };
}

/** Returns a number from 0 to less than 1, as `Math.random` does. */
type RandomSource = () => number;

/** Returns the square root of `cartonCount`, rounded up, or more if the sample would not fit. */
export function getRequiredCartonCount(
  cartonCount: number,
  { lotSize, sampleSize }: LotSample,
): number {
  // Rounded down, so that no carton is asked for more units than an evenly packed one holds.
  const unitsPerCarton = Math.max(1, Math.floor(lotSize / cartonCount));
  const countForSample = Math.ceil(sampleSize / unitsPerCarton);
  return Math.min(cartonCount, Math.max(Math.ceil(Math.sqrt(cartonCount)), countForSample));
}

/** Is above 0 only after a header edit has raised n or lowered the lot size. */
export function getMissingCartonCount(sample: CartonSample, lot: LotSample): number {
  return Math.max(0, getRequiredCartonCount(sample.cartonCount, lot) - sample.cartons.length);
}

/** Floyd's algorithm: a uniform subset of the indexes below `length`, in `count` steps. */
function drawIndexes(length: number, count: number, getRandom: RandomSource): number[] {
  const indexes = new Set<number>();
  for (let maxIndex = length - count; maxIndex < length; maxIndex++) {
    const index = Math.floor(getRandom() * (maxIndex + 1));
    indexes.add(indexes.has(index) ? maxIndex : index);
  }
  return [...indexes];
}

/** Returns up to `count` distinct numbers from 1 to `cartonCount` that are not in `excluded`. */
function drawNumbers(
  cartonCount: number,
  count: number,
  excluded: readonly number[],
  getRandom: RandomSource,
): number[] {
  const sortedExcluded = [...new Set(excluded)].sort((left, right) => left - right);
  const candidateCount = cartonCount - sortedExcluded.length;
  return drawIndexes(candidateCount, Math.min(count, candidateCount), getRandom).map((index) =>
    sortedExcluded.reduce(
      (number, skipped) => (skipped <= number ? number + 1 : number),
      index + 1,
    ),
  );
}

export function sortCartons(cartons: readonly Carton[]): Carton[] {
  return [...cartons].sort((left, right) => left.number - right.number);
}

/** Keeps the stored cartons. One that could not be reached is drawn again only as a last resort. */
export function drawMissingCartons(
  sample: CartonSample,
  lot: LotSample,
  getRandom: RandomSource,
): CartonSample {
  const { cartonCount, cartons } = sample;
  const missingCount = getMissingCartonCount(sample, lot);
  const listed = cartons.map(({ number }) => number);
  const replaced = cartons.flatMap(({ replacedNumber }) => replacedNumber ?? []);

  const preferred = drawNumbers(cartonCount, missingCount, [...listed, ...replaced], getRandom);
  const remainingCount = missingCount - preferred.length;
  const remaining = drawNumbers(cartonCount, remainingCount, [...listed, ...preferred], getRandom);
  const added = [...preferred, ...remaining].map((number) => ({
    number,
    isOpened: false,
    replacedNumber: null,
  }));
  return { cartonCount, cartons: sortCartons([...cartons, ...added]) };
}

export function drawCartons(
  cartonCount: number,
  lot: LotSample,
  getRandom: RandomSource,
): CartonSample {
  return drawMissingCartons({ cartonCount, cartons: [] }, lot, getRandom);
}
