import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps {
  icon?: IconName;
  tone?: Tone;
  /** A drawing, in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Has a screen reader announce the title and message when they appear or change. */
  isAlert?: boolean;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'primary',
  illustration,
  title,
  message,
  isAlert = false,
  children,
}: EmptyStateProps): ReactElement {
  const { tones } = useTheme();
  useAnnouncement(isAlert ? `${title}. ${message}` : undefined);
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration}
        {icon && (
          <View style={[styles.iconCircle, { backgroundColor: tones[tone].tint }]}>
            <Icon name={icon} size={34} tone={tone} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="input" tone="secondary" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  picture: { alignItems: 'center', marginBottom: spacing.md },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
