import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../providers/ServicesProvider';
import { radius, spacing, useFontScale, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Fits "Critical" and its tick at 100% text, so that a selection never changes the wrapping. */
const MIN_BUTTON_WIDTH = 78;

interface ChoiceButtonsProps<Value extends string> {
  /** The accessible name of the group. Wrap the control in a `Field` to draw a label. */
  label: string;
  /** `icon` marks the option while it is selected, and defaults to a tick. */
  options: readonly { value: Value; label: string; tone: Tone; icon?: IconName }[];
  value: Value | null;
  /** Also called for a press on the selected option. */
  onChange: (value: Value) => void;
}

export function ChoiceButtons<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceButtonsProps<Value>): ReactElement {
  const { tones } = useTheme();
  const { haptics } = useServices();
  const flexBasis = MIN_BUTTON_WIDTH * useFontScale();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const { color } = tones[option.tone];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playEffect('selection');
              onChange(option.value);
            }}
            style={[
              styles.button,
              { flexBasis, borderColor: color },
              isSelected && { backgroundColor: color },
            ]}
          >
            {isSelected && <Icon name={option.icon ?? 'checkmark'} size={16} tone="onTone" />}
            <AppText weight="semibold" tone={isSelected ? 'onTone' : option.tone}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 2,
    borderWidth: 1.5,
    borderRadius: radius.button,
  },
});
