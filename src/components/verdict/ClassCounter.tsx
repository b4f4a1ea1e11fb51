import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { SEVERITY_LABELS } from '../../domain/inspection/severity';
import type { ClassResult } from '../../domain/inspection/verdict';
import { formatNumber } from '../../domain/text/numbers';
import { durations, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

const RING_SIZE = 62;
const STROKE_WIDTH = 6;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, strokeWidth: STROKE_WIDTH };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that fills as the class's count approaches Re. */
export function ClassCounter({ result }: { result: ClassResult }): ReactElement {
  const { severity, plan, count, state } = result;
  const { colors, tones } = useTheme();
  const isOverLimit = state === 'overLimit';
  const targetProgress = plan ? Math.min(count / plan.re, 1) : 0;
  const progress = useSharedValue(targetProgress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(targetProgress, { duration: durations.medium }));
  }, [progress, targetProgress]);

  const countText = formatNumber(count);
  const limitText = plan ? `Reject at ${plan.re}` : 'Not inspected';
  return (
    <View
      accessible
      role="img"
      aria-label={`${SEVERITY_LABELS[severity]}: ${countText} found. ${limitText}`}
      style={styles.counter}
    >
      <View style={styles.ring}>
        <View style={styles.arcs}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle
              {...RING}
              stroke={colors.fill}
              fill={isOverLimit ? tones.critical.tint : 'none'}
            />
            {targetProgress > 0 && (
              <AnimatedCircle
                {...RING}
                animatedProps={arcProps}
                fill="none"
                stroke={tones[isOverLimit ? 'critical' : severity].color}
                strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
                strokeLinecap="round"
              />
            )}
          </Svg>
        </View>
        <AppText
          variant="title"
          tone={plan ? 'default' : 'secondary'}
          isTabular
          maxFontSizeMultiplier={countText.length > 2 ? 1 : 1.4}
          style={countText.length > 3 && { fontSize: 74 / countText.length }}
        >
          {countText}
        </AppText>
      </View>
      <AppText weight="semibold" tone={plan ? severity : 'secondary'} maxFontSizeMultiplier={1.6}>
        {SEVERITY_LABELS[severity]}
      </AppText>
      <AppText variant="caption" tone="secondary" isCentered maxFontSizeMultiplier={1.4}>
        {limitText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1, alignItems: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
