import * as v from 'valibot';

import { MAX_CARTON_COUNT } from '../inspection/limits';
import { formatCount } from '../text/numbers';
import { createWholeNumberFieldSchema } from '../text/wholeNumber';
import { hasCarton } from './cartonEdits';
import type { CartonSample } from './cartonSample';

export function createCartonCountSchema(
  lotSize: number,
): v.GenericSchema<{ cartonCount: string }, { cartonCount: number }> {
  return v.object({
    cartonCount: v.pipe(
      createWholeNumberFieldSchema({ min: 1, max: MAX_CARTON_COUNT }),
      v.maxValue(
        lotSize,
        `The lot has only ${formatCount(lotSize, 'unit')}. If one unit fills several cartons, count them as one`,
      ),
    ),
  });
}

export function createCartonReplacementSchema(
  sample: CartonSample,
): v.GenericSchema<
  { oldNumber: string; newNumber: string },
  { oldNumber: number; newNumber: number }
> {
  const numberSchema = createWholeNumberFieldSchema({ min: 1, max: sample.cartonCount });
  return v.object({
    oldNumber: v.pipe(
      numberSchema,
      v.check(
        (number) => hasCarton(sample, number),
        ({ input }) => `Carton ${input} is not one of the cartons to open`,
      ),
    ),
    newNumber: v.pipe(
      numberSchema,
      v.check(
        (number) => !hasCarton(sample, number),
        ({ input }) => `Carton ${input} is already on the list. Choose another`,
      ),
    ),
  });
}
