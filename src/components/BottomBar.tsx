import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastOffset } from '../providers/ToastProvider';
import { contentColumn, spacing, useTheme } from '../theme';

const ROW_PADDING = 10;

interface BottomBarProps {
  /** `BottomBarButton`s, laid out in a row. */
  children: ReactNode;
  /** Receives the height that the bar has above the keyboard. */
  onHeightChange?: (height: number) => void;
}

/** Holds a screen's main action above the keyboard and the system's navigation bar. */
export function BottomBar({ children, onHeightChange }: BottomBarProps): ReactElement {
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  // The home indicator's inset includes its own margin. Android's navigation bar fills its inset.
  const insetOverlap = Platform.OS === 'android' ? 0 : Math.min(bottom, ROW_PADDING);
  const paddingBottom = bottom - insetOverlap;
  useToastOffset(height - insetOverlap);
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom }}
      style={[
        styles.bar,
        { paddingBottom, paddingLeft: left, paddingRight: right },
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
    gap: ROW_PADDING,
    paddingHorizontal: spacing.lg,
    paddingVertical: ROW_PADDING,
  },
});
