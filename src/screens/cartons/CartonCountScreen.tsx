import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import {
  getLotSample,
  getRequiredCartonCount,
  type LotSample,
} from '../../domain/cartons/cartonDraw';
import { createCartonCountSchema } from '../../domain/cartons/cartonForms';
import { formatCartonSelection, formatUnitInstruction } from '../../domain/cartons/cartonUnits';
import type { Inspection } from '../../domain/inspection/inspection';
import { useFormExit } from '../../hooks/useFormExit';
import type { RootScreenProps } from '../../navigation/routes';
import { useActions, useInspection } from '../../providers/AppStoreProvider';

function DrawPreview({ cartonCount, lot }: { cartonCount: number; lot: LotSample }): ReactElement {
  const drawnCount = getRequiredCartonCount(cartonCount, lot);
  return (
    <Notice
      tone="primary"
      icon="cube-outline"
      title={`Open ${formatCartonSelection(drawnCount, cartonCount)}`}
      message={`${formatUnitInstruction(drawnCount, lot)}.`}
    />
  );
}

function CartonCountForm({ inspection }: { inspection: Inspection }): ReactElement {
  const { drawCartons } = useActions();
  const { goBack, handleSaveResult } = useFormExit();
  // Fixed at opening, so that the form does not change while it slides away after Save.
  const [storedCount] = useState(inspection.cartonSample?.cartonCount);
  const schema = createCartonCountSchema(inspection.lotSize);
  const { control, handleSubmit } = useForm({
    defaultValues: { cartonCount: String(storedCount ?? '') },
    resolver: standardSchemaResolver(schema),
  });
  const typed = v.safeParse(schema, useWatch({ control }));
  const isUnchanged = typed.success && typed.output.cartonCount === storedCount;

  return (
    <FormScreen
      title="Cartons"
      saveLabel={isUnchanged ? 'Keep these cartons' : 'Draw at random'}
      onCancel={goBack}
      onSave={handleSubmit(async ({ cartonCount }) =>
        handleSaveResult(await drawCartons(inspection.id, cartonCount)),
      )}
    >
      <Card>
        <FormTextField
          control={control}
          name="cartonCount"
          label="Cartons in the lot"
          hint="Lotmark draws the square root of this number, or more if the sample needs them. The sample size stays the same."
          keyboardType="number-pad"
          autoFocus
        />
        {typed.success && !isUnchanged && (
          <DrawPreview cartonCount={typed.output.cartonCount} lot={getLotSample(inspection)} />
        )}
      </Card>
      {storedCount !== undefined && (
        <Notice message="A different count draws new numbers and clears the ticks." />
      )}
    </FormScreen>
  );
}

export function CartonCountScreen({ route }: RootScreenProps<'CartonCount'>): ReactElement | null {
  const inspection = useInspection(route.params.inspectionId);
  return inspection ? <CartonCountForm inspection={inspection} /> : null;
}
