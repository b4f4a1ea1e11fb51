import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { ReadingState } from '../../domain/checks/measurement';

export const READING_STATE_LABELS: Record<ReadingState, string> = {
  below: 'Low',
  within: 'OK',
  above: 'High',
};

const ICONS = { below: 'arrow-down', within: 'checkmark', above: 'arrow-up' } as const;

export function ReadingFlag({ state }: { state: ReadingState }): ReactElement {
  const tone = state === 'within' ? 'accept' : 'critical';
  return (
    <View style={styles.flag}>
      <Icon name={ICONS[state]} size={14} tone={tone} />
      <AppText variant="label" tone={tone}>
        {READING_STATE_LABELS[state]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
