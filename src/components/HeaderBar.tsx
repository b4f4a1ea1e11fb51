import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, useTheme } from '../theme';

/** Navigation bars limit text scaling, as the system's do, to leave the height to the content. */
export const HEADER_MAX_FONT_SCALE = 1.4;

/** The surface behind a header, which extends under the status bar. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <View style={contentColumn}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
});
