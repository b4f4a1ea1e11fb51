import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import type { Settings } from '../../domain/settings/settings';
import { formatDate } from '../../domain/text/dates';
import { useAppState } from '../../providers/AppStoreProvider';
import { spacing } from '../../theme';
import { CsvRows } from './CsvRows';
import { StorageCard } from './StorageCard';

function formatLastBackup({ lastBackupAt, lastPartialBackupAt }: Settings): string {
  const full = lastBackupAt ? `Last full backup ${formatDate(lastBackupAt)}` : 'No full backup yet';
  const hasLaterPartialBackup = lastPartialBackupAt && lastPartialBackupAt > (lastBackupAt ?? '');
  return hasLaterPartialBackup
    ? `${full}. Some inspections on ${formatDate(lastPartialBackupAt)}`
    : full;
}

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  const lastBackupText = useAppState((state) => formatLastBackup(state.settings));
  return (
    <>
      <Card isFlush>
        <View style={styles.heading}>
          <CardHeader title="Your data" caption="Keep a copy in case this phone is lost." />
        </View>
        <ListRow
          icon="archive-outline"
          title="Back up"
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <Divider />
        <ListRow
          icon="arrow-undo-outline"
          title="Restore from a backup"
          onPress={() => navigation.navigate('Restore')}
        />
        <CsvRows />
      </Card>
      <StorageCard />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.lg, paddingBottom: spacing.xs },
});
