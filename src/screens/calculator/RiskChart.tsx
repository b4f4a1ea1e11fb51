import { useMemo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { getCurveProbability, type RiskCurve } from '../../domain/sampling/riskCurve';
import { getRateUnit } from '../../domain/sampling/riskText';
import { formatNumber } from '../../domain/text/numbers';
import { fontFamilies, useTheme } from '../../theme';

export const CHART_HEIGHT = 124;
const PLOT = { left: 40, right: 18, top: 10, bottom: CHART_HEIGHT - 24 };
const SEGMENT_COUNT = 64;

function getX(curve: RiskCurve, width: number, rate: number): number {
  return PLOT.left + (rate / curve.maxRate) * (width - PLOT.left - PLOT.right);
}

export function getRateAtX(curve: RiskCurve, width: number, x: number): number {
  return ((x - PLOT.left) / (width - PLOT.left - PLOT.right)) * curve.maxRate;
}

function getY(probability: number): number {
  return PLOT.bottom - probability * (PLOT.bottom - PLOT.top);
}

function getCurvePath(curve: RiskCurve, width: number): string {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const rate = (index / SEGMENT_COUNT) * curve.maxRate;
    return `${getX(curve, width, rate)},${getY(getCurveProbability(curve, rate))}`;
  });
  return `M${points.join('L')}`;
}

interface RiskChartProps {
  curve: RiskCurve;
  /** The marker's position. */
  rate: number;
  width: number;
}

export function RiskChart({ curve, rate, width }: RiskChartProps): ReactElement {
  const { colors, tones } = useTheme();
  const { color, tint } = tones.primary;
  const path = useMemo(() => getCurvePath(curve, width), [curve, width]);
  const markerX = getX(curve, width, rate);
  const markerY = getY(getCurveProbability(curve, rate));
  const labelProps = { fill: colors.textSecondary, fontFamily: fontFamilies.regular, fontSize: 12 };
  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      <Path d={`${path}V${PLOT.bottom}H${PLOT.left}Z`} fill={tint} />
      {[0, 0.5, 1].map((probability) => {
        const y = getY(probability);
        return (
          <G key={probability}>
            <Line
              x1={PLOT.left}
              x2={width - PLOT.right}
              y1={y}
              y2={y}
              stroke={colors.border}
              strokeOpacity={0.6}
            />
            <Text {...labelProps} x={PLOT.left - 6} y={y + 4} textAnchor="end">
              {`${100 * probability}%`}
            </Text>
          </G>
        );
      })}
      {curve.tickRates.map((tickRate) => (
        <Text
          key={tickRate}
          {...labelProps}
          x={getX(curve, width, tickRate)}
          y={CHART_HEIGHT - 4}
          textAnchor="middle"
        >
          {`${formatNumber(tickRate)}${getRateUnit(curve)}`}
        </Text>
      ))}
      <Path d={path} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
      <Line
        x1={markerX}
        x2={markerX}
        y1={markerY}
        y2={PLOT.bottom}
        stroke={color}
        strokeDasharray="3 3"
      />
      <Circle
        cx={markerX}
        cy={markerY}
        r={7}
        fill={colors.surface}
        stroke={color}
        strokeWidth={3}
      />
    </Svg>
  );
}
