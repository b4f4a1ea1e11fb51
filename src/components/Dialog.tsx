import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radius, shadows, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { useAnnouncement } from './useAnnouncement';

export interface DialogButton {
  label: string;
  variant: 'primary' | 'tinted' | 'outlined';
  isDestructive?: boolean;
  onPress: () => void;
}

export interface DialogProps {
  title: string;
  message?: string;
  buttons: readonly DialogButton[];
  onCancel: () => void;
}

/** Drawn by `DialogProvider`. Screens call `useDialog`. */
export function Dialog({ title, message, buttons, onCancel }: DialogProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Overlay label={title} onRequestClose={onCancel}>
      <Animated.View
        entering={FadeIn.duration(durations.short)}
        style={[
          styles.scrim,
          {
            backgroundColor: colors.scrim,
            paddingTop: top + spacing.lg,
            paddingBottom: bottom + spacing.lg,
          },
        ]}
      >
        <View
          testID="dialog"
          role="alertdialog"
          aria-label={title}
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
            <View style={styles.buttons}>
              {buttons.map(({ label, variant, isDestructive, onPress }) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant}
                  size="secondary"
                  tone={isDestructive ? 'critical' : 'primary'}
                  onPress={onPress}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    borderWidth: 1,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: 20 },
  title: { fontSize: 19, lineHeight: 25 },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
