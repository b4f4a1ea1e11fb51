import * as v from 'valibot';

import { idSchema } from '../schemaFields';
import { SEVERITIES } from './severity';

export const defectFormSchema = v.object({
  kind: v.literal('defect'),
  /** Assigned when the form opens, so that saving twice cannot create two defects. */
  defectId: idSchema,
  /** The form as typed, valid or not. */
  values: v.object({
    severity: v.nullable(v.picklist(SEVERITIES)),
    description: v.string(),
    quantity: v.string(),
    notes: v.string(),
  }),
});
