import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import { formatNumber } from '../domain/text/numbers';
import { countCharacters } from '../domain/text/textField';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography, useTheme } from '../theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';

/** The fraction of the limit from which a counter shows. Most texts stay far below it. */
const COUNTER_THRESHOLD = 0.75;

// `maxLength` is omitted because it breaks pinyin entry; the form's schema enforces the limit.
export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength' | 'style'> {
  value: string;
  /** Shows a counter of code points as the text nears this limit. */
  characterLimit?: number;
  /** Shows the counter at any length. */
  isCounterPinned?: boolean;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

interface CharacterCounterProps {
  text: string;
  limit: number;
  isPinned: boolean;
}

function CharacterCounter({ text, limit, isPinned }: CharacterCounterProps): ReactElement | null {
  const count = countCharacters(text);
  if (!isPinned && count < limit * COUNTER_THRESHOLD) return null;
  return (
    <AppText variant="caption" tone={count > limit ? 'critical' : 'secondary'} isTabular>
      {`${formatNumber(count)}/${formatNumber(limit)}`}
    </AppText>
  );
}

export function TextField({
  label,
  isLabelHidden,
  accessory,
  hint,
  error,
  style,
  characterLimit,
  isCounterPinned = false,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? tones.primary.color : colors.border;
  const borderColor = error ? tones.critical.color : validBorderColor;
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value} limit={characterLimit} isPinned={isCounterPinned} />
  );
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      accessory={accessory ?? counter}
      hint={hint}
      error={error}
      style={style}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor,
            outlineColor: borderColor,
          },
          inputStyle,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it shifts the text of a single-line input off centre on iOS.
  input: {
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  multiline: {
    minHeight: 88,
    lineHeight: typography.input.lineHeight,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
});
