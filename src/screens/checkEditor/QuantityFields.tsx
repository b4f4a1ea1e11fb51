import type { ReactElement } from 'react';

import { FormTextField } from '../../components/FormTextField';
import type { CheckFormControl } from './checkFormControl';
import { FieldRow } from './FieldRow';

export function QuantityFields({ control }: { control: CheckFormControl }): ReactElement {
  const fieldProps = { control, keyboardType: 'number-pad', placeholder: 'Units' } as const;
  return (
    <>
      <FormTextField {...fieldProps} name="quantities.ordered" label="Ordered" />
      <FieldRow>
        <FormTextField {...fieldProps} name="quantities.made" label="Made" />
        <FormTextField {...fieldProps} name="quantities.packed" label="Packed" />
      </FieldRow>
    </>
  );
}
