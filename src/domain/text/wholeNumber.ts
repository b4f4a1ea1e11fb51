import type * as v from 'valibot';

import { formatNumber } from './numbers';
import { createParsedFieldSchema, type ParseResult } from './parsedField';

export interface WholeNumberRange {
  min: number;
  max: number;
}

export type WholeNumberResult = ParseResult<number>;

/** The zeros of full-width, Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const ZERO_CODE_POINTS = [0xff10, 0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

// NFKC normalization is not used, because it would read "10²" as 102.
const ASCII_EQUIVALENTS = new Map<string, string>([
  ...ZERO_CODE_POINTS.flatMap((zeroCodePoint) =>
    Array.from('0123456789', (digit, offset): [string, string] => [
      String.fromCodePoint(zeroCodePoint + offset),
      digit,
    ]),
  ),
  ['，', ','],
  ['٬', ','],
  ['．', '.'],
  ['。', '.'],
  ['٫', '.'],
  ['’', "'"],
  ['‘', "'"],
  ['＇', "'"],
  ['－', '-'],
  ['−', '-'],
  ['＋', '+'],
]);

/**
 * Converts digits, separators, signs and spaces to ASCII, and removes the invisible direction
 * marks that come with text pasted from a chat or a spreadsheet.
 */
export function normalizeDigits(text: string): string {
  const visibleText = text.replace(/\p{Cf}/gu, '').replace(/\s/g, ' ');
  return visibleText.replace(/./g, (character) => ASCII_EQUIVALENTS.get(character) ?? character);
}

const UNGROUPED_PATTERN = /^\d+$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([, '])\d{3}(?:\1\d{3})*$/;
const LAKH_PATTERN = /^[1-9]\d?([, '])(?:\d{2}\1)+\d{3}$/;

/** Returns null if `text` is digits, correctly grouped or not grouped. */
function getFormatError(text: string): string | null {
  if ([UNGROUPED_PATTERN, THOUSANDS_PATTERN, LAKH_PATTERN].some((pattern) => pattern.test(text))) {
    return null;
  }
  if (/^-\s*\d/.test(text)) return 'Leave out the minus sign';
  if (/[^\d,.' ]/.test(text)) return 'Use digits only, without letters or symbols';
  if (text.includes('.')) return 'Enter a whole number, without a decimal point';
  return 'Group digits in threes, or leave out the separator';
}

export function parseWholeNumber(text: string, { min, max }: WholeNumberRange): WholeNumberResult {
  const rangeReason = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}`;
  const normalizedText = normalizeDigits(text).trim();
  if (normalizedText === '') return { ok: false, reason: rangeReason };

  const formatError = getFormatError(normalizedText);
  if (formatError) return { ok: false, reason: formatError };

  const value = Number(normalizedText.replace(/\D/g, ''));
  return value >= min && value <= max ? { ok: true, value } : { ok: false, reason: rangeReason };
}

/** Validates a form's text and converts it to a number. */
export function createWholeNumberFieldSchema(
  range: WholeNumberRange,
): v.GenericSchema<string, number> {
  return createParsedFieldSchema((text) => parseWholeNumber(text, range));
}
