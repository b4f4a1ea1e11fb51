import type { Inspection } from '../inspection/inspection';
import { MAX_CHECK_COUNT } from '../inspection/limits';
import type { Refusal } from '../inspection/refusal';
import { isQuantityCheck, isStandardCheck, type Check } from './check';
import { countFailingReadings } from './measurement';

export function findCheck({ checks }: Inspection, checkId: string): Check | undefined {
  return checks.find(({ id }) => id === checkId);
}

/** A reading outside its tolerance fails the check, whatever `input.result` is. */
export function upsertCheck(inspection: Inspection, input: Check): Inspection | Refusal {
  const hasFailingReading = input.measurement && countFailingReadings(input.measurement) > 0;
  const check: Check = {
    ...input,
    result: hasFailingReading ? 'fail' : input.result,
    quantities: isQuantityCheck(input.id) ? input.quantities : null,
  };

  const { checks } = inspection;
  if (findCheck(inspection, check.id)) {
    return {
      ...inspection,
      checks: checks.map((saved) => (saved.id === check.id ? check : saved)),
    };
  }
  if (checks.length >= MAX_CHECK_COUNT) return 'checkLimit';
  return { ...inspection, checks: [...checks, check] };
}

/** Never removes a standard check. */
export function removeCheck(inspection: Inspection, checkId: string): Inspection {
  const checks = inspection.checks.filter(({ id }) => id !== checkId || isStandardCheck(id));
  return { ...inspection, checks };
}
