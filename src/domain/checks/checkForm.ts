import * as v from 'valibot';

import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../inspection/limits';
import { createParsedFieldSchema } from '../text/parsedField';
import { createTextFieldSchema } from '../text/textField';
import { parseWholeNumber } from '../text/wholeNumber';
import { checkResultSchema, type Check } from './check';
import {
  createMeasurementValues,
  measurementFieldsSchema,
  measurementValuesSchema,
} from './measurementForm';

/** An order can be larger than one lot. */
const UNIT_COUNT_RANGE = { min: 0, max: 999_999_999 };

/** The form as typed, valid or not. */
const checkFormValuesSchema = v.object({
  name: v.string(),
  result: v.nullable(checkResultSchema),
  note: v.string(),
  quantities: v.object({ ordered: v.string(), made: v.string(), packed: v.string() }),
  /** While false, `measurement` keeps what was typed but is neither validated nor saved. */
  hasMeasurement: v.boolean(),
  measurement: measurementValuesSchema,
});
export type CheckFormValues = v.InferOutput<typeof checkFormValuesSchema>;

export const checkFormSchema = v.object({
  kind: v.literal('check'),
  /** Assigned when the form opens, so that saving twice cannot create two checks. */
  checkId: v.string(),
  values: checkFormValuesSchema,
});

export type CheckFields = Omit<Check, 'id' | 'photos'>;

const unitCountFieldSchema = createParsedFieldSchema<number | null>((text) =>
  text.trim() === '' ? { ok: true, value: null } : parseWholeNumber(text, UNIT_COUNT_RANGE),
);

const commonEntries = {
  name: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH, 'Name the check'),
  result: checkFormValuesSchema.entries.result,
  note: createTextFieldSchema(MAX_LONG_TEXT_LENGTH),
  quantities: v.object({
    ordered: unitCountFieldSchema,
    made: unitCountFieldSchema,
    packed: unitCountFieldSchema,
  }),
};

/** Validates the form and converts it to the fields of a check. */
export const checkFieldsSchema: v.GenericSchema<CheckFormValues, CheckFields> = v.pipe(
  v.variant('hasMeasurement', [
    v.object({
      ...commonEntries,
      hasMeasurement: v.literal(true),
      measurement: measurementFieldsSchema,
    }),
    v.object({
      ...commonEntries,
      hasMeasurement: v.literal(false),
      measurement: v.pipe(
        measurementValuesSchema,
        v.transform(() => null),
      ),
    }),
  ]),
  v.transform(({ hasMeasurement, ...fields }) => fields),
);

export function createCheckForm(check: Check): v.InferOutput<typeof checkFormSchema> {
  const { id, name, result, note, quantities, measurement } = check;
  return {
    kind: 'check',
    checkId: id,
    values: {
      name,
      result,
      note,
      quantities: {
        ordered: String(quantities?.ordered ?? ''),
        made: String(quantities?.made ?? ''),
        packed: String(quantities?.packed ?? ''),
      },
      hasMeasurement: measurement !== null,
      measurement: createMeasurementValues(measurement),
    },
  };
}
