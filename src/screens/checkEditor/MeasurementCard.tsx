import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { FormTextField } from '../../components/FormTextField';
import { getNextKeyProps } from '../../components/nextKeyProps';
import { Notice } from '../../components/Notice';
import { formatToleranceRange } from '../../domain/checks/measurement';
import {
  countTypedFailingReadings,
  getTypedToleranceBand,
} from '../../domain/checks/measurementForm';
import { formatCount } from '../../domain/text/numbers';
import { DECIMAL_KEYBOARD_TYPE, type CheckFieldGroupProps } from './checkFormControl';
import { FieldRow } from './FieldRow';
import { ReadingFields } from './ReadingFields';

export function MeasurementCard({ control, setFocus }: CheckFieldGroupProps): ReactElement {
  const { field: hasMeasurement } = useController({ control, name: 'hasMeasurement' });
  const measurement = useWatch({ control, name: 'measurement' });
  if (!hasMeasurement.value) {
    return (
      <Button
        label="Add measurement"
        icon="resize-outline"
        variant="outlined"
        onPress={() => hasMeasurement.onChange(true)}
      />
    );
  }

  const band = getTypedToleranceBand(measurement);
  const failingCount = countTypedFailingReadings(measurement);
  const decimalProps = { control, keyboardType: DECIMAL_KEYBOARD_TYPE, autoCorrect: false };
  const removeAction = {
    label: 'Remove',
    accessibilityLabel: 'Remove measurement',
    onPress: () => hasMeasurement.onChange(false),
  };
  return (
    <Card>
      <CardHeader title="Measurement" action={removeAction} />
      <FieldRow>
        <FormTextField
          {...decimalProps}
          name="measurement.nominal"
          label="Nominal value"
          {...getNextKeyProps(() => setFocus('measurement.unit'))}
        />
        <FormTextField
          control={control}
          name="measurement.unit"
          label="Unit"
          placeholder="mm, g, ml"
          autoCapitalize="none"
          autoCorrect={false}
          {...getNextKeyProps(() => setFocus('measurement.lowerTolerance'))}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          {...decimalProps}
          name="measurement.lowerTolerance"
          label="Tolerance below"
          {...getNextKeyProps(() => setFocus('measurement.upperTolerance'))}
        />
        <FormTextField
          {...decimalProps}
          name="measurement.upperTolerance"
          label="Tolerance above"
          {...getNextKeyProps(() => setFocus('measurement.readings'))}
        />
      </FieldRow>
      <Notice
        tone={band ? 'primary' : 'neutral'}
        icon="resize-outline"
        message={
          band
            ? `Passes from ${formatToleranceRange({ ...band, unit: measurement.unit })}`
            : 'Fill these in to see the limits'
        }
      />
      <ReadingFields control={control} band={band} />
      {failingCount > 0 && (
        <Notice
          tone="critical"
          message={`${formatCount(failingCount, 'reading is', 'readings are')} outside tolerance, so this check fails.`}
        />
      )}
    </Card>
  );
}
