import * as v from 'valibot';

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const idSchema = v.pipe(v.string(), v.regex(new RegExp(`^${UUID_PATTERN}$`)));

/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A calendar date, YYYY-MM-DD, that does not move with the time zone. */
export const calendarDateSchema = v.pipe(v.string(), v.isoDate());

export function createIntegerSchema(
  minValue: number,
  maxValue: number = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minValue), v.maxValue(maxValue));
}
