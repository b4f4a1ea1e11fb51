import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { ProgressBar } from '../ProgressBar';

interface JobProgressProps {
  icon: IconName;
  title: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel?: () => void;
}

/** Cancel is not in the bottom bar, where a double tap on the starting button would press it. */
export function JobProgress({ icon, title, fraction, onCancel }: JobProgressProps): ReactElement {
  return (
    <EmptyState icon={icon} title={title} message="Keep Lotmark open until it finishes." isAlert>
      <ProgressBar label={title} fraction={fraction} />
      <AppText aria-hidden weight="semibold" tone="secondary" isTabular isCentered>
        {Math.round(fraction * 100)}%
      </AppText>
      {onCancel && <Button label="Cancel" variant="link" onPress={onCancel} />}
    </EmptyState>
  );
}
