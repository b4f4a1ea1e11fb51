import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Card } from '../../components/Card';
import { AqlPicker } from '../../components/plan/AqlPicker';
import { InspectionTypePicker } from '../../components/plan/InspectionTypePicker';
import { LevelControl } from '../../components/plan/LevelControl';
import { LotSizeField } from '../../components/plan/LotSizeField';
import { AQLS } from '../../domain/sampling/parameters';
import { getSamplingPlan } from '../../domain/sampling/samplingPlan';
import type { Settings } from '../../domain/settings/settings';
import { useActions, useAppState } from '../../providers/AppStoreProvider';
import { spacing, useFontScale } from '../../theme';
import { useSamplingInputs } from './useSamplingInputs';

/** The text is stored with the settings, which a pasted document could make too large to read. */
const MAX_LOT_SIZE_TEXT_LENGTH = 100;
const MIN_LOT_SIZE_WIDTH = 140;

interface CalculatorInputsCardProps {
  lotSizeRef: Ref<TextInput>;
  /** Makes an empty lot size an error. */
  isLotSizeRequired: boolean;
}

export function CalculatorInputsCard({
  lotSizeRef,
  isLotSizeRequired,
}: CalculatorInputsCardProps): ReactElement {
  const values = useAppState(({ settings }) => settings.calculatorInputs);
  const inputs = useSamplingInputs();
  const fontScale = useFontScale();
  const actions = useActions();

  function setValues(changes: Partial<Settings['calculatorInputs']>): void {
    void actions.updateSettings({ calculatorInputs: { ...values, ...changes } });
  }

  return (
    <Card>
      <View style={styles.row}>
        <LotSizeField
          ref={lotSizeRef}
          value={values.lotSizeText}
          onChangeText={(text) =>
            setValues({ lotSizeText: text.slice(0, MAX_LOT_SIZE_TEXT_LENGTH) })
          }
          isRequired={isLotSizeRequired}
          style={[styles.lotSize, { flexBasis: MIN_LOT_SIZE_WIDTH * fontScale }]}
        />
        <AqlPicker
          label="AQL"
          sheetTitle="AQL"
          options={AQLS}
          value={values.aql}
          valueText={values.aql}
          onChange={(aql) => setValues({ aql })}
          getPlan={(aql) => inputs && getSamplingPlan({ ...inputs, aql })}
          style={styles.aql}
        />
      </View>
      <LevelControl
        value={values.level}
        onChange={(level) => setValues({ level })}
        accessory={
          <InspectionTypePicker
            value={values.inspectionType}
            onChange={(inspectionType) => setValues({ inspectionType })}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  lotSize: { flexGrow: 1 },
  aql: { flexGrow: 1, minWidth: 92 },
});
