import { useState, type ReactElement } from 'react';

import { isLotSizePrefix, parseLotSize } from '../../domain/sampling/lotSize';
import { TextField, type TextFieldProps } from '../TextField';

interface LotSizeFieldProps extends Omit<TextFieldProps, 'label' | 'error' | 'onFocus'> {
  /** Makes empty and unfinished text an error. Other text is checked as it is typed. */
  isRequired: boolean;
}

export function LotSizeField({
  isRequired,
  onBlur,
  ...fieldProps
}: LotSizeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { value } = fieldProps;
  const lotSize = parseLotSize(value);
  const isUnfinished = value === '' || (isFocused && isLotSizePrefix(value));
  const isErrorShown = !lotSize.ok && (isRequired || !isUnfinished);
  return (
    <TextField
      label="Lot size"
      placeholder="Units in the lot"
      inputMode="numeric"
      error={isErrorShown ? lotSize.reason : undefined}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
