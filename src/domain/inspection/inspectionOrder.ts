import type { Inspection } from './inspection';

function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}

/** Orders by inspection date, then creation time, newest first. */
export function sortInspections(inspections: readonly Inspection[]): Inspection[] {
  return [...inspections].sort(
    (first, second) =>
      compareDescending(first.inspectionDate, second.inspectionDate) ||
      compareDescending(first.createdAt, second.createdAt) ||
      compareDescending(first.id, second.id),
  );
}
