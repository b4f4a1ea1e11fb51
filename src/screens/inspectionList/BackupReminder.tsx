import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { countCreatedSince, isBackupReminderDue } from '../../domain/backup/backupReminder';
import { formatCount } from '../../domain/text/numbers';
import { useActions } from '../../providers/AppStoreProvider';
import { useFocusedAppState } from './useFocusedAppState';

export function BackupReminder(): ReactElement | null {
  const navigation = useNavigation();
  const actions = useActions();
  const inspectionCount = useFocusedAppState(({ inspections, settings }) =>
    isBackupReminderDue(inspections, settings)
      ? countCreatedSince(inspections, settings.lastBackupAt)
      : 0,
  );
  if (inspectionCount === 0) return null;
  return (
    <Notice
      tone="primary"
      icon="archive-outline"
      message={`${formatCount(inspectionCount, 'inspection')} are not in a full backup.`}
      actions={[
        { label: 'Back up', onPress: () => navigation.navigate('Backup') },
        { label: 'Not now', onPress: () => void actions.dismissBackupReminder() },
      ]}
    />
  );
}
