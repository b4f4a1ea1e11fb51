import { formatCount, formatNumber } from '../text/numbers';
import type { Check, Measurement } from './check';
import { countFailingReadings, formatMeasurementSpecification } from './measurement';

const NOTE_EXCERPT_LENGTH = 60;

/** Returns "3,200 ordered · 3,200 made", or an empty string if `check` has no quantities. */
export function formatQuantities({ quantities }: Check): string {
  return (['ordered', 'made', 'packed'] as const)
    .flatMap((stage) => {
      const unitCount = quantities?.[stage] ?? null;
      return unitCount === null ? [] : [`${formatNumber(unitCount)} ${stage}`];
    })
    .join(' · ');
}

function formatMeasurementOutcome(measurement: Measurement): string {
  const readingCount = measurement.readings.length;
  const failingCount = countFailingReadings(measurement);
  if (readingCount === 0) return formatMeasurementSpecification(measurement);
  const readings = formatCount(readingCount, 'reading');
  return failingCount > 0 ? `${failingCount} of ${readings} outside tolerance` : readings;
}

/** Returns one line such as "3 cartons crushed · 1 photo", with a long note shortened. */
export function formatCheckFindings(check: Check): string {
  const { note, measurement, photos } = check;
  const noteCharacters = Array.from(note.replace(/\s+/g, ' '));
  const ellipsis = noteCharacters.length > NOTE_EXCERPT_LENGTH ? '…' : '';
  return [
    formatQuantities(check),
    measurement ? formatMeasurementOutcome(measurement) : '',
    noteCharacters.slice(0, NOTE_EXCERPT_LENGTH).join('').trim() + ellipsis,
    photos.length > 0 ? formatCount(photos.length, 'photo') : '',
  ]
    .filter((part) => part !== '')
    .join(' · ');
}
