import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type FontWeight,
  type TextVariant,
  type Theme,
  type Tone,
} from '../theme';

export type ForegroundTone = Tone | 'default' | 'secondary' | 'onTone';

export function getForegroundColor({ colors, tones }: Theme, tone: ForegroundTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onTone':
      return colors.onTone;
    default:
      return tones[tone].color;
  }
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  /** Gives every digit the same width, so that a changing count does not shift. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  weight,
  isTabular,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        { color: getForegroundColor(theme, tone) },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
