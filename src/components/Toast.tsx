import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  contentColumn,
  durations,
  fixedColors,
  radius,
  shadows,
  sizes,
  spacing,
  useFontScale,
} from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** With large text, the action moves below a message that would be narrower than this. */
const MIN_MESSAGE_WIDTH = 120;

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
  const fontScale = useFontScale();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.container,
        { bottom: bottom + offset + spacing.sm, paddingRight: spacing.lg + rightInset },
      ]}
    >
      <Animated.View role="status" entering={FadeIn.duration(durations.short)} style={styles.toast}>
        <AppText style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
          {message}
        </AppText>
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
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radius.card,
    backgroundColor: fixedColors.toastBackground,
    boxShadow: shadows.floating,
  },
  message: {
    flexGrow: 1,
    color: fixedColors.toastText,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  actionLabel: { color: fixedColors.toastAction },
});
