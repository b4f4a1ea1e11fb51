import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { VERDICT_LABELS, type Verdict } from '../../domain/inspection/verdict';
import { durations, spacing, typography, useFontScale, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { VERDICT_APPEARANCES } from '../VerdictBadge';

const REASON_LINE_COUNT = 2;
const TEXT_HEIGHT =
  typography.heading.lineHeight + REASON_LINE_COUNT * typography.caption.lineHeight;

interface VerdictBandProps {
  verdict: Verdict;
  /** Follows the reason, such as "completed 16:20". */
  suffix: string | null;
  isHeightFixed: boolean;
}

export function VerdictBand({ verdict, suffix, isHeightFixed }: VerdictBandProps): ReactElement {
  const { outcome, reason } = verdict;
  const { tone, icon } = VERDICT_APPEARANCES[outcome];
  const { tones } = useTheme();
  const fontScale = useFontScale();
  return (
    <Animated.View
      key={outcome}
      entering={FadeIn.duration(durations.medium)}
      accessible
      testID="verdict"
      style={[styles.band, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={28} tone={tone} />
      <View style={[styles.text, { minHeight: TEXT_HEIGHT * fontScale }]}>
        <AppText variant="heading" weight="bold" tone={tone}>
          {VERDICT_LABELS[outcome]}
        </AppText>
        <AppText
          variant="caption"
          tone={tone}
          numberOfLines={isHeightFixed ? REASON_LINE_COUNT : undefined}
        >
          {suffix ? `${reason} · ${suffix}` : reason}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, justifyContent: 'center' },
});
