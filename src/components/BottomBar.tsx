import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastOffset } from '../providers/ToastProvider';
import { contentColumn, spacing, useTheme } from '../theme';

interface BottomBarProps {
  /** Laid out in a row: give the button that fills it `flex: 1`. */
  children: ReactNode;
  /** Receives the height without the bottom inset. */
  onHeightChange?: (height: number) => void;
}

/** Holds a screen's main action above the keyboard and the system's navigation bar. */
export function BottomBar({ children, onHeightChange }: BottomBarProps): ReactElement {
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastOffset(height);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.bar,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <View
        style={styles.row}
        onLayout={({ nativeEvent: { layout } }) => {
          setHeight(layout.height);
          onHeightChange?.(layout.height);
        }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
