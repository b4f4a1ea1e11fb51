import * as v from 'valibot';

import { checkSchema, createStandardChecks } from '../checks/check';
import { LOT_SIZE_RANGE } from '../sampling/lotSize';
import type { Settings } from '../settings/settings';
import { createTextFieldSchema } from '../text/textField';
import { createWholeNumberFieldSchema } from '../text/wholeNumber';
import { hasInspectedClass, NO_INSPECTED_CLASS_MESSAGE } from './classPlans';
import {
  earlierInspectionSchema,
  inspectionHeaderSchema,
  type InspectionHeader,
} from './inspection';
import { MAX_SHORT_TEXT_LENGTH } from './limits';

/** The form as typed, valid or not. */
const inspectionFormValuesSchema = v.object({
  ...inspectionHeaderSchema.entries,
  lotSize: v.string(),
});
export type InspectionFormValues = v.InferOutput<typeof inspectionFormValuesSchema>;

const optionalTextSchema = createTextFieldSchema(MAX_SHORT_TEXT_LENGTH);

/** Validates the form and converts it to the header of an inspection. */
export const inspectionFieldsSchema: v.GenericSchema<InspectionFormValues, InspectionHeader> =
  v.pipe(
    v.object({
      ...inspectionFormValuesSchema.entries,
      title: createTextFieldSchema(
        MAX_SHORT_TEXT_LENGTH,
        'Enter a title, such as the product’s name',
      ),
      supplier: optionalTextSchema,
      reference: optionalTextSchema,
      buyer: optionalTextSchema,
      factoryLocation: optionalTextSchema,
      lotSize: createWholeNumberFieldSchema(LOT_SIZE_RANGE),
    }),
    v.forward(
      v.partialCheck(
        [['aqlCritical'], ['aqlMajor'], ['aqlMinor']],
        (aqls) => hasInspectedClass(aqls),
        NO_INSPECTED_CLASS_MESSAGE,
      ),
      ['aqlMinor'],
    ),
  );

export const inspectionFormSchema = v.object({
  kind: v.literal('inspection'),
  origin: v.picklist(['blank', 'calculator', 'duplicate', 'reinspection', 'existing']),
  values: inspectionFormValuesSchema,
  /** What a new inspection starts with; unused if the record exists. */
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

export function createCalculatorInspectionForm(
  { defaultPlan, calculatorInputs }: Settings,
  inspectionDate: string,
): InspectionForm {
  const { lotSizeText, level, aql, inspectionType } = calculatorInputs;
  const form = createBlankInspectionForm(defaultPlan, inspectionDate);
  const values = { ...form.values, lotSize: lotSizeText, level, inspectionType, aqlMajor: aql };
  return { ...form, origin: 'calculator', values };
}
