import type { Defect } from '../defects/defect';
import type { SamplingPlan } from '../sampling/samplingPlan';
import { formatCount, formatNumber } from '../text/numbers';
import { AQL_FIELD_NAMES, getClassPlans, isCountingDefects } from './classPlans';
import type { ClassAql, Inspection, PlanParameters } from './inspection';
import { SEVERITIES, type Severity } from './severity';

export type VerdictOutcome = 'accept' | 'reject' | 'pending';

export const VERDICT_LABELS: Record<VerdictOutcome, string> = {
  accept: 'Accept',
  reject: 'Reject',
  pending: 'Pending',
};

export interface ClassResult {
  severity: Severity;
  aql: ClassAql;
  /** Null if the class is not inspected. */
  plan: SamplingPlan | null;
  count: number;
  /** 'inGap' is a count above Ac and below Re, which only reduced plans allow. */
  state: 'withinLimit' | 'inGap' | 'overLimit' | 'notInspected';
  /** True if more defective units are counted than the class's n: usually a typing mistake. */
  exceedsSampleSize: boolean;
}

export interface Verdict {
  outcome: VerdictOutcome;
  /** Has no final full stop, as in "8 major found; the limit is 7". */
  reason: string;
  /** Sentences to show beside the verdict wherever it is explained. */
  warnings: string[];
  /** In the order of `SEVERITIES`. */
  classResults: ClassResult[];
  unclassifiedCount: number;
}

export interface VerdictInput extends PlanParameters, Pick<Inspection, 'status'> {
  defects: readonly Pick<Defect, 'severity' | 'quantity'>[];
}

function getClassState(plan: SamplingPlan | null, count: number): ClassResult['state'] {
  if (!plan) return 'notInspected';
  if (count >= plan.re) return 'overLimit';
  return count > plan.ac ? 'inGap' : 'withinLimit';
}

function getClassResults(inspection: VerdictInput): ClassResult[] {
  const plans = getClassPlans(inspection);
  const counts: Record<Severity, number> = { critical: 0, major: 0, minor: 0 };
  for (const { severity, quantity } of inspection.defects) {
    if (severity) counts[severity] += quantity;
  }
  return SEVERITIES.map((severity) => {
    const aql = inspection[AQL_FIELD_NAMES[severity]];
    const plan = plans[severity];
    const count = counts[severity];
    const exceedsSampleSize = plan !== null && !isCountingDefects(aql) && count > plan.sampleSize;
    return { severity, aql, plan, count, state: getClassState(plan, count), exceedsSampleSize };
  });
}

function getRejectionReasons(classResults: ClassResult[]): string[] {
  return classResults.flatMap(({ severity, plan, count, state }) => {
    if (!plan || state !== 'overLimit') return [];
    const limit = plan.re === 1 ? 'none are allowed' : `the limit is ${plan.re - 1}`;
    return [`${formatNumber(count)} ${severity} found; ${limit}`];
  });
}

function getOutcome(
  status: Inspection['status'],
  classResults: ClassResult[],
  unclassifiedCount: number,
): Pick<Verdict, 'outcome' | 'reason'> {
  const rejectionReasons = getRejectionReasons(classResults);
  if (rejectionReasons.length > 0) {
    return { outcome: 'reject', reason: rejectionReasons.join('. Also ') };
  }
  if (unclassifiedCount > 0) {
    const subject = formatCount(unclassifiedCount, 'defect still needs', 'defects still need');
    return { outcome: 'pending', reason: `${subject} a severity` };
  }
  if (status === 'draft') {
    return { outcome: 'pending', reason: 'Within the limits so far' };
  }
  const isEveryClassInspected = classResults.every(({ plan }) => plan !== null);
  const classes = isEveryClassInspected ? 'All classes' : 'All inspected classes';
  return { outcome: 'accept', reason: `${classes} within their limits` };
}

function getWarnings(outcome: VerdictOutcome, classResults: ClassResult[]): string[] {
  return classResults.flatMap(({ severity, count, state }) => {
    if (severity === 'critical' && state === 'notInspected' && count > 0) {
      const subject = formatCount(count, 'critical defect was', 'critical defects were');
      return [`${subject} found but not counted, because critical is set to Not inspected.`];
    }
    if (state === 'inGap' && outcome === 'accept') {
      return [
        `The ${severity} count is between Ac and Re, so the next lot returns to normal inspection.`,
      ];
    }
    return [];
  });
}

/** The only source of a verdict. A verdict is never stored on the inspection. */
export function getVerdict(inspection: VerdictInput): Verdict {
  const classResults = getClassResults(inspection);
  const unclassifiedCount = inspection.defects.filter(({ severity }) => severity === null).length;
  const { outcome, reason } = getOutcome(inspection.status, classResults, unclassifiedCount);
  const warnings = getWarnings(outcome, classResults);
  return { outcome, reason, warnings, classResults, unclassifiedCount };
}
