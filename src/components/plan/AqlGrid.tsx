import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClassAql } from '../../domain/inspection/classPlans';
import type { ClassAql } from '../../domain/inspection/inspection';
import { formatPlan } from '../../domain/sampling/planText';
import type { SamplingPlan } from '../../domain/sampling/samplingPlan';
import { formatNumber } from '../../domain/text/numbers';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface AqlGridProps<Value extends ClassAql> {
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  /** Returns null if there is no lot size, or if `aql` has no plan. */
  getPlan: (aql: Value) => SamplingPlan | null;
}

export function AqlGrid<Value extends ClassAql>({
  options,
  value,
  onChange,
  getPlan,
  columnCount,
}: AqlGridProps<Value> & { columnCount: number }): ReactElement {
  const { colors, tones } = useTheme();
  const minWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {options.map((option) => {
        const isSelected = option === value;
        const plan = getPlan(option);
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={formatClassAql(option)}
            aria-checked={isSelected}
            accessibilityHint={plan ? formatPlan(plan) : undefined}
            onPress={() => onChange(option)}
            style={[styles.cell, { minWidth }]}
          >
            <View
              style={[
                styles.tile,
                { backgroundColor: isSelected ? tones.primary.color : colors.fill },
              ]}
            >
              <AppText weight="semibold" tone={isSelected ? 'onTone' : 'default'}>
                {formatClassAql(option)}
              </AppText>
              {plan && (
                <AppText variant="caption" tone={isSelected ? 'onTone' : 'secondary'}>
                  {`n ${formatNumber(plan.sampleSize)} · ${plan.ac}/${plan.re}`}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
});
