import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AQL_FIELD_NAMES,
  formatClassAql,
  getClassPlans,
  isTableAql,
  type ClassAqls,
} from '../../domain/inspection/classPlans';
import {
  classAqlEntries,
  type ClassAql,
  type PlanParameters,
} from '../../domain/inspection/inspection';
import { SEVERITIES, SEVERITY_LABELS, type Severity } from '../../domain/inspection/severity';
import { formatPlan } from '../../domain/sampling/planText';
import type { SamplingPlan } from '../../domain/sampling/samplingPlan';
import { spacing, useFontScale } from '../../theme';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { AqlPicker } from './AqlPicker';

/** Holds the longest value, "Not inspected", so that the pickers are equally wide. */
export const CLASS_PICKER_WIDTH = 158;
const MIN_LABEL_WIDTH = 84;
/** Holds a plan on one line. On a narrow phone the picker moves below it. */
const MIN_PLAN_WIDTH = 128;

interface ClassAqlRowsProps {
  aqls: ClassAqls;
  onChange: (changes: Partial<ClassAqls>) => void;
  /** With it, each row and each option shows its plan. */
  lot?: Omit<PlanParameters, keyof ClassAqls>;
  error?: string;
}

function formatPickerValue(aql: ClassAql): string {
  return isTableAql(aql) ? `AQL ${aql}` : formatClassAql(aql);
}

export function ClassAqlRows({ aqls, onChange, lot, error }: ClassAqlRowsProps): ReactElement {
  const fontScale = useFontScale();
  const textWidth = (lot ? MIN_PLAN_WIDTH : MIN_LABEL_WIDTH) * fontScale;

  function getPlan(severity: Severity, aql: ClassAql): SamplingPlan | null {
    if (!lot) return null;
    return getClassPlans({ ...aqls, ...lot, [AQL_FIELD_NAMES[severity]]: aql })[severity];
  }

  return (
    <View style={styles.rows}>
      {SEVERITIES.map((severity) => {
        const fieldName = AQL_FIELD_NAMES[severity];
        const label = SEVERITY_LABELS[severity];
        const plan = getPlan(severity, aqls[fieldName]);
        return (
          <View key={severity} style={styles.row}>
            <View style={[styles.text, { flexBasis: textWidth }]}>
              <AppText weight="semibold" tone={severity}>
                {label}
              </AppText>
              {plan && (
                <AppText variant="caption" tone="secondary">
                  {formatPlan(plan)}
                </AppText>
              )}
              {plan?.redirected && (
                <AppText variant="caption" weight="medium" tone="primary">
                  {`Arrow: ${plan.codeLetter} to ${plan.planLetter}`}
                </AppText>
              )}
            </View>
            <AqlPicker<ClassAql>
              label={label}
              isLabelHidden
              sheetTitle={`AQL for ${severity} defects`}
              options={classAqlEntries[fieldName].options}
              value={aqls[fieldName]}
              valueText={formatPickerValue(aqls[fieldName])}
              onChange={(aql) => onChange({ [fieldName]: aql })}
              getPlan={(aql) => getPlan(severity, aql)}
              style={[styles.picker, { flexBasis: CLASS_PICKER_WIDTH * fontScale }]}
            />
          </View>
        );
      })}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // The text takes the spare width; the picker fills its line only after wrapping.
  text: { flexGrow: 1000 },
  picker: { flexGrow: 1, maxWidth: '100%' },
});
