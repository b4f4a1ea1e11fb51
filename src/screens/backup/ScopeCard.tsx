import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';

const SCOPE_LABEL = 'What to back up';
const SCOPE_OPTIONS = [
  { value: 'everything', label: 'Everything' },
  { value: 'dateRange', label: 'Date range' },
] as const;

/** The dates are kept while `kind` is 'everything'. */
export interface ScopeValues {
  kind: (typeof SCOPE_OPTIONS)[number]['value'];
  firstDate: string;
  lastDate: string;
}

interface ScopeCardProps {
  values: ScopeValues;
  onChange: (values: ScopeValues) => void;
}

export function ScopeCard({ values, onChange }: ScopeCardProps): ReactElement {
  const { kind, firstDate, lastDate } = values;
  return (
    <Card>
      <Field label={SCOPE_LABEL}>
        <SegmentedControl
          label={SCOPE_LABEL}
          options={SCOPE_OPTIONS}
          value={kind}
          onChange={(value) => onChange({ ...values, kind: value })}
        />
      </Field>
      {kind === 'dateRange' && (
        <>
          <View style={styles.dates}>
            <DateField
              label="From"
              value={firstDate}
              onChange={(date) => onChange({ ...values, firstDate: date })}
              style={styles.date}
            />
            <DateField
              label="To"
              value={lastDate}
              error={lastDate < firstDate ? 'Choose a date on or after From' : undefined}
              onChange={(date) => onChange({ ...values, lastDate: date })}
              style={styles.date}
            />
          </View>
          <AppText variant="caption" tone="secondary">
            By inspection date. Use a range when the phone has no room for one large file.
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  date: { flexGrow: 1, minWidth: 150 },
});
