import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { isDefectsPerHundredUnits } from '../../domain/sampling/parameters';
import { formatArrowNote, formatGapNote } from '../../domain/sampling/planText';
import {
  getLetterSampleSize,
  hasGap,
  type SamplingInputs,
  type SamplingPlan,
} from '../../domain/sampling/samplingPlan';
import { formatNumber } from '../../domain/text/numbers';
import { radius, spacing, useTheme, type Tone } from '../../theme';

interface LimitTileProps {
  label: string;
  count: number;
  suffix: string;
  tone: Tone;
}

function LimitTile({ label, count, suffix, tone }: LimitTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count} ${suffix}`}
      style={[styles.tile, { backgroundColor: tones[tone].tint }]}
    >
      <AppText weight="semibold" tone={tone}>
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant="title" tone={tone} isTabular>
          {count}
        </AppText>
        <AppText weight="medium" tone={tone}>
          {suffix}
        </AppText>
      </View>
    </View>
  );
}

function getFullInspectionMessage(
  { lotSize, inspectionType }: SamplingInputs,
  plan: SamplingPlan,
): string {
  const tableSampleSize = getLetterSampleSize(plan.planLetter, inspectionType);
  const comparison = tableSampleSize === lotSize ? 'which is the whole lot' : 'more than the lot';
  return `The plan asks for ${formatNumber(tableSampleSize)} units, ${comparison}.`;
}

export function PlanCard({
  inputs,
  plan,
}: {
  inputs: SamplingInputs;
  plan: SamplingPlan;
}): ReactElement {
  const sampleSize = formatNumber(plan.sampleSize);
  const lotText = `of ${formatNumber(inputs.lotSize)} units`;
  return (
    <Card>
      <View>
        <View style={styles.header}>
          <AppText variant="label" tone="secondary">
            Sample size (n)
          </AppText>
          <Badge tone="primary" label={`Code letter ${plan.codeLetter}`} />
        </View>
        <View
          accessible
          role="group"
          aria-label={`Sample size (n): ${sampleSize} ${lotText}`}
          style={styles.figure}
        >
          <AppText variant="display" isTabular>
            {sampleSize}
          </AppText>
          <AppText tone="secondary">{lotText}</AppText>
        </View>
      </View>
      <View style={styles.tiles}>
        <LimitTile
          label="Accept (Ac)"
          count={plan.ac}
          suffix={plan.ac === 0 ? 'defects' : 'or fewer'}
          tone="accept"
        />
        <LimitTile label="Reject (Re)" count={plan.re} suffix="or more" tone="critical" />
      </View>
      {plan.fullInspection && (
        <Notice
          icon="layers-outline"
          title="Inspect 100%"
          message={getFullInspectionMessage(inputs, plan)}
        />
      )}
      {plan.redirected && (
        <Notice
          tone="primary"
          icon={plan.planLetter > plan.codeLetter ? 'arrow-down' : 'arrow-up'}
          message={formatArrowNote(plan, inputs.aql)}
        />
      )}
      {hasGap(plan) && <Notice tone="neutral" message={formatGapNote(plan)} />}
      {isDefectsPerHundredUnits(inputs.aql) && (
        <Notice
          tone="neutral"
          message="Count every defect, not units: an AQL above 10 is defects per hundred units."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
});
