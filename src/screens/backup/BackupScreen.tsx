import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';

import { JobProgress } from '../../components/backup/JobProgress';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { BackupScope } from '../../domain/backup/backupScope';
import { getCalendarDate } from '../../domain/text/dates';
import type { RootScreenProps } from '../../navigation/routes';
import { useInspection } from '../../providers/AppStoreProvider';
import { useServices } from '../../providers/ServicesProvider';
import { BackupOptions } from './BackupOptions';
import { BackupReady } from './BackupReady';
import { ScopeCard, type ScopeValues } from './ScopeCard';
import { useBackup } from './useBackup';

function getInitialScopeValues(now: Date): ScopeValues {
  const firstDate = getCalendarDate(dayjs(now).subtract(3, 'month').toDate());
  return { kind: 'everything', firstDate, lastDate: getCalendarDate(now) };
}

export function BackupScreen({ route }: RootScreenProps<'Backup'>): ReactElement {
  const inspectionId = route.params?.inspectionId;
  const inspection = useInspection(inspectionId ?? '');
  const { clock } = useServices();
  const { step, startBackup, cancelBackup, shareBackup } = useBackup();
  const [scopeValues, setScopeValues] = useState(() => getInitialScopeValues(clock.getNow()));
  const scope: BackupScope = inspectionId ? { kind: 'inspection', inspectionId } : scopeValues;
  const header = <ScreenHeader title="Backup" subtitle={inspection?.title} />;

  switch (step.name) {
    case 'choosing':
      return (
        <BackupOptions
          header={header}
          scope={scope}
          failure={step.failure}
          onStart={() => startBackup(scope)}
        >
          {!inspectionId && <ScopeCard values={scopeValues} onChange={setScopeValues} />}
        </BackupOptions>
      );
    case 'writing':
      return (
        <ScrollScreen header={header}>
          <JobProgress
            icon="archive-outline"
            title="Creating the backup"
            fraction={step.fraction}
            onCancel={cancelBackup}
          />
        </ScrollScreen>
      );
    case 'ready':
      return (
        <BackupReady
          header={header}
          file={step.file}
          wasShared={step.wasShared}
          onShare={() => shareBackup(step.file)}
        />
      );
  }
}
