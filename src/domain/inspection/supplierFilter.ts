import { normalizeSearchText } from '../text/searchText';
import type { Inspection } from './inspection';

/** Keeps the inspections of `supplier`, however it is spelled. A blank supplier matches none. */
export function filterBySupplier(
  inspections: readonly Inspection[],
  supplier: string,
): Inspection[] {
  const searchText = normalizeSearchText(supplier);
  if (searchText === '') return [];
  // Normalizing is the costly step, and a history has far fewer suppliers than inspections.
  const allSpellings = new Set(inspections.map((inspection) => inspection.supplier));
  const spellings = [...allSpellings].filter((text) => normalizeSearchText(text) === searchText);
  return inspections.filter((inspection) => spellings.includes(inspection.supplier));
}
