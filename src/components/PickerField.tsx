import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon: IconName;
  onPress: () => void;
}

/** A button that looks like an input and opens a picker. Its name is "<label>, <valueText>". */
export function PickerField({
  valueText,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { colors, tones } = useTheme();
  const borderColor = fieldProps.error ? tones.critical.color : colors.border;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, { backgroundColor: colors.surface, borderColor }]}
      >
        <AppText variant="input" style={styles.value}>
          {valueText}
        </AppText>
        <Icon name={icon} tone="secondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
