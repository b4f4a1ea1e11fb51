import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon, type IconName } from '../../components/Icon';
import { spacing } from '../../theme';

const STATEMENTS: readonly { icon: IconName; text: string }[] = [
  {
    icon: 'lock-closed-outline',
    text: 'Inspections, photos and reports are stored on this phone. Lotmark sends nothing unless you share it.',
  },
  { icon: 'image-outline', text: 'Photos are saved without their location.' },
  Platform.OS === 'ios'
    ? {
        icon: 'cloud-outline',
        text: 'If you back up this iPhone to iCloud or a computer, that backup includes your inspections and photos.',
      }
    : { icon: 'cloud-offline-outline', text: 'Your Google backup does not include Lotmark.' },
  {
    icon: 'trash-outline',
    text: 'Uninstalling Lotmark erases everything in it. Make a backup first.',
  },
];

export function PrivacyCard(): ReactElement {
  return (
    <Card>
      <CardHeader title="Privacy" caption="No account, no ads, no tracking." />
      {STATEMENTS.map(({ icon, text }) => (
        <View key={icon} style={styles.statement}>
          <Icon name={icon} tone="primary" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
