import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, radius, sizes, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: readonly { label: string; onPress: () => void }[];
  /** Has a screen reader announce the notice when it appears or changes. */
  isAlert?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone = 'warning',
  icon = tone === 'warning' || tone === 'critical'
    ? 'alert-circle-outline'
    : 'information-circle-outline',
  title,
  message,
  actions = [],
  isAlert = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: NoticeProps): ReactElement {
  const { tones } = useTheme();
  const textProps = { tone, maxFontSizeMultiplier: maxFontScale };
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.body}>
        <View style={styles.text}>
          {title ? (
            <AppText weight="bold" {...textProps} style={styles.font}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText weight="medium" {...textProps} style={styles.font}>
              {message}
            </AppText>
          ) : null}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} aria-label={label} onPress={onPress} style={styles.action}>
                <AppText weight="bold" {...textProps} style={[styles.font, styles.actionLabel]}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.input,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: '55%' },
  font: { fontSize: 14, lineHeight: 19 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    maxWidth: '100%',
    marginVertical: -spacing.sm,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
