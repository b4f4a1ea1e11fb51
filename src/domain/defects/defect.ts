import * as v from 'valibot';

import { MAX_QUANTITY } from '../inspection/limits';
import { SEVERITIES } from '../inspection/severity';
import { photoSchema } from '../photo/photo';
import { createIntegerSchema, idSchema, timestampSchema } from '../schemaFields';

export const defectSchema = v.object({
  id: idSchema,
  inspectionId: idSchema,
  severity: v.nullable(v.picklist(SEVERITIES)),
  description: v.string(),
  quantity: createIntegerSchema(1, MAX_QUANTITY),
  notes: v.string(),
  photos: v.array(
    v.object({ ...photoSchema.entries, defectId: idSchema, sortIndex: createIntegerSchema(0) }),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Defect = v.InferOutput<typeof defectSchema>;
