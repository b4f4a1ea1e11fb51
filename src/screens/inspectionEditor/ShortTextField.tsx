import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import type { TextFieldProps } from '../../components/TextField';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/inspection/limits';
import { countCharacters } from '../../domain/text/textField';
import type { InspectionFormApi } from './formTypes';

/** Names are far shorter than the limit, so the counter appears only as the text nears it. */
const COUNTER_THRESHOLD = 150;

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
  const text = useWatch({ control, name });
  return (
    <FormTextField
      control={control}
      name={name}
      autoCapitalize="words"
      // Autocorrection rewrites company names and order numbers.
      autoCorrect={name === 'title'}
      characterLimit={countCharacters(text) > COUNTER_THRESHOLD ? MAX_SHORT_TEXT_LENGTH : undefined}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...fieldProps}
    />
  );
}
