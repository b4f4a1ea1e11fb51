import stringifyWithSortedKeys from 'fast-json-stable-stringify';
import { NIL, v5 as createNameBasedUuid } from 'uuid';

/** Returns a SHA-1-based digest of a JSON value, independent of the order of its keys. */
export function getContentHash(value: unknown): string {
  return createNameBasedUuid(stringifyWithSortedKeys(value), NIL);
}
