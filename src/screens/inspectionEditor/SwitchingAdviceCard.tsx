import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { VerdictBadge } from '../../components/VerdictBadge';
import {
  getSwitchingAdvice,
  type SeriesLot,
  type SwitchingAdvice,
} from '../../domain/sampling/switchingAdvice';
import { formatDate } from '../../domain/text/dates';
import { useAppState } from '../../providers/AppStoreProvider';
import { spacing, type Tone } from '../../theme';
import type { InspectionFormApi } from './formTypes';
import { SWITCHING_TEXTS } from './switchingText';

function getTone({ rule }: SwitchingAdvice): Tone {
  if (rule === 'discontinue') return 'critical';
  return rule === 'normalToReduced' || rule === 'tightenedToNormal' ? 'primary' : 'warning';
}

function LotRow({ lot: { inspection, result } }: { lot: SeriesLot }): ReactElement {
  return (
    <View accessible style={styles.lot}>
      <View style={styles.lotText}>
        <AppText variant="label" numberOfLines={2}>
          {inspection.title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {[formatDate(inspection.inspectionDate), inspection.reference]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <VerdictBadge outcome={result === 'rejected' ? 'reject' : 'accept'} />
    </View>
  );
}

export function SwitchingAdviceCard({ form }: { form: InspectionFormApi }): ReactElement | null {
  const [supplier, inspectionDate, inspectionType] = useWatch({
    control: form.control,
    name: ['supplier', 'inspectionDate', 'inspectionType'],
  });
  // A partly loaded history could meet the wrong rule.
  const inspections = useAppState((state) =>
    state.loadStatus === 'complete' ? state.inspections : null,
  );
  const advice = useMemo(
    () => inspections && getSwitchingAdvice(inspections, { supplier, inspectionDate }),
    [inspections, supplier, inspectionDate],
  );
  if (!advice) return null;

  const { title, reason } = SWITCHING_TEXTS[advice.rule];
  const isApplied = inspectionType === advice.inspectionType;
  return (
    <Card>
      <Notice tone={getTone(advice)} icon="swap-vertical" title={title} message={reason} isAlert />
      <View style={styles.lots}>
        {advice.lots.map((lot) => (
          <LotRow key={lot.inspection.id} lot={lot} />
        ))}
      </View>
      <AppText variant="caption" tone="secondary">
        This Z1.4 rule is meant for a series of lots of the same product.
      </AppText>
      {isApplied ? (
        <Notice
          tone="accept"
          icon="checkmark-circle"
          message={`This inspection is set to ${inspectionType}.`}
          isAlert
        />
      ) : (
        <Button
          variant="tinted"
          label={`Use ${advice.inspectionType} inspection`}
          onPress={() => form.setValue('inspectionType', advice.inspectionType)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lots: { gap: spacing.sm },
  lot: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lotText: { flex: 1 },
});
