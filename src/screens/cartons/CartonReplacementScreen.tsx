import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { getNextKeyProps } from '../../components/nextKeyProps';
import { createCartonReplacementSchema } from '../../domain/cartons/cartonForms';
import type { CartonSample } from '../../domain/cartons/cartonSample';
import { useFormExit } from '../../hooks/useFormExit';
import type { RootScreenProps } from '../../navigation/routes';
import { useActions, useInspection } from '../../providers/AppStoreProvider';

interface CartonReplacementFormProps {
  inspectionId: string;
  sample: CartonSample;
  cartonNumber?: number;
}

function CartonReplacementForm({
  inspectionId,
  sample,
  cartonNumber,
}: CartonReplacementFormProps): ReactElement {
  const { replaceCarton } = useActions();
  const { goBack, handleSaveResult } = useFormExit();
  // Fixed at opening: against the changed sample, a second tap on Save would show errors.
  const [schema] = useState(() => createCartonReplacementSchema(sample));
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { oldNumber: String(cartonNumber ?? ''), newNumber: '' },
    resolver: standardSchemaResolver(schema),
  });

  return (
    <FormScreen
      title="Replace a carton"
      saveLabel="Replace"
      onCancel={goBack}
      onSave={handleSubmit(async ({ oldNumber, newNumber }) =>
        handleSaveResult(await replaceCarton(inspectionId, oldNumber, newNumber)),
      )}
    >
      <Card>
        <FormTextField
          control={control}
          name="oldNumber"
          label="Carton you cannot reach"
          keyboardType="number-pad"
          autoFocus={cartonNumber === undefined}
          {...getNextKeyProps(() => setFocus('newNumber'))}
        />
        <FormTextField
          control={control}
          name="newNumber"
          label="Carton to open instead"
          hint="The report says that you chose this carton by hand."
          keyboardType="number-pad"
          autoFocus={cartonNumber !== undefined}
        />
      </Card>
    </FormScreen>
  );
}

export function CartonReplacementScreen({
  route,
}: RootScreenProps<'CartonReplacement'>): ReactElement | null {
  const sample = useInspection(route.params.inspectionId)?.cartonSample;
  return sample ? <CartonReplacementForm {...route.params} sample={sample} /> : null;
}
