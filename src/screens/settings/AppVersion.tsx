import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { useServices } from '../../providers/ServicesProvider';
import { spacing } from '../../theme';

export function AppVersion(): ReactElement {
  const { appVersion } = useServices();
  return (
    <View style={styles.container}>
      <Logo size={36} />
      <AppText variant="caption" tone="secondary">
        {`Lotmark ${appVersion}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
