import type { Measurement } from './check';
import { addDecimals, compareDecimals, subtractDecimals } from './decimal';

/** Both tolerances are distances from `nominal`, so neither is negative. */
export type ToleranceBand = Pick<Measurement, 'nominal' | 'lowerTolerance' | 'upperTolerance'>;

export type ReadingState = 'below' | 'within' | 'above';

function getToleranceLimits(band: ToleranceBand): { min: string; max: string } {
  return {
    min: subtractDecimals(band.nominal, band.lowerTolerance),
    max: addDecimals(band.nominal, band.upperTolerance),
  };
}

/** A reading exactly on a limit is 'within'. */
export function getReadingState(reading: string, band: ToleranceBand): ReadingState {
  const { min, max } = getToleranceLimits(band);
  if (compareDecimals(reading, min) < 0) return 'below';
  return compareDecimals(reading, max) > 0 ? 'above' : 'within';
}

export function isReadingWithinTolerance(reading: string, band: ToleranceBand): boolean {
  return getReadingState(reading, band) === 'within';
}

export function countFailingReadings(measurement: Omit<Measurement, 'unit'>): number {
  const { readings } = measurement;
  return readings.filter((reading) => !isReadingWithinTolerance(reading, measurement)).length;
}

/** Returns "350 ± 5 ml", or "95 +1 / −0.5 mm" if the tolerances differ. */
export function formatMeasurementSpecification(measurement: Measurement): string {
  const { nominal, lowerTolerance, upperTolerance, unit } = measurement;
  const tolerance =
    compareDecimals(lowerTolerance, upperTolerance) === 0
      ? `± ${upperTolerance}`
      : `+${upperTolerance} / −${lowerTolerance}`;
  return `${nominal} ${tolerance} ${unit}`.trim();
}

/** Returns "345 to 355 ml". */
export function formatToleranceRange(measurement: Omit<Measurement, 'readings'>): string {
  const { min, max } = getToleranceLimits(measurement);
  return `${min} to ${max} ${measurement.unit}`.trim();
}
