import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, durations, fixedColors, radius, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Leaves this width uncovered at the right edge of the content. */
  rightInset?: number;
}

interface ToastProps extends ToastContent {
  /** The height of the bar that the toast stays above. */
  offset: number;
  onClose: () => void;
}

/** Drawn by `ToastProvider`. Screens call `useToast`. */
export function Toast({
  message,
  action,
  rightInset = 0,
  offset,
  onClose,
}: ToastProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.container,
        { bottom: bottom + offset + spacing.sm, paddingRight: spacing.lg + rightInset },
      ]}
    >
      <Animated.View role="status" entering={FadeIn.duration(durations.short)} style={styles.toast}>
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText weight="semibold" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    ...contentColumn,
    position: 'absolute',
    paddingLeft: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radius.card,
    backgroundColor: fixedColors.toastBackground,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    color: fixedColors.toastText,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { color: fixedColors.toastAction },
});
