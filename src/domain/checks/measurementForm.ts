import * as v from 'valibot';

import { MAX_READING_COUNT } from '../inspection/limits';
import { createParsedFieldSchema } from '../text/parsedField';
import { createTextFieldSchema } from '../text/textField';
import { normalizeDigits } from '../text/wholeNumber';
import type { Measurement } from './check';
import { parseDecimal, type DecimalResult } from './decimal';
import { countFailingReadings, type ToleranceBand } from './measurement';

const MAX_UNIT_LENGTH = 12;

/** The measurement as typed, valid or not. */
export const measurementValuesSchema = v.object({
  nominal: v.string(),
  lowerTolerance: v.string(),
  upperTolerance: v.string(),
  unit: v.string(),
  readings: v.array(v.string()),
});
export type MeasurementValues = v.InferOutput<typeof measurementValuesSchema>;

/** A tolerance may repeat its own `sign`. With the other sign it would be read the wrong way. */
function parseTolerance(text: string, sign: '+' | '-'): DecimalResult {
  const normalizedText = normalizeDigits(text).trim();
  if (normalizedText === '') return { ok: false, reason: 'Enter a tolerance, or 0 for none' };
  if (normalizedText.startsWith(sign === '+' ? '-' : '+')) {
    const direction = sign === '+' ? 'above' : 'below';
    return { ok: false, reason: `Enter how far ${direction} nominal is allowed, without a sign` };
  }
  const result = parseDecimal(normalizedText);
  return result.ok ? { ok: true, value: result.value.replace('-', '') } : result;
}

/** A blank reading is null: an unused field, not an error. */
export function parseReading(text: string): DecimalResult | { ok: true; value: null } {
  return text.trim() === '' ? { ok: true, value: null } : parseDecimal(text);
}

const toleranceBandSchema = v.object({
  nominal: createParsedFieldSchema(parseDecimal),
  lowerTolerance: createParsedFieldSchema((text) => parseTolerance(text, '-')),
  upperTolerance: createParsedFieldSchema((text) => parseTolerance(text, '+')),
});

export const measurementFieldsSchema = v.object({
  ...toleranceBandSchema.entries,
  unit: createTextFieldSchema(MAX_UNIT_LENGTH),
  readings: v.pipe(
    v.array(createParsedFieldSchema<string | null>(parseReading)),
    v.transform((readings) => readings.filter((reading) => reading !== null)),
  ),
});

export function createMeasurementValues(measurement: Measurement | null): MeasurementValues {
  const values = measurement ?? {
    nominal: '',
    lowerTolerance: '',
    upperTolerance: '',
    unit: '',
    readings: [],
  };
  return { ...values, readings: appendBlankReading(values.readings) };
}

/** Keeps one blank field after the last reading, until the limit. */
export function appendBlankReading(readings: readonly string[]): string[] {
  const isBlankNeeded = readings.at(-1) !== '' && readings.length < MAX_READING_COUNT;
  return isBlankNeeded ? [...readings, ''] : [...readings];
}

/** Returns null until the nominal value and both tolerances are valid. */
export function getTypedToleranceBand(values: MeasurementValues): ToleranceBand | null {
  const result = v.safeParse(toleranceBandSchema, values);
  return result.success ? result.output : null;
}

/** Ignores the readings that are blank or not yet valid. */
export function countTypedFailingReadings(values: MeasurementValues): number {
  const band = getTypedToleranceBand(values);
  const readings = values.readings
    .map(parseDecimal)
    .flatMap((result) => (result.ok ? [result.value] : []));
  return band ? countFailingReadings({ ...band, readings }) : 0;
}
