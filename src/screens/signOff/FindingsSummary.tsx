import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { CheckResultBadge } from '../../components/CheckResultBadge';
import { FindingList } from '../../components/FindingList';
import { ListRow } from '../../components/ListRow';
import { VerdictCard } from '../../components/verdict/VerdictCard';
import { VerdictNotices } from '../../components/verdict/VerdictNotices';
import { formatCheckFindings } from '../../domain/checks/checkText';
import type { Inspection } from '../../domain/inspection/inspection';
import { getVerdict } from '../../domain/inspection/verdict';
import { formatDate } from '../../domain/text/dates';
import { spacing } from '../../theme';

// Memoized, so that typing a name does not render the findings again.
export const FindingsSummary = memo(function FindingsSummary({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const { title, supplier, reference, inspectionDate, defects, checks, remarks } = inspection;
  const verdict = getVerdict({ ...inspection, status: 'completed' });
  const setChecks = checks.filter(({ result }) => result !== null);
  return (
    <>
      <View style={styles.identification}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText tone="secondary">
          {[supplier, reference, formatDate(inspectionDate)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <VerdictCard inspection={inspection} verdict={verdict} />
      <VerdictNotices checks={checks} verdict={verdict} />
      <Card>
        <CardHeader title="Defects found" />
        {defects.length === 0 && <AppText tone="secondary">None</AppText>}
        <FindingList defects={defects} />
      </Card>
      {setChecks.length > 0 && (
        <Card>
          <CardHeader title="Checks" />
          <View style={styles.checks}>
            {setChecks.map((check) => (
              <ListRow
                key={check.id}
                title={check.name}
                subtitle={formatCheckFindings(check)}
                trailing={<CheckResultBadge result={check.result} />}
              />
            ))}
          </View>
        </Card>
      )}
      {remarks !== '' && (
        <Card>
          <CardHeader title="Remarks" />
          <AppText>{remarks}</AppText>
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  identification: { gap: 2, paddingVertical: spacing.xs },
  checks: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
