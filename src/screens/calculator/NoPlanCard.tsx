import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme';

export function NoPlanCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name="calculator-outline" size={40} tone="primary" />
      <AppText role="heading" variant="heading" isCentered>
        Enter a lot size
      </AppText>
      <AppText tone="secondary" isCentered>
        You get the number of units to pull and the defect counts that accept or reject the lot, by
        ANSI/ASQ Z1.4.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
