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

/** For a plan with a gap, which holds one or two counts. */
export function formatGapNote({ ac, re }: SamplingPlan): string {
  const counts = re === ac + 2 ? `${ac + 1}` : `${ac + 1} or ${re - 1}`;
  return `A count of ${counts} also accepts the lot, but the next lot returns to normal inspection.`;
}
