import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import { BottomBar } from './BottomBar';
import { Screen } from './Screen';

interface ScrollScreenProps {
  header?: ReactNode;
  /** The buttons of the bottom bar. */
  actions?: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  contentRef?: Ref<View>;
  /** Cards, which get the screen's padding and the gap between them. */
  children: ReactNode;
}

/** A `Screen` that scrolls and keeps the focused input above the keyboard and the bottom bar. */
export function ScrollScreen({
  header,
  actions,
  scrollViewRef,
  contentRef,
  children,
}: ScrollScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <Screen
      header={header}
      footer={actions ? <BottomBar onHeightChange={setBarHeight}>{actions}</BottomBar> : null}
    >
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        // Leaves room for the error or suggestions under the focused input.
        bottomOffset={(actions ? barHeight : 0) + sizes.control}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: spacing.lg + (actions ? 0 : bottom) }]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
