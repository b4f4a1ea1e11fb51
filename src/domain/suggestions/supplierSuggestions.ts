import type { Inspection } from '../inspection/inspection';
import { normalizeSearchText } from '../text/searchText';

const MAX_SUGGESTION_COUNT = 8;

/** Maps each supplier's search text to its first spelling, in the order of `inspections`. */
export type SupplierIndex = ReadonlyMap<string, string>;

export function createSupplierIndex(inspections: readonly Inspection[]): SupplierIndex {
  const index = new Map<string, string>();
  for (const supplier of new Set(inspections.map((inspection) => inspection.supplier))) {
    const searchText = normalizeSearchText(supplier);
    if (searchText !== '' && !index.has(searchText)) index.set(searchText, supplier);
  }
  return index;
}

export function getSupplierSuggestions(index: SupplierIndex, typedText: string): string[] {
  const query = normalizeSearchText(typedText);
  return [...index]
    .filter(([searchText, supplier]) => searchText.includes(query) && supplier !== typedText.trim())
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, supplier]) => supplier);
}
