import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useActions } from '../../providers/AppStoreProvider';
import { LaunchLayout } from './LaunchLayout';

export function LoadFailedScreen(): ReactElement {
  const actions = useActions();
  return (
    <LaunchLayout>
      <EmptyState
        icon="file-tray-full-outline"
        tone="warning"
        title="Could not open your inspections"
        message="Lotmark has changed nothing. If Retry does not help, free up some space and restart the phone. Do not uninstall the app: that erases your inspections."
      >
        <Button label="Retry" icon="refresh" onPress={() => void actions.launch()} />
      </EmptyState>
    </LaunchLayout>
  );
}
