import { formatNumber } from '../text/numbers';
import type { Aql } from './parameters';
import type { SamplingPlan } from './samplingPlan';

/** Returns "n 80 · Ac 5 · Re 6". */
export function formatPlan({ sampleSize, ac, re }: SamplingPlan): string {
  return `n ${formatNumber(sampleSize)} · Ac ${ac} · Re ${re}`;
}

/** For a redirected plan. */
export function formatArrowNote({ codeLetter, planLetter }: SamplingPlan, aql: Aql): string {
  return `Letter ${codeLetter} has no plan at AQL ${aql}. The table’s arrow leads to letter ${planLetter}.`;
}

/** Returns null unless a count can fall between Ac and Re, as on most reduced plans. */
export function getGapNote({ ac, re }: SamplingPlan): string | null {
  if (re === ac + 1) return null;
  const counts = re === ac + 2 ? `${ac + 1}` : `${ac + 1} or ${re - 1}`;
  return `A count of ${counts} also accepts the lot, but the next lot returns to normal inspection.`;
}
