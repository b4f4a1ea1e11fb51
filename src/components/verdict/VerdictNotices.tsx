import type { ReactElement } from 'react';

import type { Check } from '../../domain/checks/check';
import {
  formatFailedChecks,
  getCheckSummary,
  HOLD_LABEL,
  isOnHold,
} from '../../domain/checks/checkSummary';
import type { Verdict } from '../../domain/inspection/verdict';
import { Notice } from '../Notice';

interface VerdictNoticesProps {
  verdict: Verdict;
  checks: readonly Check[];
}

export function VerdictNotices({ verdict, checks }: VerdictNoticesProps): ReactElement {
  return (
    <>
      {isOnHold(verdict.outcome, checks) && (
        <Notice
          icon="hand-left-outline"
          title={HOLD_LABEL}
          message={formatFailedChecks(getCheckSummary(checks).failedNames)}
        />
      )}
      {verdict.warnings.map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
    </>
  );
}
