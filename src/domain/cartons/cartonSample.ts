import * as v from 'valibot';

import { MAX_CARTON_COUNT } from '../inspection/limits';
import { createIntegerSchema } from '../schemaFields';

const cartonNumberSchema = createIntegerSchema(1, MAX_CARTON_COUNT);

export const cartonSampleSchema = v.object({
  /** The number of cartons in the lot. */
  cartonCount: cartonNumberSchema,
  /** The cartons to open, in ascending order. */
  cartons: v.array(
    v.object({
      number: cartonNumberSchema,
      isOpened: v.boolean(),
      /** The number that was drawn, if the inspector replaced it by hand. */
      replacedNumber: v.nullable(cartonNumberSchema),
    }),
  ),
});
export type CartonSample = v.InferOutput<typeof cartonSampleSchema>;
export type Carton = CartonSample['cartons'][number];
