import { normalizeSearchText } from '../text/searchText';
import type { Inspection } from './inspection';
import { getVerdict, type VerdictOutcome } from './verdict';

export const INSPECTION_FILTERS = ['all', 'draft', 'accept', 'reject'] as const;
export type InspectionFilter = (typeof INSPECTION_FILTERS)[number];

/** An edit replaces the inspection object, so a cached value is never stale. */
function memoizeByInspection<Value>(
  compute: (inspection: Inspection) => Value,
): (inspection: Inspection) => Value {
  const cache = new WeakMap<Inspection, Value>();
  return (inspection) => {
    const cachedValue = cache.get(inspection);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(inspection);
    cache.set(inspection, value);
    return value;
  };
}

const getSearchText = memoizeByInspection(({ title, supplier, reference }) =>
  normalizeSearchText(`${title} ${supplier} ${reference}`),
);

const getOutcome = memoizeByInspection<VerdictOutcome>(
  (inspection) => getVerdict(inspection).outcome,
);

function matchesFilter(inspection: Inspection, filter: Exclude<InspectionFilter, 'all'>): boolean {
  return filter === 'draft' ? inspection.status === 'draft' : getOutcome(inspection) === filter;
}

/** Fills the cache, so that the first keystroke of a search costs no more than the next. */
export function cacheSearchTexts(inspections: readonly Inspection[]): void {
  inspections.forEach(getSearchText);
}

/** Keeps the inspections whose title, supplier and reference hold every word of `query`. */
export function filterInspections(
  inspections: readonly Inspection[],
  query: string,
  filter: InspectionFilter,
): readonly Inspection[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const matches = words.reduce(
    (candidates, word) =>
      candidates.filter((inspection) => getSearchText(inspection).includes(word)),
    inspections,
  );
  return filter === 'all'
    ? matches
    : matches.filter((inspection) => matchesFilter(inspection, filter));
}
