import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface CardHeaderProps {
  title: string;
  /** A link at the end of the line. `accessibilityLabel` should start with `label`. */
  action?: { label: string; accessibilityLabel: string; onPress: () => void };
}

export function CardHeader({ title, action }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The touch target extends into the card's padding, so the line is as high as the title.
  action: { marginVertical: -11, justifyContent: 'flex-end' },
});
