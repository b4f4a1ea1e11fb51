import type { ReactElement } from 'react';

import { FormTextField } from '../../components/FormTextField';
import { getNextKeyProps } from '../../components/nextKeyProps';
import type { TextFieldProps } from '../../components/TextField';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/inspection/limits';
import type { InspectionFormApi } from './formTypes';

type TextFieldName = 'title' | 'supplier' | 'reference' | 'buyer' | 'factoryLocation';

interface ShortTextFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'autoCapitalize' | 'style'
> {
  form: InspectionFormApi;
  name: TextFieldName;
  /** The field that the keyboard's Next key moves to. */
  nextName?: TextFieldName | 'lotSize';
}

export function ShortTextField({
  form: { control, setFocus },
  name,
  nextName,
  ...fieldProps
}: ShortTextFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name={name}
      autoCapitalize="words"
      // Autocorrection rewrites company names and order numbers.
      autoCorrect={name === 'title'}
      characterLimit={MAX_SHORT_TEXT_LENGTH}
      {...(nextName && getNextKeyProps(() => setFocus(nextName)))}
      {...fieldProps}
    />
  );
}
