import type { VerdictOutcome } from '../inspection/verdict';
import type { Check, CheckResult } from './check';

export const HOLD_LABEL = 'Hold for buyer';

export interface CheckSummary {
  failedNames: string[];
  passedCount: number;
  notApplicableCount: number;
  uncheckedCount: number;
}

export function getCheckSummary(checks: readonly Check[]): CheckSummary {
  const filterChecks = (result: CheckResult | null): Check[] =>
    checks.filter((check) => check.result === result);
  return {
    failedNames: filterChecks('fail').map(({ name }) => name),
    passedCount: filterChecks('pass').length,
    notApplicableCount: filterChecks('notApplicable').length,
    uncheckedCount: filterChecks(null).length,
  };
}

/** A failed check never changes the AQL verdict; beside Accept it adds `HOLD_LABEL`. */
export function isOnHold(outcome: VerdictOutcome, checks: readonly Check[]): boolean {
  return outcome === 'accept' && checks.some(({ result }) => result === 'fail');
}

/** Returns a sentence such as "Packing failed." for a non-empty `failedNames`. */
export function formatFailedChecks(failedNames: readonly string[]): string {
  return failedNames.length === 1
    ? `${failedNames[0]} failed.`
    : `${failedNames.length} checks failed: ${failedNames.join('; ')}.`;
}
