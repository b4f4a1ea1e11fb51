import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { SeverityBadge } from '../../../components/SeverityBadge';
import type { EarlierInspection } from '../../../domain/inspection/inspection';
import { formatDate } from '../../../domain/text/dates';
import { formatCount } from '../../../domain/text/numbers';
import { useInspection } from '../../../providers/AppStoreProvider';
import { spacing } from '../../../theme';

const COLLAPSED_DEFECT_COUNT = 8;

interface EarlierFindingsCardProps {
  earlierInspection: EarlierInspection;
}

/** Lists what failed in the inspection that a re-inspection follows. */
export function EarlierFindingsCard({ earlierInspection }: EarlierFindingsCardProps): ReactElement {
  const { inspectionId, reportNumber, inspectionDate, outcome, defects, failedCheckNames } =
    earlierInspection;
  const navigation = useNavigation();
  const isOnPhone = useInspection(inspectionId) !== undefined;
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDefects = isExpanded ? defects : defects.slice(0, COLLAPSED_DEFECT_COUNT);

  function openEarlierInspection(): void {
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.push('InspectionDetail', { inspectionId }));
  }

  return (
    <Card isFlush>
      <View style={styles.findings}>
        <AppText role="heading" variant="heading">
          Look for these again
        </AppText>
        {shownDefects.map(({ description, severity, quantity }, index) => (
          <View key={index} style={styles.finding}>
            <AppText style={styles.description}>{`${description} × ${quantity}`}</AppText>
            <SeverityBadge severity={severity} />
          </View>
        ))}
        {shownDefects.length < defects.length && (
          <Button
            label={`Show all ${formatCount(defects.length, 'defect')}`}
            variant="link"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {failedCheckNames.map((name, index) => (
          <View key={index} style={styles.finding}>
            <AppText style={styles.description}>{name}</AppText>
            <Badge label="Failed check" tone="critical" />
          </View>
        ))}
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
  findings: { gap: spacing.sm, padding: spacing.lg },
  finding: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  description: { flexGrow: 1, flexBasis: '55%' },
});
