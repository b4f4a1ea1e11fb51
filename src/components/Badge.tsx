import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  isSolid?: boolean;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  isSolid = false,
  icon,
}: BadgeProps): ReactElement {
  const { color, tint } = useTheme().tones[tone];
  const foreground = isSolid ? 'onTone' : tone;
  return (
    <View style={[styles.badge, { backgroundColor: isSolid ? color : tint }]}>
      {icon && <Icon name={icon} size={15} tone={foreground} />}
      <AppText variant="label" tone={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
