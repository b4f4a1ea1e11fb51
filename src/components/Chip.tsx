import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../providers/ServicesProvider';
import { radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** If defined, the chip is a radio button. Otherwise it is a plain button. */
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  numberOfLines?: number;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  accessibilityLabel = label,
  numberOfLines = 1,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const { haptics } = useServices();
  const foreground = isSelected ? 'onTone' : 'default';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => {
        haptics.playEffect('selection');
        onPress();
      }}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: tones.primary.color, borderColor: tones.primary.color }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={foreground} />}
        <AppText
          weight="medium"
          tone={foreground}
          numberOfLines={numberOfLines}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
