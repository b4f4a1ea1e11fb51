import type { ReactElement } from 'react';

import { CHECK_RESULT_LABELS, type CheckResult } from '../domain/checks/check';
import type { Tone } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import type { IconName } from './Icon';

export const CHECK_RESULT_APPEARANCES: Record<CheckResult, { tone: Tone; icon?: IconName }> = {
  pass: { tone: 'accept', icon: 'checkmark' },
  fail: { tone: 'critical', icon: 'close' },
  notApplicable: { tone: 'neutral' },
};

export function CheckResultBadge({ result }: { result: CheckResult | null }): ReactElement {
  if (result === null) {
    return (
      <AppText variant="caption" tone="secondary">
        Not checked
      </AppText>
    );
  }
  return <Badge label={CHECK_RESULT_LABELS[result]} {...CHECK_RESULT_APPEARANCES[result]} />;
}
