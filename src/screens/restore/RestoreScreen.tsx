import type { ReactElement, ReactNode } from 'react';

import { JobProgress } from '../../components/backup/JobProgress';
import { BottomBarButton, type BottomBarButtonProps } from '../../components/BottomBarButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { hasChanges, RestoreReview } from './RestoreReview';
import { formatAddedCount } from './restoreTexts';
import { useRestore } from './useRestore';

const HEADER = <ScreenHeader title="Restore" />;

interface StepLayoutProps {
  action?: BottomBarButtonProps;
  children: ReactNode;
}

function StepLayout({ action, children }: StepLayoutProps): ReactElement {
  return (
    <ScrollScreen header={HEADER} actions={action && <BottomBarButton {...action} />}>
      {children}
    </ScrollScreen>
  );
}

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactElement {
  const { step, isPicking, openBackup, cancelCheck, restoreBackup } = useRestore();
  const chooseAction = {
    label: 'Choose a backup file',
    icon: 'folder-open-outline',
    isBusy: isPicking,
    onPress: openBackup,
  } as const;
  const doneAction = {
    label: 'Show inspections',
    onPress: () => navigation.popTo('Home', { screen: 'Inspections' }),
  };

  switch (step.name) {
    case 'choosing':
      return (
        <StepLayout action={chooseAction}>
          <EmptyState
            icon="arrow-undo-outline"
            title="Restore from a backup"
            message="Lotmark checks the file and shows what it will add. It never overwrites or deletes an inspection on this phone."
          />
        </StepLayout>
      );
    case 'checking':
      return (
        <StepLayout>
          <JobProgress
            icon="shield-checkmark-outline"
            title="Checking the backup"
            fraction={step.fraction}
            onCancel={cancelCheck}
          />
        </StepLayout>
      );
    case 'reviewing':
      return hasChanges(step.preview) ? (
        <RestoreReview header={HEADER} preview={step.preview} onRestore={restoreBackup} />
      ) : (
        <StepLayout action={doneAction}>
          <EmptyState
            isAlert
            icon="checkmark"
            tone="accept"
            title="Nothing to restore"
            message="The backup is intact, and this phone already has every inspection in it."
          />
        </StepLayout>
      );
    case 'restoring':
      return (
        <StepLayout>
          <JobProgress icon="arrow-undo-outline" title="Restoring" fraction={step.fraction} />
        </StepLayout>
      );
    case 'failed':
      return (
        <StepLayout action={chooseAction}>
          <EmptyState isAlert icon="alert-circle-outline" tone="critical" {...step.problem} />
        </StepLayout>
      );
    case 'restored':
      return (
        <StepLayout action={doneAction}>
          <EmptyState
            isAlert
            icon="checkmark"
            tone="accept"
            title="Restore complete"
            message={formatAddedCount(step.addedCount)}
          />
        </StepLayout>
      );
  }
}
