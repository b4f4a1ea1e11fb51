import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import type { ExportProgress } from '../../report/pdf/exportMonitor';
import { spacing } from '../../theme';
import type { ProgressStore } from './useReportExport';

/** The share of the bar that photos fill. The print engine reports no progress for the rest. */
const PHOTO_STAGE_FRACTION = 0.8;

function describeProgress(progress: ExportProgress | null): { text: string; fraction: number } {
  if (!progress) return { text: 'Starting', fraction: 0 };
  if (progress.stage === 'pages') {
    return { text: 'Laying out the pages', fraction: PHOTO_STAGE_FRACTION };
  }
  const { preparedCount, photoCount } = progress;
  return {
    text: `Photo ${preparedCount} of ${photoCount}`,
    fraction: (preparedCount / photoCount) * PHOTO_STAGE_FRACTION,
  };
}

interface ExportProgressCardProps {
  progressStore: ProgressStore;
  onCancel: () => void;
}

export function ExportProgressCard({
  progressStore,
  onCancel,
}: ExportProgressCardProps): ReactElement {
  const { text, fraction } = describeProgress(useStore(progressStore));
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText weight="semibold">Creating the PDF</AppText>
          <AppText variant="caption" tone="secondary" isTabular>
            {text}
          </AppText>
        </View>
        <Button label="Cancel" variant="link" onPress={onCancel} />
      </View>
      <ProgressBar label="Creating the PDF" fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  text: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
