import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadows, spacing, useTheme } from '../theme';

interface CardProps extends ViewProps {
  /** Removes the padding and gap, for rows that reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush = false, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        { backgroundColor: colors.surface },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
});
