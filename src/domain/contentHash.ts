import stringifyWithSortedKeys from 'fast-json-stable-stringify';
import { NIL, v5 as createNameBasedUuid } from 'uuid';

/** Hashing runs in JavaScript, and one export asks for the same digest several times. */
let lastResult: { json: string; hash: string } | undefined;

/** Returns a SHA-1-based digest of a JSON value, independent of the order of its keys. */
export function getContentHash(value: unknown): string {
  const json = JSON.stringify(value);
  if (lastResult?.json !== json) {
    lastResult = { json, hash: createNameBasedUuid(stringifyWithSortedKeys(value), NIL) };
  }
  return lastResult.hash;
}
