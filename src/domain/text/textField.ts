import * as v from 'valibot';

import { formatNumber } from './numbers';

/** Counts Unicode code points without surrounding spaces, as length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Validates and trims a form's text. With `requiredMessage`, spaces alone count as empty. */
export function createTextFieldSchema(
  maxLength: number,
  requiredMessage?: string,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => requiredMessage === undefined || text !== '', requiredMessage),
    v.check(
      (text) => countCharacters(text) <= maxLength,
      `Shorten this to ${formatNumber(maxLength)} characters or fewer`,
    ),
  );
}
