import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../providers/ServicesProvider';
import { radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet, type SheetHandle, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

interface SheetOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value extends string> extends SheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A radio list that closes on selection. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { tones } = useTheme();
  const { haptics } = useServices();
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet {...sheetProps} ref={sheetRef}>
      <View role="radiogroup" aria-label={sheetProps.title} style={styles.list}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={option.description}
              onPress={() => {
                haptics.playEffect('selection');
                onChange(option.value);
                sheetRef.current?.slideDown();
              }}
              style={[styles.option, isSelected && { backgroundColor: tones.primary.tint }]}
            >
              <View style={styles.text}>
                <AppText
                  variant="input"
                  weight="semibold"
                  tone={isSelected ? 'primary' : 'default'}
                >
                  {option.label}
                </AppText>
                {option.description ? (
                  <AppText variant="caption" tone="secondary">
                    {option.description}
                  </AppText>
                ) : null}
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tone={isSelected ? 'primary' : 'secondary'}
              />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
  text: { flex: 1, gap: 2 },
});
