import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type Theme, type Tone } from '../theme';
import { AppText, type ForegroundTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'outlined' | 'destructive' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Defaults to 'main' (56 high) for a primary button and to 'secondary' (48) otherwise. */
  size?: 'main' | 'secondary';
  /** The colour of a primary, tinted or link button. */
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. It should start with `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  tone: Tone,
): { container: ViewStyle; foreground: ForegroundTone } {
  switch (variant) {
    case 'primary':
      return { container: { backgroundColor: tones[tone].color }, foreground: 'onTone' };
    case 'tinted':
      return { container: { backgroundColor: tones[tone].tint }, foreground: tone };
    case 'destructive':
      return { container: { backgroundColor: tones.critical.tint }, foreground: 'critical' };
    case 'outlined':
      return {
        container: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
        foreground: 'default',
      };
    case 'link':
      return { container: styles.link, foreground: tone };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'primary' ? 'main' : 'secondary',
  tone = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { container, foreground } = getAppearance(useTheme(), variant, tone);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], container, style]}
    >
      {isBusy && <Spinner tone={foreground} />}
      {!isBusy && icon && <Icon name={icon} tone={foreground} />}
      <AppText
        variant={size === 'main' ? 'input' : 'body'}
        weight="semibold"
        tone={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  main: { minHeight: sizes.mainButton },
  secondary: { minHeight: sizes.control },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
