import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { UnreadableSettingsNotice } from '../../components/UnreadableSettingsNotice';
import { formatCount } from '../../domain/text/numbers';
import { useAppState } from '../../providers/AppStoreProvider';
import { formatRecoveredCount } from '../recoveredPhotos/recoveredFileText';
import { UnfinishedFormNotice } from './UnfinishedFormNotice';

/** Reports what launch could not load and what it kept after an interruption. */
export function RecoveryNotices(): ReactElement {
  const navigation = useNavigation();
  const unreadableCount = useAppState((state) => state.unreadableInspectionIds.length);
  const unreadableSnapshotCount = useAppState((state) => state.unreadableSnapshotCount);
  const unfinishedEditors = useAppState((state) => state.unfinishedEditors);
  const recoveredFileNames = useAppState((state) => state.recoveredFileNames);
  return (
    <>
      <UnreadableSettingsNotice />
      {unreadableCount > 0 && (
        <Notice
          title={`${formatCount(unreadableCount, 'inspection')} could not be read`}
          message="Nothing has been deleted, and your other inspections work as usual. Restart or update Lotmark to try again."
        />
      )}
      {unreadableSnapshotCount > 0 && (
        <Notice
          title={`${formatCount(unreadableSnapshotCount, 'unfinished form')} could not be read`}
          message="No photo has been deleted. Restart or update Lotmark to try again."
        />
      )}
      {recoveredFileNames.length > 0 && (
        <Notice
          icon="images-outline"
          title={`${formatRecoveredCount(recoveredFileNames)} recovered`}
          message="Found on this phone without an inspection."
          actions={[{ label: 'View', onPress: () => navigation.navigate('RecoveredPhotos') }]}
        />
      )}
      {unfinishedEditors.map((snapshot) => (
        <UnfinishedFormNotice key={snapshot.id} snapshot={snapshot} />
      ))}
    </>
  );
}
