import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { CheckResultBadge } from '../../components/CheckResultBadge';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { ReadOnlyPhotoStrip } from '../../components/photos/PhotoStrip';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { Measurement } from '../../domain/checks/check';
import { findCheck } from '../../domain/checks/checkEdits';
import { formatQuantities } from '../../domain/checks/checkText';
import {
  formatMeasurementSpecification,
  formatToleranceRange,
  getReadingState,
} from '../../domain/checks/measurement';
import { REFUSAL_MESSAGES } from '../../domain/inspection/refusal';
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
    <ScrollScreen header={<ScreenHeader title="Check" subtitle={inspection.title} />}>
      <Card>
        <View style={styles.heading}>
          <AppText role="heading" variant="title" style={styles.name}>
            {check.name}
          </AppText>
          <CheckResultBadge result={check.result} />
        </View>
        {quantities !== '' && <AppText variant="input">{quantities}</AppText>}
        {check.note !== '' && <AppText variant="input">{check.note}</AppText>}
      </Card>
      {check.photos.length > 0 && (
        <Card>
          <ReadOnlyPhotoStrip photos={check.photos} />
        </Card>
      )}
      {check.measurement && <MeasurementSummary measurement={check.measurement} />}
      <Notice tone="neutral" icon="lock-closed-outline" message={REFUSAL_MESSAGES.readOnly} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1 },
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
