/** At 4 bytes a code point, this keeps a name with its prefix and suffix under 255 bytes. */
const MAX_NAME_PART_LENGTH = 50;

/** Returns `text` as a part of a file name that is safe on iOS, Android and Windows. */
export function getSafeFileNamePart(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{M}\p{N}-]+/gu) ?? [];
  return Array.from(words.join(' ')).slice(0, MAX_NAME_PART_LENGTH).join('').trim();
}
