import * as v from 'valibot';

import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../inspection/limits';
import { timestampSchema } from '../schemaFields';
import { createTextFieldSchema } from '../text/textField';
import { signatureSchema, signOffSchema } from './signOff';

const signOffValuesSchema = v.omit(signOffSchema, ['signedAt']);
export type SignOffValues = v.InferOutput<typeof signOffValuesSchema>;

export const signOffFormSchema = v.object({
  kind: v.literal('signOff'),
  /** Identifies the findings that the form showed to the signers. */
  inspectionUpdatedAt: timestampSchema,
  values: signOffValuesSchema,
});

/** The factory may decline to take part, but its signature or comment needs a name. */
export const signOffFieldsSchema: v.GenericSchema<SignOffValues> = v.pipe(
  v.object({
    inspector: v.object({
      name: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH, 'Enter the inspector’s name'),
      signature: signatureSchema,
    }),
    factory: v.object({
      name: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH),
      signature: signatureSchema,
    }),
    factoryComment: createTextFieldSchema(MAX_LONG_TEXT_LENGTH),
  }),
  v.forward(
    v.check(
      ({ factory, factoryComment }) =>
        factory.name !== '' || (factory.signature.length === 0 && factoryComment === ''),
      'Enter the name of the person who signs or comments',
    ),
    ['factory', 'name'],
  ),
);

export function createBlankSignOffValues(inspectorName: string): SignOffValues {
  return {
    inspector: { name: inspectorName, signature: [] },
    factory: { name: '', signature: [] },
    factoryComment: '',
  };
}

export function clearSignatures(values: SignOffValues): SignOffValues {
  return {
    ...values,
    inspector: { ...values.inspector, signature: [] },
    factory: { ...values.factory, signature: [] },
  };
}
