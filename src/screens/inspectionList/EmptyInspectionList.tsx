import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/ScrollScreen';
import { spacing } from '../../theme';
import { RecoveryNotices } from './RecoveryNotices';
import { SampleIllustration } from './SampleIllustration';

export function EmptyInspectionList({ onCreate }: { onCreate: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <RecoveryNotices />
      <EmptyState
        illustration={<SampleIllustration />}
        title="No inspections yet"
        message="Enter a lot size to get your sample, log what you find, and share a PDF before you leave the factory."
      >
        <Button label="New inspection" icon="add" onPress={onCreate} />
        <Button
          label="Restore from a backup"
          variant="link"
          onPress={() => navigation.navigate('Restore')}
        />
      </EmptyState>
      <View style={styles.privacy}>
        <Icon name="lock-closed-outline" size={16} tone="secondary" />
        <AppText variant="caption" tone="secondary" style={styles.privacyText}>
          Works offline. No account, no tracking.
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
