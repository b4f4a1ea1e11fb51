import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { CheckResultBadge } from '../../components/CheckResultBadge';
import { Field } from '../../components/Field';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { ReadOnlyScreen } from '../../components/ReadOnlyScreen';
import type { Measurement } from '../../domain/checks/check';
import { findCheck } from '../../domain/checks/checkEdits';
import { formatQuantities } from '../../domain/checks/checkText';
import {
  formatMeasurementSpecification,
  formatToleranceRange,
  getReadingState,
} from '../../domain/checks/measurement';
import { useInspection } from '../../providers/AppStoreProvider';
import { radius, spacing, useTheme } from '../../theme';
import { ReadingFlag } from './ReadingFlag';

function MeasurementSummary({ measurement }: { measurement: Measurement }): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Card>
      <CardHeader title="Measurement" />
      <Field label="Specification" hint={`Passes from ${formatToleranceRange(measurement)}`}>
        <AppText variant="input">{formatMeasurementSpecification(measurement)}</AppText>
      </Field>
      <Field label="Readings" hint={measurement.readings.length === 0 ? 'None' : undefined}>
        <View style={styles.readings}>
          {measurement.readings.map((reading, index) => {
            const state = getReadingState(reading, measurement);
            const backgroundColor = state === 'within' ? colors.fill : tones.critical.tint;
            return (
              <View key={index} accessible style={[styles.reading, { backgroundColor }]}>
                <AppText weight="semibold" isTabular>
                  {reading}
                </AppText>
                {state !== 'within' && <ReadingFlag state={state} />}
              </View>
            );
          })}
        </View>
      </Field>
    </Card>
  );
}

interface ReadOnlyCheckProps {
  inspectionId: string;
  checkId: string;
}

export function ReadOnlyCheck({ inspectionId, checkId }: ReadOnlyCheckProps): ReactElement | null {
  const inspection = useInspection(inspectionId);
  const check = inspection && findCheck(inspection, checkId);
  if (!check) return null;
  const quantities = formatQuantities(check);
  return (
    <ReadOnlyScreen title="Check" subtitle={inspection.title}>
      <Card>
        <View style={styles.heading}>
          <AppText role="heading" variant="title" style={styles.name}>
            {check.name}
          </AppText>
          <CheckResultBadge result={check.result} />
        </View>
        {quantities !== '' && <AppText variant="input">{quantities}</AppText>}
        {check.note !== '' && (
          <Field label="Notes">
            <AppText variant="input" selectable>
              {check.note}
            </AppText>
          </Field>
        )}
        {check.photos.length > 0 && (
          <Field label="Photos">
            <PhotoGrid photos={check.photos} />
          </Field>
        )}
      </Card>
      {check.measurement && <MeasurementSummary measurement={check.measurement} />}
    </ReadOnlyScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
});
