import type { Inspection } from '../inspection/inspection';
import { sortInspections } from '../inspection/inspectionOrder';
import { filterBySupplier } from '../inspection/supplierFilter';
import { getVerdict } from '../inspection/verdict';
import type { InspectionType } from './parameters';

export type SwitchingRule =
  | 'normalToTightened'
  | 'normalToReduced'
  | 'tightenedToNormal'
  | 'stayTightened'
  | 'discontinue'
  | 'reducedRejected'
  | 'reducedInGap';

export interface SeriesLot {
  inspection: Inspection;
  /** 'inGap' is a lot accepted on a reduced plan with a count between Ac and Re. */
  result: 'accepted' | 'inGap' | 'rejected';
}

export interface SwitchingAdvice {
  rule: SwitchingRule;
  /** The type for the next lot. After 'discontinue', inspection resumes on tightened. */
  inspectionType: InspectionType;
  /** The lots that meet the rule, newest first. */
  lots: SeriesLot[];
}

export interface NextLot {
  supplier: string;
  inspectionDate: string;
}

/** The numbers of lots in the switching rules of Z1.4. */
const TIGHTENING_WINDOW_LENGTH = 5;
const TIGHTENING_REJECTION_COUNT = 2;
const NORMAL_STREAK_LENGTH = 5;
const REDUCED_STREAK_LENGTH = 10;
const DISCONTINUING_REJECTION_COUNT = 5;

function getSeriesLot(inspection: Inspection): SeriesLot {
  const { outcome, classResults } = getVerdict(inspection);
  if (outcome === 'reject') return { inspection, result: 'rejected' };
  const isInGap = classResults.some(({ state }) => state === 'inGap');
  return { inspection, result: isInGap ? 'inGap' : 'accepted' };
}

/** Returns the supplier's original inspections up to the date of `nextLot`, newest first. */
function getSeries(inspections: readonly Inspection[], nextLot: NextLot): Inspection[] {
  const series = filterBySupplier(inspections, nextLot.supplier).filter(
    ({ status, earlierInspection, inspectionDate }) =>
      status === 'completed' &&
      earlierInspection === null &&
      inspectionDate <= nextLot.inspectionDate,
  );
  // A restored copy and the record that it was kept beside are one lot.
  const ids = new Set(series.map(({ id }) => id));
  return sortInspections(
    series.filter(({ restoredFrom }) => !restoredFrom || !ids.has(restoredFrom.inspectionId)),
  );
}

function isRejected({ result }: SeriesLot): boolean {
  return result === 'rejected';
}

function hasAcceptedStreak(run: SeriesLot[], lotCount: number): boolean {
  return run.length >= lotCount && !run.slice(0, lotCount).some(isRejected);
}

function getNormalAdvice(run: SeriesLot[]): SwitchingAdvice | null {
  const recentLots = run.slice(0, TIGHTENING_WINDOW_LENGTH);
  if (recentLots.filter(isRejected).length >= TIGHTENING_REJECTION_COUNT) {
    return { rule: 'normalToTightened', inspectionType: 'tightened', lots: recentLots };
  }
  if (hasAcceptedStreak(run, REDUCED_STREAK_LENGTH)) {
    const lots = run.slice(0, REDUCED_STREAK_LENGTH);
    return { rule: 'normalToReduced', inspectionType: 'reduced', lots };
  }
  return null;
}

function getTightenedAdvice(run: SeriesLot[]): SwitchingAdvice {
  const recentLots = run.slice(0, NORMAL_STREAK_LENGTH);
  if (hasAcceptedStreak(run, NORMAL_STREAK_LENGTH)) {
    return { rule: 'tightenedToNormal', inspectionType: 'normal', lots: recentLots };
  }
  const rejectedLots = run.filter(isRejected).slice(0, DISCONTINUING_REJECTION_COUNT);
  if (rejectedLots.length === DISCONTINUING_REJECTION_COUNT) {
    return { rule: 'discontinue', inspectionType: 'tightened', lots: rejectedLots };
  }
  return { rule: 'stayTightened', inspectionType: 'tightened', lots: recentLots };
}

function getReducedAdvice([lastLot]: SeriesLot[]): SwitchingAdvice | null {
  if (!lastLot || lastLot.result === 'accepted') return null;
  const rule = isRejected(lastLot) ? 'reducedRejected' : 'reducedInGap';
  return { rule, inspectionType: 'normal', lots: [lastLot] };
}

const ADVICE_FUNCTIONS: Record<InspectionType, (run: SeriesLot[]) => SwitchingAdvice | null> = {
  normal: getNormalAdvice,
  tightened: getTightenedAdvice,
  reduced: getReducedAdvice,
};

/** Applies the Z1.4 switching rules to the supplier's latest run of lots of one inspection type. */
export function getSwitchingAdvice(
  inspections: readonly Inspection[],
  nextLot: NextLot,
): SwitchingAdvice | null {
  const series = getSeries(inspections, nextLot);
  const currentType = series[0]?.inspectionType;
  if (!currentType) return null;
  const runEndIndex = series.findIndex(({ inspectionType }) => inspectionType !== currentType);
  const run = runEndIndex === -1 ? series : series.slice(0, runEndIndex);
  // Only the rule to discontinue looks at a whole run.
  const lots = currentType === 'tightened' ? run : run.slice(0, REDUCED_STREAK_LENGTH);
  return ADVICE_FUNCTIONS[currentType](lots.map(getSeriesLot));
}
