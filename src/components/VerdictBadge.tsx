import type { ReactElement } from 'react';

import { VERDICT_LABELS, type VerdictOutcome } from '../domain/inspection/verdict';
import type { Tone } from '../theme';
import { Badge } from './Badge';
import type { IconName } from './Icon';

export const VERDICT_APPEARANCES: Record<VerdictOutcome, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'primary', icon: 'time-outline' },
  accept: { tone: 'accept', icon: 'checkmark-circle' },
  reject: { tone: 'critical', icon: 'close-circle' },
};

export function VerdictBadge({ outcome }: { outcome: VerdictOutcome }): ReactElement {
  return (
    <Badge
      label={VERDICT_LABELS[outcome]}
      isSolid={outcome !== 'pending'}
      {...VERDICT_APPEARANCES[outcome]}
    />
  );
}
