import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Inspection } from '../domain/inspection/inspection';
import type { VerdictOutcome } from '../domain/inspection/verdict';
import { formatDate } from '../domain/text/dates';
import { spacing, useFontScale } from '../theme';
import { AppText } from './AppText';
import { VerdictBadge } from './VerdictBadge';

/** With large text, the badge moves below a title that would be narrower than this. */
const MIN_TEXT_WIDTH = 140;

interface InspectionRowProps {
  inspection: Inspection;
  /** The field that follows the date. */
  detail: 'supplier' | 'reference';
  outcome: VerdictOutcome;
}

export function InspectionRow({ inspection, detail, outcome }: InspectionRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.text, { flexBasis }]}>
        <AppText weight="semibold" numberOfLines={2}>
          {inspection.title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {[formatDate(inspection.inspectionDate), inspection[detail]].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <VerdictBadge outcome={outcome} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, gap: 2 },
});
