import type { Inspection } from '../inspection/inspection';
import { filterBySupplier } from '../inspection/supplierFilter';
import { normalizeSearchText } from '../text/searchText';
import { guessProductType, PRODUCT_TYPES } from './productTypes';

/** Bounds the work of a keystroke, however long the history is. */
const MAX_HISTORY_LENGTH = 1_000;
const MAX_SUGGESTION_COUNT = 16;

/** Distinct descriptions in order of preference. */
export type DescriptionIndex = readonly { description: string; searchText: string }[];

/** Returns the most used first. Equal counts keep the order of `inspections`. */
function rankDescriptions(inspections: readonly Inspection[]): string[] {
  const useCounts = new Map<string, number>();
  for (const { defects } of inspections) {
    for (const { description } of defects) {
      useCounts.set(description, (useCounts.get(description) ?? 0) + 1);
    }
  }
  // Grouped by count: there are a few distinct counts to sort, but thousands of descriptions.
  const groups = new Map<number, string[]>();
  useCounts.forEach((count, description) => {
    const group = groups.get(count);
    if (group) group.push(description);
    else groups.set(count, [description]);
  });
  return [...groups]
    .sort(([firstCount], [secondCount]) => secondCount - firstCount)
    .flatMap(([, descriptions]) => descriptions)
    .slice(0, MAX_HISTORY_LENGTH);
}

/**
 * Orders the descriptions for `inspection`: its supplier's, its own, the user's others, then the
 * built-in list. Its own do not lead, because a repeat is one tap on the detail screen.
 */
export function createDescriptionIndex(
  inspection: Inspection,
  allInspections: readonly Inspection[],
): DescriptionIndex {
  const otherInspections = allInspections.filter(({ id }) => id !== inspection.id);
  const supplierInspections = filterBySupplier(otherInspections, inspection.supplier);
  const history = new Set(
    [supplierInspections, [inspection], otherInspections].flatMap(rankDescriptions),
  );
  const descriptions = [
    ...[...history].slice(0, MAX_HISTORY_LENGTH),
    ...[guessProductType(inspection), ...PRODUCT_TYPES].flatMap((type) => type.descriptions),
  ];

  const descriptionsBySearchText = new Map<string, string>();
  for (const description of descriptions) {
    const searchText = normalizeSearchText(description);
    if (!descriptionsBySearchText.has(searchText)) {
      descriptionsBySearchText.set(searchText, description);
    }
  }
  return [...descriptionsBySearchText].map(([searchText, description]) => ({
    description,
    searchText,
  }));
}

/**
 * Returns the descriptions that contain every word of `query`. Those in which each starts a word
 * come first; the others are kept because Chinese has no spaces between words.
 */
export function suggestDescriptions(index: DescriptionIndex, query: string): string[] {
  const terms = normalizeSearchText(query).split(' ');
  const matches = index.filter(
    ({ description, searchText }) =>
      description !== query.trim() && terms.every((term) => searchText.includes(term)),
  );
  const wordStartMatches = matches.filter(({ searchText }) =>
    terms.every((term) => ` ${searchText}`.includes(` ${term}`)),
  );
  return [...new Set([...wordStartMatches, ...matches])]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ description }) => description);
}
