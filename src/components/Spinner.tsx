import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme';
import { getForegroundColor, type ForegroundTone } from './AppText';

interface SpinnerProps {
  /** The accessible name. Without it, the spinner is decorative. */
  label?: string;
  tone?: ForegroundTone;
}

export function Spinner({ label, tone = 'primary' }: SpinnerProps): ReactElement {
  const color = getForegroundColor(useTheme(), tone);
  const hasLabel = label !== undefined;
  return (
    <ActivityIndicator
      accessible={hasLabel}
      aria-hidden={!hasLabel}
      accessibilityLabel={label}
      color={color}
    />
  );
}
