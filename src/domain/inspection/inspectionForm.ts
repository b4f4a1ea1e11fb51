import * as v from 'valibot';

import { checkSchema, createStandardChecks } from '../checks/check';
import { INSPECTION_TYPES, LEVELS } from '../sampling/parameters';
import { calendarDateSchema } from '../schemaFields';
import type { Settings } from '../settings/settings';
import { classAqlEntries, earlierInspectionSchema } from './inspection';

/** The form as typed, valid or not. */
const inspectionFormValuesSchema = v.object({
  title: v.string(),
  supplier: v.string(),
  reference: v.string(),
  buyer: v.string(),
  factoryLocation: v.string(),
  inspectionDate: calendarDateSchema,
  lotSize: v.string(),
  level: v.picklist(LEVELS),
  inspectionType: v.picklist(INSPECTION_TYPES),
  ...classAqlEntries,
});
export type InspectionFormValues = v.InferOutput<typeof inspectionFormValuesSchema>;

export const inspectionFormSchema = v.object({
  kind: v.literal('inspection'),
  origin: v.picklist(['blank', 'calculator', 'duplicate', 'reinspection', 'existing']),
  values: inspectionFormValuesSchema,
  /** What a new inspection starts with; unused when `origin` is 'existing'. */
  checks: v.array(checkSchema),
  earlierInspection: v.nullable(earlierInspectionSchema),
});
export type InspectionForm = v.InferOutput<typeof inspectionFormSchema>;

export function createBlankInspectionForm(
  defaultPlan: Settings['defaultPlan'],
  inspectionDate: string,
): InspectionForm {
  return {
    kind: 'inspection',
    origin: 'blank',
    values: {
      title: '',
      supplier: '',
      reference: '',
      buyer: '',
      factoryLocation: '',
      inspectionDate,
      lotSize: '',
      inspectionType: 'normal',
      ...defaultPlan,
    },
    checks: createStandardChecks(),
    earlierInspection: null,
  };
}
