import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LaunchLayout } from './LaunchLayout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <LaunchLayout>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title="Something went wrong"
        message="Your inspections and photos are safe. If you were filling in a form, you can continue it from the list."
      >
        <Button label="Back to inspections" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </LaunchLayout>
  );
}
