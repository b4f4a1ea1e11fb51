import {
  AQL_FIELD_NAMES,
  getClassPlans,
  getSubsampleNote,
  isCountingDefects,
} from '../inspection/classPlans';
import type { Inspection, PlanParameters } from '../inspection/inspection';
import { SEVERITY_LABELS, type Severity } from '../inspection/severity';
import { getVerdict } from '../inspection/verdict';
import { formatNumber } from '../text/numbers';
import type { Defect } from './defect';

interface SeverityNote {
  title: string;
  message: string;
  isWarning: boolean;
}

/** Returns how a defect of `severity` is counted, unless it counts on the whole sample. */
export function getSeverityNote(
  parameters: PlanParameters,
  severity: Severity,
): SeverityNote | null {
  const plans = getClassPlans(parameters);
  if (!plans[severity]) {
    return {
      title: 'Not counted',
      message: `${SEVERITY_LABELS[severity]} is set to Not inspected. The defect is listed, but does not change the verdict.`,
      isWarning: severity === 'critical',
    };
  }
  const title = getSubsampleNote(plans, severity);
  if (title === null) return null;
  return { title, message: 'A later find belongs in the notes or remarks.', isWarning: false };
}

export function getQuantityHint(parameters: PlanParameters, severity: Severity | null): string {
  return severity && isCountingDefects(parameters[AQL_FIELD_NAMES[severity]])
    ? 'Count every defect, not units: this AQL is defects per hundred units'
    : 'Count a unit once, under its worst defect';
}

/** Warns if saving `defect` would count more defective units in its class than were inspected. */
export function getQuantityWarning(
  inspection: Inspection,
  defect: Pick<Defect, 'id' | 'severity' | 'quantity'>,
): string | null {
  const defects = [...inspection.defects.filter(({ id }) => id !== defect.id), defect];
  const result = getVerdict({ ...inspection, defects }).classResults.find(
    ({ severity }) => severity === defect.severity,
  );
  if (!result?.plan || !result.exceedsSampleSize) return null;
  const { count, severity, plan } = result;
  return `That makes ${formatNumber(count)} ${severity} in a sample of ${formatNumber(plan.sampleSize)}. You can still save it.`;
}
