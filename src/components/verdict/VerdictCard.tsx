import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getClassPlans,
  getCountingNotes,
  getTotalSampleSize,
} from '../../domain/inspection/classPlans';
import type { Inspection } from '../../domain/inspection/inspection';
import type { Verdict } from '../../domain/inspection/verdict';
import { formatLevel } from '../../domain/sampling/parameters';
import { formatDate, formatTime, getCalendarDate } from '../../domain/text/dates';
import { formatNumber } from '../../domain/text/numbers';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ClassCounter } from './ClassCounter';
import { VerdictBand } from './VerdictBand';

interface VerdictCardProps {
  inspection: Inspection;
  verdict: Verdict;
  /** Shortens a long reason, so that the rows below stay in position when +1 changes it. */
  isHeightFixed?: boolean;
}

function formatCompletion({ completedAt, inspectionDate }: Inspection): string | null {
  if (completedAt === null) return null;
  const isSameDay = getCalendarDate(completedAt) === inspectionDate;
  return `completed ${isSameDay ? formatTime(completedAt) : formatDate(completedAt)}`;
}

export function VerdictCard({
  inspection,
  verdict,
  isHeightFixed = false,
}: VerdictCardProps): ReactElement {
  const { lotSize, level, codeLetter, inspectionType } = inspection;
  const sampleSize = getTotalSampleSize(getClassPlans(inspection));
  return (
    <Card isFlush>
      <VerdictBand
        verdict={verdict}
        suffix={formatCompletion(inspection)}
        isHeightFixed={isHeightFixed}
      />
      <View style={styles.counters}>
        {verdict.classResults.map((result) => (
          <ClassCounter key={result.severity} result={result} />
        ))}
      </View>
      <Divider />
      <View style={styles.plan}>
        <View style={styles.planRow}>
          <AppText weight="semibold">
            {sampleSize === lotSize
              ? `Inspect 100%: all ${formatNumber(lotSize)}`
              : `Pull ${formatNumber(sampleSize)} of ${formatNumber(lotSize)}`}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {`Level ${formatLevel(level)} · letter ${codeLetter} · ${inspectionType}`}
          </AppText>
        </View>
        {getCountingNotes(inspection).map((note) => (
          <AppText key={note} variant="label" tone="warning">
            {note}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  counters: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  plan: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  planRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
