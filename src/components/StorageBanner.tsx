import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState, useAppStore } from '../providers/AppStoreProvider';
import { useToast } from '../providers/ToastProvider';
import { contentColumn, spacing, useTheme } from '../theme';
import { HEADER_MAX_FONT_SCALE } from './HeaderBar';
import { Notice } from './Notice';

function VisibleBanner({ hasFailedWrites }: { hasFailedWrites: boolean }): ReactElement | null {
  const { state, actions } = useAppStore();
  const { showToast } = useToast();
  const { tones } = useTheme();
  // Covered screens stay mounted, and each would announce its own banner.
  if (!useIsFocused()) return null;

  async function retryWrites(): Promise<void> {
    await actions.retryFailedWrites();
    showToast({
      message: state.getState().hasFailedWrites
        ? 'Still not saved. Free up some space, then retry.'
        : 'All changes are saved',
    });
  }

  const tone = hasFailedWrites ? 'critical' : 'warning';
  const content = hasFailedWrites
    ? {
        title: 'Not enough storage',
        message: 'Changes are not saved yet. Free up some space without closing Lotmark.',
        actions: [{ label: 'Retry', onPress: () => void retryWrites() }],
      }
    : { message: 'Storage is almost full. Free up some space to keep adding photos.' };
  return (
    <View style={{ backgroundColor: tones[tone].tint }}>
      <Notice
        {...content}
        isAlert={hasFailedWrites}
        tone={tone}
        maxFontScale={HEADER_MAX_FONT_SCALE}
        style={styles.notice}
      />
    </View>
  );
}

/** Shown on every screen while a change exists only in memory or the disk is almost full. */
export function StorageBanner(): ReactElement | null {
  const hasFailedWrites = useAppState((state) => state.hasFailedWrites);
  const isLowOnSpace = useAppState((state) => state.isLowOnSpace);
  if (!hasFailedWrites && !isLowOnSpace) return null;
  return <VisibleBanner hasFailedWrites={hasFailedWrites} />;
}

const styles = StyleSheet.create({
  notice: { ...contentColumn, paddingHorizontal: spacing.lg },
});
