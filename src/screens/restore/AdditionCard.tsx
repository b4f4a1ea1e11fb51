import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { VerdictBadge } from '../../components/VerdictBadge';
import type { Inspection } from '../../domain/inspection/inspection';
import { getVerdict } from '../../domain/inspection/verdict';
import { formatDate } from '../../domain/text/dates';
import { spacing } from '../../theme';

export function AdditionCard({ inspection }: { inspection: Inspection }): ReactElement {
  const { title, supplier, inspectionDate } = inspection;
  return (
    <Card accessible style={styles.card}>
      <View style={styles.text}>
        <AppText weight="semibold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {[formatDate(inspectionDate), supplier].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <VerdictBadge outcome={getVerdict(inspection).outcome} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: '55%', gap: 2 },
});
