import * as v from 'valibot';

import { createTextFieldSchema } from '../text/textField';
import { MAX_LONG_TEXT_LENGTH } from './limits';

export const remarksFormSchema = v.object({
  kind: v.literal('remarks'),
  values: v.object({ remarks: v.string() }),
});

export const remarksFieldsSchema = v.object({
  remarks: createTextFieldSchema(MAX_LONG_TEXT_LENGTH),
});
