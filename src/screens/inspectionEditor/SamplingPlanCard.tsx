import type { ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { CLASS_PICKER_WIDTH, ClassAqlRows } from '../../components/plan/ClassAqlRows';
import { InspectionTypePicker } from '../../components/plan/InspectionTypePicker';
import { LevelControl } from '../../components/plan/LevelControl';
import { LotSizeField } from '../../components/plan/LotSizeField';
import {
  AQL_FIELD_NAMES,
  getClassPlans,
  getCountingNotes,
  getTotalSampleSize,
  hasInspectedClass,
  type ClassAqls,
} from '../../domain/inspection/classPlans';
import type { PlanParameters } from '../../domain/inspection/inspection';
import { parseLotSize } from '../../domain/sampling/lotSize';
import { getCodeLetter, hasGap } from '../../domain/sampling/samplingPlan';
import { formatNumber } from '../../domain/text/numbers';
import { spacing, useFontScale } from '../../theme';
import type { InspectionFormApi } from './formTypes';

function PullBadge({ parameters }: { parameters: PlanParameters }): ReactElement {
  const sampleSize = formatNumber(getTotalSampleSize(getClassPlans(parameters)));
  const codeLetter = getCodeLetter(parameters.lotSize, parameters.level);
  return <Badge tone="primary" label={`Pull ${sampleSize} · letter ${codeLetter}`} />;
}

function PlanNotes({ parameters }: { parameters: PlanParameters }): ReactElement {
  const { lotSize } = parameters;
  const plans = getClassPlans(parameters);
  return (
    <>
      {getTotalSampleSize(plans) === lotSize && (
        <Notice
          icon="layers-outline"
          title="Inspect 100%"
          message={`The sample is the whole lot of ${formatNumber(lotSize)} units.`}
        />
      )}
      {getCountingNotes(parameters).map((note) => (
        <Notice key={note} tone="primary" message={note} />
      ))}
      {Object.values(plans).some((plan) => plan && hasGap(plan)) && (
        <Notice
          tone="neutral"
          message="A count between Ac and Re also accepts the lot, but the next lot returns to normal inspection."
        />
      )}
    </>
  );
}

export function SamplingPlanCard({ form }: { form: InspectionFormApi }): ReactElement {
  const { control, setValue, trigger } = form;
  const fontScale = useFontScale();
  const { errors, isSubmitted } = useFormState({ control });
  const [lotSizeText, level, inspectionType, aqlCritical, aqlMajor, aqlMinor] = useWatch({
    control,
    name: ['lotSize', 'level', 'inspectionType', 'aqlCritical', 'aqlMajor', 'aqlMinor'],
  });
  const aqls = { aqlCritical, aqlMajor, aqlMinor };
  const lotSize = parseLotSize(lotSizeText);
  const lot = lotSize.ok ? { lotSize: lotSize.value, level, inspectionType } : undefined;
  const parameters = lot && hasInspectedClass(aqls) ? { ...lot, ...aqls } : undefined;

  function setAqls(changes: Partial<ClassAqls>): void {
    for (const name of Object.values(AQL_FIELD_NAMES)) setValue(name, changes[name] ?? aqls[name]);
    // The rule that spans the three classes reports its error on the last.
    void trigger('aqlMinor');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          Sampling plan
        </AppText>
        {parameters && <PullBadge parameters={parameters} />}
      </View>
      <View style={styles.lotSizeRow}>
        <AppText variant="label" tone="secondary" style={styles.lotSizeLabel}>
          Lot size
        </AppText>
        <Controller
          control={control}
          name="lotSize"
          render={({ field: { ref, onChange, onBlur } }) => (
            <LotSizeField
              ref={ref}
              value={lotSizeText}
              onChangeText={onChange}
              onBlur={onBlur}
              isRequired={isSubmitted}
              isLabelHidden
              style={[styles.lotSizeField, { flexBasis: CLASS_PICKER_WIDTH * fontScale }]}
            />
          )}
        />
      </View>
      <LevelControl
        value={level}
        onChange={(value) => setValue('level', value)}
        accessory={
          <InspectionTypePicker
            value={inspectionType}
            onChange={(value) => setValue('inspectionType', value)}
          />
        }
      />
      <ClassAqlRows aqls={aqls} onChange={setAqls} lot={lot} error={errors.aqlMinor?.message} />
      {parameters && <PlanNotes parameters={parameters} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  lotSizeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  lotSizeLabel: { flexGrow: 1000, paddingTop: 15, paddingBottom: spacing.xs },
  lotSizeField: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 24,
  },
});
