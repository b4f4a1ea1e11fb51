import type { Defect } from '../defects/defect';
import { isDefectsPerHundredUnits, type Aql } from '../sampling/parameters';
import {
  getCodeLetter,
  getLetterSampleSize,
  getSamplingPlan,
  type SamplingPlan,
} from '../sampling/samplingPlan';
import { formatNumber } from '../text/numbers';
import type { ClassAql, PlanParameters } from './inspection';
import { SEVERITIES, type Severity } from './severity';

/** A null plan means that the class is not inspected. */
export type ClassPlans = Record<Severity, SamplingPlan | null>;

export type ClassAqls = Pick<PlanParameters, 'aqlCritical' | 'aqlMajor' | 'aqlMinor'>;

export const NO_INSPECTED_CLASS_MESSAGE = 'Inspect at least one class: choose an AQL for it';

export const AQL_FIELD_NAMES = {
  critical: 'aqlCritical',
  major: 'aqlMajor',
  minor: 'aqlMinor',
} as const;

export function hasInspectedClass(aqls: ClassAqls): boolean {
  return SEVERITIES.some((severity) => aqls[AQL_FIELD_NAMES[severity]] !== 'none');
}

/** False only if the defect's class is not inspected. */
export function isDefectCounted(aqls: ClassAqls, { severity }: Pick<Defect, 'severity'>): boolean {
  return severity === null || aqls[AQL_FIELD_NAMES[severity]] !== 'none';
}

export function isTableAql(aql: ClassAql): aql is Aql {
  return aql !== 'zero' && aql !== 'none';
}

export function formatClassAql(aql: ClassAql): string {
  if (aql === 'zero') return '0 allowed';
  return aql === 'none' ? 'Not inspected' : aql;
}

/** True if the class counts defects rather than defective units, so that Ac can exceed n. */
export function isCountingDefects(aql: ClassAql): boolean {
  return isTableAql(aql) && isDefectsPerHundredUnits(aql);
}

/** "0 allowed" is not in the tables: it takes the largest n of the other inspected classes. */
function getZeroDefectPlan(
  { lotSize, level, inspectionType }: PlanParameters,
  otherPlans: (SamplingPlan | null)[],
): SamplingPlan {
  const codeLetter = getCodeLetter(lotSize, level);
  const otherSampleSizes = otherPlans.flatMap((plan) => (plan ? [plan.sampleSize] : []));
  const sampleSize =
    otherSampleSizes.length > 0
      ? Math.max(...otherSampleSizes)
      : Math.min(getLetterSampleSize(codeLetter, inspectionType), lotSize);
  return {
    codeLetter,
    planLetter: codeLetter,
    sampleSize,
    ac: 0,
    re: 1,
    redirected: false,
    fullInspection: sampleSize === lotSize,
  };
}

export function getClassPlans(parameters: PlanParameters): ClassPlans {
  const { lotSize, level, inspectionType, aqlCritical } = parameters;
  const getTablePlan = (aql: Exclude<ClassAql, 'zero'>): SamplingPlan | null =>
    aql === 'none' ? null : getSamplingPlan({ lotSize, level, aql, inspectionType });

  const major = getTablePlan(parameters.aqlMajor);
  const minor = getTablePlan(parameters.aqlMinor);
  const critical =
    aqlCritical === 'zero'
      ? getZeroDefectPlan(parameters, [major, minor])
      : getTablePlan(aqlCritical);
  return { critical, major, minor };
}

/** Returns the number of units to pull: the largest n of the inspected classes. */
export function getTotalSampleSize(plans: ClassPlans): number {
  return Math.max(...SEVERITIES.map((severity) => plans[severity]?.sampleSize ?? 0));
}

/** Returns null unless the class has a smaller n than the number of units pulled. */
export function getSubsampleNote(plans: ClassPlans, severity: Severity): string | null {
  const plan = plans[severity];
  if (!plan || plan.sampleSize === getTotalSampleSize(plans)) return null;
  return `Count ${severity} defects on the first ${formatNumber(plan.sampleSize)}`;
}

/** Returns the sentences that accompany the plan in the editor, the detail screen and the report. */
export function getCountingNotes(parameters: PlanParameters): string[] {
  const plans = getClassPlans(parameters);
  return SEVERITIES.flatMap((severity) => [
    getSubsampleNote(plans, severity),
    isCountingDefects(parameters[AQL_FIELD_NAMES[severity]])
      ? `Count every ${severity} defect, not units: an AQL above 10 is defects per hundred units`
      : null,
  ]).filter((note) => note !== null);
}
