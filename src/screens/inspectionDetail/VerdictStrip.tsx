import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HEADER_MAX_FONT_SCALE } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { VERDICT_APPEARANCES } from '../../components/VerdictBadge';
import { HOLD_LABEL, isOnHold } from '../../domain/checks/checkSummary';
import type { Inspection } from '../../domain/inspection/inspection';
import { getVerdict, VERDICT_LABELS } from '../../domain/inspection/verdict';
import { spacing, useTheme } from '../../theme';

export const VERDICT_STRIP_HEIGHT = 32;

const HOLD_APPEARANCE = { tone: 'warning', icon: 'hand-left-outline' } as const;

/** Keeps the verdict in view once its card has scrolled away. A screen reader reads the card. */
export function VerdictStrip({ inspection }: { inspection: Inspection }): ReactElement {
  const { tones } = useTheme();
  const { outcome, reason } = getVerdict(inspection);
  const isHeld = isOnHold(outcome, inspection.checks);
  const { tone, icon } = isHeld ? HOLD_APPEARANCE : VERDICT_APPEARANCES[outcome];
  const textProps = { tone, numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };
  return (
    <View
      aria-hidden
      testID="verdict-strip"
      style={[styles.strip, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="label" weight="bold" {...textProps}>
        {VERDICT_LABELS[outcome]}
      </AppText>
      <AppText variant="caption" {...textProps} style={styles.reason}>
        {isHeld ? HOLD_LABEL : reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: VERDICT_STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  reason: { flex: 1 },
});
