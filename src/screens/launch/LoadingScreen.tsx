import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { useTheme } from '../../theme';
import { LaunchLayout } from './LaunchLayout';

export function LoadingScreen(): ReactElement {
  const { tones } = useTheme();
  return (
    <LaunchLayout>
      <EmptyState
        illustration={<Logo size={72} />}
        title="Lotmark"
        message="Opening your inspections…"
      >
        <ActivityIndicator accessible accessibilityLabel="Loading" color={tones.primary.color} />
      </EmptyState>
    </LaunchLayout>
  );
}
