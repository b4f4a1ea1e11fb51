import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Spinner } from '../../components/Spinner';
import { spacing } from '../../theme';

export function LoadingFooter(): ReactElement {
  return (
    <View style={styles.footer}>
      <Spinner />
      <AppText tone="secondary" isCentered>
        Loading older inspections…
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.xl },
});
