import type { Inspection } from '../domain/inspection/inspection';
import { MAX_RECORD_BYTE_COUNT } from '../domain/inspection/limits';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isWithinByteCount(inspection: Inspection, maxByteCount: number): boolean {
  const text = JSON.stringify(inspection);
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount || countBytes(text) <= maxByteCount
  );
}

/** A record that is past the limit can still be shortened, one edit at a time. */
export function isEditWithinSizeLimit(edited: Inspection, saved: Inspection | undefined): boolean {
  return (
    isWithinByteCount(edited, MAX_RECORD_BYTE_COUNT) ||
    (saved !== undefined && isWithinByteCount(edited, countBytes(JSON.stringify(saved))))
  );
}
