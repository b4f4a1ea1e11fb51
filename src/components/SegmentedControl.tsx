import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../providers/ServicesProvider';
import { MAX_FONT_SCALE, radius, shadows, sizes, spacing, useFontScale, useTheme } from '../theme';
import { AppText } from './AppText';
import { HEADER_MAX_FONT_SCALE } from './HeaderBar';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. Wrap the control in a `Field` to draw a label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** A radio group sits on a card; tabs sit on the screen's background. */
  kind?: 'radio' | 'tabs';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const fontScale = useFontScale();
  const [width, setWidth] = useState(Infinity);
  const isTabs = kind === 'tabs';
  // Two even rows keep each segment a full touch target on a narrow phone or with large text.
  const needsTwoRows = width < options.length * sizes.touchTarget * Math.max(1, fontScale);
  const columnCount = needsTwoRows ? Math.ceil(options.length / 2) : options.length;
  const minWidth = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={[styles.track, { backgroundColor: isTabs ? colors.track : colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabs ? 'tab' : 'radio'}
            aria-label={option.label}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            onPress={() => {
              haptics.playEffect('selection');
              onChange(option.value);
            }}
            style={[styles.segment, { minWidth }]}
          >
            <View
              style={[
                styles.thumb,
                isSelected && [styles.selected, { backgroundColor: colors.surface }],
              ]}
            >
              <AppText
                weight="semibold"
                tone={isSelected ? 'primary' : 'secondary'}
                isCentered
                maxFontSizeMultiplier={isTabs ? HEADER_MAX_FONT_SCALE : MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 10 },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radius.input,
  },
  selected: { boxShadow: shadows.card },
  label: { fontSize: 14 },
});
