import type { ReactElement } from 'react';

import { parseLotSize } from '../../domain/sampling/lotSize';
import { TextField, type TextFieldProps } from '../TextField';

interface LotSizeFieldProps extends Omit<TextFieldProps, 'label' | 'error'> {
  /** Makes empty text an error. Other text is checked as it is typed. */
  isRequired: boolean;
}

export function LotSizeField({ isRequired, ...fieldProps }: LotSizeFieldProps): ReactElement {
  const lotSize = parseLotSize(fieldProps.value);
  const isErrorShown = !lotSize.ok && (isRequired || fieldProps.value !== '');
  return (
    <TextField
      label="Lot size"
      placeholder="Units in the lot"
      inputMode="numeric"
      error={isErrorShown ? lotSize.reason : undefined}
      {...fieldProps}
    />
  );
}
