import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Touchable } from '../../components/Touchable';
import { VerdictBadge } from '../../components/VerdictBadge';
import { HOLD_LABEL, isOnHold } from '../../domain/checks/checkSummary';
import type { Inspection } from '../../domain/inspection/inspection';
import { getVerdict, VERDICT_LABELS } from '../../domain/inspection/verdict';
import { formatDate } from '../../domain/text/dates';
import { formatNumber } from '../../domain/text/numbers';
import { useServices } from '../../providers/ServicesProvider';
import { spacing } from '../../theme';
import { CountCells } from './CountCells';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Delete' }];

interface InspectionCardProps {
  inspection: Inspection;
  /** A calendar date, YYYY-MM-DD. */
  today: string;
  onOpen: (inspection: Inspection) => void;
  onDelete: (inspection: Inspection) => Promise<void>;
}

function getStatusLabels({ status, earlierInspection, restoredFrom }: Inspection): string[] {
  return [
    status === 'draft' ? 'Draft' : 'Completed',
    ...(earlierInspection ? ['Re-inspection'] : []),
    ...(restoredFrom ? ['Restored copy'] : []),
  ];
}

export const InspectionCard = memo(function InspectionCard({
  inspection,
  today,
  onOpen,
  onDelete,
}: InspectionCardProps): ReactElement {
  const { haptics } = useServices();
  const { title, supplier, reference, inspectionDate, generalPhotos } = inspection;
  const verdict = getVerdict(inspection);
  const isHeld = isOnHold(verdict.outcome, inspection.checks);
  const statusLabels = getStatusLabels(inspection);
  const subtitle = [supplier, reference].filter(Boolean).join(' · ');
  const dateText = inspectionDate === today ? 'Today' : formatDate(inspectionDate);
  const nameParts = [
    title,
    subtitle,
    VERDICT_LABELS[verdict.outcome],
    isHeld && HOLD_LABEL,
    ...statusLabels,
    dateText,
    ...verdict.classResults.map(({ count, severity }) => `${formatNumber(count)} ${severity}`),
  ];

  function requestDeletion(): void {
    haptics.playEffect('selection');
    void onDelete(inspection);
  }

  return (
    <Touchable
      aria-label={nameParts.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={requestDeletion}
      onPress={() => onOpen(inspection)}
      onLongPress={requestDeletion}
      // A touch that starts a scroll must not flash the pressed state.
      unstable_pressDelay={60}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <PhotoThumbnail photo={generalPhotos[0]} size={54} emptyIcon="cube-outline" />
          <View style={styles.titles}>
            <AppText variant="input" weight="semibold" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText tone="secondary" numberOfLines={2} style={styles.subtitle}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </View>
        <View style={styles.statusRow}>
          <View style={styles.badges}>
            <VerdictBadge outcome={verdict.outcome} />
            {statusLabels.map((label) => (
              <Badge key={label} label={label} />
            ))}
          </View>
          <AppText variant="caption" tone="secondary" style={styles.date}>
            {dateText}
          </AppText>
        </View>
        {isHeld && <Notice icon="hand-left-outline" title={HOLD_LABEL} style={styles.hold} />}
        <CountCells classResults={verdict.classResults} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  card: { padding: 14, gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  subtitle: { fontSize: 14 },
  titles: { flex: 1, gap: 2 },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 6 },
  badges: { flexGrow: 1, flexBasis: '65%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  hold: { paddingVertical: 6 },
  date: { paddingVertical: 3 },
});
