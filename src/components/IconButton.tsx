import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, useTheme } from '../theme';
import type { ForegroundTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** 'plain' is 44 x 44 with no background; 'tinted' is 48 x 48 on the primary tint. */
  variant?: 'plain' | 'tinted';
  tone?: ForegroundTone;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'tinted' ? 'primary' : 'default',
  iconSize = 24,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        variant === 'tinted' && { backgroundColor: tones.primary.tint },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  plain: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  tinted: { minWidth: sizes.control, minHeight: sizes.control },
});
