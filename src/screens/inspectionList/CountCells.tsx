import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SEVERITY_LABELS } from '../../domain/inspection/severity';
import type { ClassResult } from '../../domain/inspection/verdict';
import { formatNumber } from '../../domain/text/numbers';
import { radius, spacing, useTheme } from '../../theme';

export function CountCells({ classResults }: { classResults: ClassResult[] }): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.row}>
      {classResults.map(({ severity, count }) => {
        const tone = count > 0 ? severity : 'neutral';
        return (
          <View key={severity} style={[styles.cell, { backgroundColor: tones[tone].tint }]}>
            <AppText weight="bold" tone={tone} isTabular>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" weight="medium" tone={tone}>
              {SEVERITY_LABELS[severity]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexGrow: 1,
    minWidth: '31%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.input,
  },
});
