import { useState, type ReactElement } from 'react';

import type { FieldProps } from './Field';
import { OptionSheet, type SheetOption } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Defaults to the label of the selected option. */
  valueText?: string;
  /** Defaults to `label`. */
  sheetTitle?: string;
  sheetMessage?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  valueText,
  sheetTitle,
  sheetMessage,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={valueText ?? selectedOption?.label ?? value}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={sheetTitle ?? fieldProps.label}
        message={sheetMessage}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
