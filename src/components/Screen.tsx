import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, useTheme } from '../theme';
import { StorageBanner } from './StorageBanner';

interface ScreenProps {
  /** A `ScreenHeader`. A tab has none. */
  header?: ReactNode;
  /** A `BottomBar`. Without one, the content keeps clear of the bottom inset itself. */
  footer?: ReactNode;
  /** Fills the remaining height, unpadded: a list, for example. See also `ScrollScreen`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {header}
      <StorageBanner />
      <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
        <View style={styles.content}>{children}</View>
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...contentColumn, flex: 1 },
});
