import type { Control, UseFormSetFocus } from 'react-hook-form';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import type { CheckFields, CheckFormValues } from '../../domain/checks/checkForm';

export type CheckFormControl = Control<CheckFormValues, unknown, CheckFields>;

export interface CheckFieldGroupProps {
  control: CheckFormControl;
  setFocus: UseFormSetFocus<CheckFormValues>;
}

/** The iOS decimal pad has no minus sign or return key, and only one decimal separator. */
export const DECIMAL_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
