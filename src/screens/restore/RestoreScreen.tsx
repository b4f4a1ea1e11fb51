import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { JobProgress } from '../../components/backup/JobProgress';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount } from '../../domain/text/numbers';
import type { RootScreenProps } from '../../navigation/routes';
import { hasChanges, RestoreReview } from './RestoreReview';
import { useRestore } from './useRestore';

const HEADER = <ScreenHeader title="Restore" />;

interface StepLayoutProps {
  action?: ComponentProps<typeof Button>;
  children: ReactNode;
}

function StepLayout({ action, children }: StepLayoutProps): ReactElement {
  return (
    <ScrollScreen header={HEADER} actions={action && <Button style={styles.action} {...action} />}>
      {children}
    </ScrollScreen>
  );
}

function Outcome(props: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(`${props.title}. ${props.message}`);
  return <EmptyState {...props} />;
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
          <Outcome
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
          <Outcome icon="alert-circle-outline" tone="critical" {...step.problem} />
        </StepLayout>
      );
    case 'restored':
      return (
        <StepLayout action={doneAction}>
          <Outcome
            icon="checkmark"
            tone="accept"
            title="Restore complete"
            message={
              step.addedCount === 0
                ? 'No inspection was added.'
                : `${formatCount(step.addedCount, 'inspection was', 'inspections were')} added.`
            }
          />
        </StepLayout>
      );
  }
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
