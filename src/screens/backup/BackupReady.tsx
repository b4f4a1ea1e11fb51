import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { BottomBarButton } from '../../components/BottomBarButton';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { formatByteCount, formatCount } from '../../domain/text/numbers';
import { useActions } from '../../providers/AppStoreProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useToast } from '../../providers/ToastProvider';
import type { BackupFile } from '../../store/actions/backupActions';

const READY_CONTENT = {
  icon: 'share-outline',
  title: 'Backup ready to save',
  message:
    'It protects you only once it is off this phone: in a cloud drive, on a computer or in a chat.',
} as const;

const SHARED_CONTENT = {
  icon: 'help',
  title: 'Was the backup saved?',
  message: 'Lotmark cannot see where the file went. Check that it arrived, then confirm.',
} as const;

interface BackupReadyProps {
  header: ReactNode;
  file: BackupFile;
  /** True once the share sheet has closed, whether or not the file was saved. */
  wasShared: boolean;
  onShare: () => void;
}

export function BackupReady({ header, file, wasShared, onShare }: BackupReadyProps): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const { haptics } = useServices();
  const { showToast } = useToast();

  function confirmSaved(): void {
    if (!navigation.isFocused()) return;
    void actions.confirmBackupSaved(file);
    haptics.playEffect('success');
    showToast({ message: 'Backup marked as saved' });
    navigation.goBack();
  }

  const buttons = wasShared ? (
    <>
      <BottomBarButton label="Share again" variant="outlined" onPress={onShare} />
      <BottomBarButton label="Yes, it is saved" onPress={confirmSaved} />
    </>
  ) : (
    <BottomBarButton label="Save or share" icon="share-outline" onPress={onShare} />
  );

  return (
    <ScrollScreen header={header} actions={buttons}>
      {file.unreadableCount > 0 && (
        <Notice
          title={`${formatCount(file.unreadableCount, 'inspection is', 'inspections are')} left out`}
          message="Lotmark cannot back up what it cannot read. Restart or update it, then back up again."
        />
      )}
      {file.missingFileCount > 0 && (
        <Notice
          title={`${formatCount(file.missingFileCount, 'photo or report is', 'photos or reports are')} left out`}
          message="What is no longer on this phone may be in an older backup, so keep those too."
        />
      )}
      <EmptyState {...(wasShared ? SHARED_CONTENT : READY_CONTENT)} isAlert>
        <Card isFlush>
          <ListRow
            icon="archive-outline"
            title={file.fileName}
            subtitle={`${formatCount(file.inspectionCount, 'inspection')} · ${formatByteCount(file.byteCount)}`}
          />
        </Card>
      </EmptyState>
    </ScrollScreen>
  );
}
