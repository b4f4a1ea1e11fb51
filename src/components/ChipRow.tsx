import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface ChipRowProps {
  /** The accessible name of the group. */
  label: string;
  isRadioGroup?: boolean;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolls horizontally, through the 16-point padding of the card or screen that holds it. */
export function ChipRow({
  label,
  isRadioGroup = false,
  children,
  ref,
}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
