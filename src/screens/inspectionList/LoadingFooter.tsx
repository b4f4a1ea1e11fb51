import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing, useTheme } from '../../theme';

export function LoadingFooter(): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.footer}>
      <ActivityIndicator aria-hidden color={tones.primary.color} />
      <AppText tone="secondary" isCentered>
        Loading older inspections…
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.xl },
});
