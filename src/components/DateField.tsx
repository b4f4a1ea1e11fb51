import { useState, type ReactElement } from 'react';

import { formatDate } from '../domain/text/dates';
import { useServices } from '../providers/ServicesProvider';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** A calendar date, YYYY-MM-DD. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={formatDate(value)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={value}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
