import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatLevel } from '../../domain/sampling/parameters';
import { formatArrowNote, formatPlan } from '../../domain/sampling/planText';
import {
  getCodeLetter,
  getLetterSampleSize,
  getSamplingPlan,
  type SamplingInputs,
} from '../../domain/sampling/samplingPlan';
import { formatNumber } from '../../domain/text/numbers';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { TABLE_MAX_FONT_SCALE } from './GridCell';
import { LookupTable } from './LookupTable';
import { getCodeLetterTableModel, getPlanTableModel } from './tableModels';

const TABLE_OPTIONS = [
  { value: 'codeLetter', label: '1. Letter' },
  { value: 'plan', label: '2. Plan' },
] as const;

interface Summary {
  result: string;
  explanation: string;
}

function getCodeLetterSummary({ lotSize, level }: SamplingInputs): Summary {
  return {
    result: `Code letter ${getCodeLetter(lotSize, level)}`,
    explanation: `The row for a lot of ${formatNumber(lotSize)}, in the column for level ${formatLevel(level)}.`,
  };
}

function getPlanSummary(inputs: SamplingInputs): Summary {
  const plan = getSamplingPlan(inputs);
  const sampleSize = getLetterSampleSize(plan.planLetter, inputs.inspectionType);
  const lookup = plan.redirected
    ? `${formatArrowNote(plan, inputs.aql)} Use that row’s n too.`
    : `The row for letter ${plan.codeLetter}, in the column for AQL ${inputs.aql}. Cells show Ac/Re.`;
  const cap = plan.fullInspection
    ? ` The lot has ${formatNumber(inputs.lotSize)} units, so inspect 100%.`
    : '';
  return { result: formatPlan({ ...plan, sampleSize }), explanation: lookup + cap };
}

export function SamplingTableScreen({
  route: { params: inputs },
}: RootScreenProps<'SamplingTable'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [tableName, setTableName] = useState<'codeLetter' | 'plan'>('plan');
  const isPlanTable = tableName === 'plan';
  const { result, explanation } = isPlanTable
    ? getPlanSummary(inputs)
    : getCodeLetterSummary(inputs);
  const subtitle = `Lot ${formatNumber(inputs.lotSize)} · level ${formatLevel(inputs.level)} · ${inputs.inspectionType}`;
  return (
    <Screen header={<ScreenHeader title="Z1.4 tables" subtitle={subtitle} />}>
      <View style={[styles.content, { paddingBottom: bottom + spacing.md }]}>
        <SegmentedControl
          kind="tabs"
          label="Table"
          options={TABLE_OPTIONS}
          value={tableName}
          onChange={setTableName}
        />
        <View>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}>
            {result}
          </AppText>
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}>
            {explanation}
          </AppText>
        </View>
        <Card isFlush style={styles.table}>
          <LookupTable
            key={tableName}
            model={isPlanTable ? getPlanTableModel(inputs) : getCodeLetterTableModel(inputs)}
          />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  table: { flexShrink: 1 },
});
