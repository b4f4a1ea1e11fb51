import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { formatByteCount } from '../../domain/text/numbers';
import { useActions } from '../../providers/AppStoreProvider';
import type { StorageUsage } from '../../store/actions/backupActions';
import { spacing } from '../../theme';

const ROWS = [
  { label: 'Photos', field: 'photoByteCount' },
  { label: 'Reports', field: 'reportByteCount' },
  { label: 'Free on this phone', field: 'availableByteCount' },
] as const;

type Measurement = StorageUsage | 'measuring' | 'failed';

function formatMeasurement(measurement: Measurement, field: keyof StorageUsage): string {
  if (measurement === 'measuring') return 'Measuring…';
  const byteCount = measurement === 'failed' ? null : measurement[field];
  return byteCount === null ? 'Unknown' : formatByteCount(byteCount);
}

export function StorageCard(): ReactElement {
  const actions = useActions();
  const [measurement, setMeasurement] = useState<Measurement>('measuring');
  useFocusEffect(
    useCallback(() => {
      actions.getStorageUsage().then(setMeasurement, () => setMeasurement('failed'));
    }, [actions]),
  );

  return (
    <Card>
      <CardHeader title="Storage" caption="Back up old inspections before deleting them." />
      {ROWS.map(({ label, field }) => {
        const text = formatMeasurement(measurement, field);
        return (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${label}: ${text}`}
            style={styles.row}
          >
            <AppText style={styles.label}>{label}</AppText>
            <AppText weight="semibold" isTabular>
              {text}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexGrow: 1 },
});
