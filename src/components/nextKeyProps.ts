import type { TextInputProps } from 'react-native';

/** Returns the props of an input whose return key calls `focusNext` and keeps the keyboard open. */
export function getNextKeyProps(
  focusNext: () => void,
): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext };
}
