import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';

import { getCalendarDate } from '../../domain/text/dates';
import type { DatePickerProps } from '../types';

/**
 * Uses the imperative API because the library's component resets the open dialog to `value`
 * whenever a callback's identity changes.
 */
export function AndroidDatePicker({ value, onSelect, onCancel }: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => onSelect(getCalendarDate(date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dayjs(value).toDate(),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}
