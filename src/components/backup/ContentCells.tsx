import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentCounts } from '../../domain/backup/backupScope';
import { formatNumber } from '../../domain/text/numbers';
import { radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

export function ContentCells({ counts }: { counts: ContentCounts }): ReactElement {
  const { colors } = useTheme();
  const cells = [
    { noun: 'inspection', count: counts.inspectionCount },
    { noun: 'photo', count: counts.photoCount },
    { noun: 'report', count: counts.reportCount },
  ];
  return (
    <View style={styles.row}>
      {cells.map(({ noun, count }) => {
        const label = count === 1 ? noun : `${noun}s`;
        return (
          <View
            key={noun}
            accessible
            role="group"
            aria-label={`${formatNumber(count)} ${label}`}
            style={[styles.cell, { backgroundColor: colors.fill }]}
          >
            <AppText variant="title" tone={count === 0 ? 'secondary' : 'default'} isTabular>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.input,
  },
});
