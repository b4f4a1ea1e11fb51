import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Touchable } from '../../components/Touchable';
import { VerdictBadge } from '../../components/VerdictBadge';
import { isOnHold } from '../../domain/checks/checkSummary';
import type { Inspection } from '../../domain/inspection/inspection';
import { getVerdict, VERDICT_LABELS, type Verdict } from '../../domain/inspection/verdict';
import { formatDate } from '../../domain/text/dates';
import { formatNumber } from '../../domain/text/numbers';
import { useServices } from '../../providers/ServicesProvider';
import { spacing, type Tone } from '../../theme';
import { CountCells } from './CountCells';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Delete' }];

interface InspectionCardProps {
  inspection: Inspection;
  /** A calendar date, YYYY-MM-DD. */
  today: string;
  onOpen: (inspection: Inspection) => void;
  onDelete: (inspection: Inspection) => Promise<void>;
}

function getStatusBadges(
  inspection: Inspection,
  verdict: Verdict,
): { label: string; tone?: Tone }[] {
  const badges: { label: string; tone?: Tone }[] = [];
  if (isOnHold(verdict.outcome, inspection.checks))
    badges.push({ label: 'Hold for buyer', tone: 'warning' });
  badges.push({ label: inspection.status === 'draft' ? 'Draft' : 'Completed' });
  if (inspection.earlierInspection) badges.push({ label: 'Re-inspection' });
  if (inspection.restoredFrom) badges.push({ label: 'Restored copy' });
  return badges;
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
  const badges = getStatusBadges(inspection, verdict);
  const subtitle = [supplier, reference].filter(Boolean).join(' · ');
  const dateText = inspectionDate === today ? 'Today' : formatDate(inspectionDate);
  const nameParts = [
    title,
    subtitle,
    VERDICT_LABELS[verdict.outcome],
    ...badges.map(({ label }) => label),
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
          <PhotoThumbnail photo={generalPhotos[0]} size={56} emptyIcon="cube-outline" />
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText tone="secondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </View>
        <View style={styles.badges}>
          <VerdictBadge outcome={verdict.outcome} />
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          <AppText variant="caption" tone="secondary" style={styles.date}>
            {dateText}
          </AppText>
        </View>
        <CountCells classResults={verdict.classResults} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  card: { padding: 14, gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  date: { marginLeft: 'auto' },
});
