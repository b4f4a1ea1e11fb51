import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { Divider } from '../../../components/Divider';
import { FindingList } from '../../../components/FindingList';
import { ListRow } from '../../../components/ListRow';
import type { EarlierInspection } from '../../../domain/inspection/inspection';
import { formatDate } from '../../../domain/text/dates';
import { useInspection } from '../../../providers/AppStoreProvider';
import { spacing } from '../../../theme';

interface EarlierFindingsCardProps {
  earlierInspection: EarlierInspection;
}

/** Lists what failed in the inspection that a re-inspection follows. */
export function EarlierFindingsCard({ earlierInspection }: EarlierFindingsCardProps): ReactElement {
  const { inspectionId, reportNumber, inspectionDate, outcome, defects, failedCheckNames } =
    earlierInspection;
  const navigation = useNavigation();
  const isOnPhone = useInspection(inspectionId) !== undefined;

  function openEarlierInspection(): void {
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.push('InspectionDetail', { inspectionId }));
  }

  return (
    <Card isFlush>
      <View style={styles.findings}>
        <CardHeader title="Look for these again" />
        <FindingList defects={defects} failedCheckNames={failedCheckNames} />
      </View>
      <Divider />
      <ListRow
        title={`Re-inspection of ${reportNumber}`}
        subtitle={`${outcome === 'reject' ? 'Rejected' : 'Held for buyer'} on ${formatDate(inspectionDate)}`}
        onPress={isOnPhone ? openEarlierInspection : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  findings: { gap: spacing.md, padding: spacing.lg },
});
