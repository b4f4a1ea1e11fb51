import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { Spinner } from '../../components/Spinner';
import { LaunchLayout } from './LaunchLayout';

export function LoadingScreen(): ReactElement {
  return (
    <LaunchLayout>
      <EmptyState
        illustration={<Logo size={72} />}
        title="Lotmark"
        message="Opening your inspections…"
      >
        <Spinner label="Loading" />
      </EmptyState>
    </LaunchLayout>
  );
}
