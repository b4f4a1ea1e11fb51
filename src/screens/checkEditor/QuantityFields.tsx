import type { ReactElement } from 'react';

import { FormTextField } from '../../components/FormTextField';
import { getNextKeyProps } from '../../components/nextKeyProps';
import type { CheckFieldGroupProps } from './checkFormControl';
import { FieldRow } from './FieldRow';

export function QuantityFields({ control, setFocus }: CheckFieldGroupProps): ReactElement {
  const fieldProps = { control, keyboardType: 'number-pad', placeholder: 'Units' } as const;
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="quantities.ordered"
        label="Ordered"
        {...getNextKeyProps(() => setFocus('quantities.made'))}
      />
      <FieldRow>
        <FormTextField
          {...fieldProps}
          name="quantities.made"
          label="Made"
          {...getNextKeyProps(() => setFocus('quantities.packed'))}
        />
        <FormTextField {...fieldProps} name="quantities.packed" label="Packed" />
      </FieldRow>
    </>
  );
}
