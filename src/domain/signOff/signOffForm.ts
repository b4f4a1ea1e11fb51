import * as v from 'valibot';

import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../inspection/limits';
import { timestampSchema } from '../schemaFields';
import { createTextFieldSchema } from '../text/textField';
import { signatureSchema, signOffSchema, type Signer } from './signOff';

const signOffValuesSchema = v.omit(signOffSchema, ['signedAt']);
export type SignOffValues = v.InferOutput<typeof signOffValuesSchema>;

export const signOffFormSchema = v.object({
  kind: v.literal('signOff'),
  /** Identifies the findings that the form showed to the signers. */
  inspectionUpdatedAt: timestampSchema,
  values: signOffValuesSchema,
});

function createSignerFieldsSchema(requiredMessage?: string): v.GenericSchema<Signer> {
  return v.object({
    name: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH, requiredMessage),
    signature: signatureSchema,
  });
}

/** The factory may decline to take part, but its signature or comment needs a name. */
export const signOffFieldsSchema: v.GenericSchema<SignOffValues> = v.lazy((input) => {
  const { factory, factoryComment } = v.parse(signOffValuesSchema, input);
  const isNameRequired = factory.signature.length > 0 || factoryComment.trim() !== '';
  return v.object({
    inspector: createSignerFieldsSchema('Enter the inspector’s name'),
    factory: createSignerFieldsSchema(
      isNameRequired ? 'Enter the name of the person who signs or comments' : undefined,
    ),
    factoryComment: createTextFieldSchema(MAX_LONG_TEXT_LENGTH),
  });
});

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
