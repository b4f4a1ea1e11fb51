import type { ParseResult } from '../text/parsedField';
import { normalizeDigits } from '../text/wholeNumber';

/** The value is canonical text such as "-12.50". */
export type DecimalResult = ParseResult<string>;

const MAX_INTEGER_DIGIT_COUNT = 9;
const MAX_FRACTION_DIGIT_COUNT = 6;

/** A comma before exactly three digits is a decimal comma to some and a group mark to others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** The decimal separator must differ from the group separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([,.' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function splitDigits(magnitude: string): [integer: string, fraction: string] | null {
  const ungrouped = UNGROUPED_PATTERN.exec(magnitude);
  if (ungrouped) return [ungrouped[1] ?? '', ungrouped[2] ?? ''];
  const grouped = GROUPED_PATTERN.exec(magnitude);
  return grouped ? [(grouped[1] ?? '').replace(/\D/g, ''), grouped[3] ?? ''] : null;
}

function formatDecimal(isNegative: boolean, integer: string, fraction: string): string {
  const magnitude = (integer.replace(/^0+/, '') || '0') + (fraction && `.${fraction}`);
  return isNegative && /[1-9]/.test(magnitude) ? `-${magnitude}` : magnitude;
}

function refuseDecimal(reason: string): DecimalResult {
  return { ok: false, reason };
}

/** Accepts a decimal point or comma, and keeps trailing zeros, which state the precision. */
export function parseDecimal(text: string): DecimalResult {
  const signedText = normalizeDigits(text).trim();
  const magnitude = signedText.replace(/^[+-] */, '');
  if (/[^\d,.' ]/.test(magnitude)) return refuseDecimal('Use digits only, without a unit');
  if (!/\d/.test(magnitude)) return refuseDecimal('Enter a number');
  if (AMBIGUOUS_PATTERN.test(magnitude)) {
    const meanings = `${signedText.replace(',', '')} or ${signedText.replace(',', '.')}`;
    return refuseDecimal(`${signedText} could mean ${meanings}. Type the one you mean`);
  }

  const digits = splitDigits(magnitude);
  if (!digits) return refuseDecimal('Enter one number, such as 12.5');
  const [integer, fraction] = digits;
  if (integer.length > MAX_INTEGER_DIGIT_COUNT) {
    return refuseDecimal(`Use up to ${MAX_INTEGER_DIGIT_COUNT} digits before the decimal point`);
  }
  if (fraction.length > MAX_FRACTION_DIGIT_COUNT) {
    return refuseDecimal(`Use up to ${MAX_FRACTION_DIGIT_COUNT} decimal places`);
  }
  return { ok: true, value: formatDecimal(signedText.startsWith('-'), integer, fraction) };
}

function countFractionDigits(decimal: string): number {
  return decimal.split('.')[1]?.length ?? 0;
}

/** Returns both decimals as integer multiples of 10 to the power of minus `scale`. */
function alignDecimals(left: string, right: string): [left: bigint, right: bigint, scale: number] {
  const scale = Math.max(countFractionDigits(left), countFractionDigits(right));
  const scaleDecimal = (decimal: string): bigint =>
    BigInt(decimal.replace('.', '') + '0'.repeat(scale - countFractionDigits(decimal)));
  return [scaleDecimal(left), scaleDecimal(right), scale];
}

function formatScaledInteger(value: bigint, scale: number): string {
  const digits = String(value < 0 ? -value : value).padStart(scale + 1, '0');
  const pointIndex = digits.length - scale;
  return formatDecimal(value < 0, digits.slice(0, pointIndex), digits.slice(pointIndex));
}

export function addDecimals(left: string, right: string): string {
  const [leftValue, rightValue, scale] = alignDecimals(left, right);
  return formatScaledInteger(leftValue + rightValue, scale);
}

export function subtractDecimals(left: string, right: string): string {
  const [leftValue, rightValue, scale] = alignDecimals(left, right);
  return formatScaledInteger(leftValue - rightValue, scale);
}

/** Returns -1, 0 or 1 as `left` is less than, equal to or greater than `right`. */
export function compareDecimals(left: string, right: string): number {
  const [leftValue, rightValue] = alignDecimals(left, right);
  return Math.sign(Number(leftValue - rightValue));
}
