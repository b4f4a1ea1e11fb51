import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { CHECK_RESULT_APPEARANCES } from '../../components/CheckResultBadge';
import { ChoiceButtons } from '../../components/ChoiceButtons';
import { Field } from '../../components/Field';
import {
  CHECK_RESULT_LABELS,
  checkResultSchema,
  type CheckResult,
} from '../../domain/checks/check';
import { countTypedFailingReadings } from '../../domain/checks/measurementForm';
import { useToast } from '../../providers/ToastProvider';
import type { CheckFormControl } from './checkFormControl';

const OPTIONS = checkResultSchema.options.map((value) => ({
  value,
  label: CHECK_RESULT_LABELS[value],
  ...CHECK_RESULT_APPEARANCES[value],
}));

export function ResultField({ control }: { control: CheckFormControl }): ReactElement {
  const { showToast } = useToast();
  const { field } = useController({ control, name: 'result' });
  const [hasMeasurement, measurement] = useWatch({
    control,
    name: ['hasMeasurement', 'measurement'],
  });
  // The chosen result stays in the form, and returns if the reading is corrected.
  const hasFailingReading = hasMeasurement && countTypedFailingReadings(measurement) > 0;
  const choiceHint = field.value === null ? 'Not checked yet.' : 'Tap it again to clear it.';

  function selectResult(result: CheckResult): void {
    if (hasFailingReading)
      showToast({ message: 'This check fails while a reading is outside tolerance' });
    else field.onChange(result === field.value ? null : result);
  }

  return (
    <Field label="Result" hint={hasFailingReading ? 'A reading is outside tolerance.' : choiceHint}>
      <ChoiceButtons
        label="Result"
        options={OPTIONS}
        value={hasFailingReading ? 'fail' : field.value}
        onChange={selectResult}
      />
    </Field>
  );
}
