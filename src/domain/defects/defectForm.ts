import * as v from 'valibot';

import { MAX_LONG_TEXT_LENGTH, MAX_QUANTITY, MAX_SHORT_TEXT_LENGTH } from '../inspection/limits';
import { idSchema } from '../schemaFields';
import { createTextFieldSchema } from '../text/textField';
import {
  createWholeNumberFieldSchema,
  parseWholeNumber,
  type WholeNumberRange,
} from '../text/wholeNumber';
import { defectSchema, type Defect } from './defect';

export const QUANTITY_RANGE: WholeNumberRange = { min: 1, max: MAX_QUANTITY };

/** The form as typed, valid or not. */
const defectFormValuesSchema = v.object({
  severity: defectSchema.entries.severity,
  description: v.string(),
  quantity: v.string(),
  notes: v.string(),
});
export type DefectFormValues = v.InferOutput<typeof defectFormValuesSchema>;

export const defectFormSchema = v.object({
  kind: v.literal('defect'),
  /** Assigned when the form opens, so that saving twice cannot create two defects. */
  defectId: idSchema,
  values: defectFormValuesSchema,
});
export type DefectForm = v.InferOutput<typeof defectFormSchema>;

/** Validates the form and converts it to the fields of a defect. */
export const defectFieldsSchema = v.object({
  severity: defectSchema.entries.severity,
  description: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH, 'Describe the defect'),
  quantity: createWholeNumberFieldSchema(QUANTITY_RANGE),
  notes: createTextFieldSchema(MAX_LONG_TEXT_LENGTH),
});
export type DefectFields = v.InferOutput<typeof defectFieldsSchema>;

export function createBlankDefectForm(defectId: string): DefectForm {
  return {
    kind: 'defect',
    defectId,
    values: { severity: null, description: '', quantity: '1', notes: '' },
  };
}

export function createDefectForm(defect: Defect): DefectForm {
  const { id, severity, description, quantity, notes } = defect;
  return {
    kind: 'defect',
    defectId: id,
    values: { severity, description, quantity: String(quantity), notes },
  };
}

/** Leaves a quantity that does not parse as typed. */
export function addFormQuantity(form: DefectForm, delta: number): DefectForm {
  const parsed = parseWholeNumber(form.values.quantity, QUANTITY_RANGE);
  if (!parsed.ok) return form;
  return { ...form, values: { ...form.values, quantity: String(parsed.value + delta) } };
}
