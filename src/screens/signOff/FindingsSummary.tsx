import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { CheckResultBadge } from '../../components/CheckResultBadge';
import { ListRow } from '../../components/ListRow';
import { SeverityBadge } from '../../components/SeverityBadge';
import { VerdictCard } from '../../components/verdict/VerdictCard';
import { VerdictNotices } from '../../components/verdict/VerdictNotices';
import { formatCheckFindings } from '../../domain/checks/checkText';
import type { Defect } from '../../domain/defects/defect';
import type { Inspection } from '../../domain/inspection/inspection';
import { getVerdict } from '../../domain/inspection/verdict';
import { formatDate } from '../../domain/text/dates';
import { formatNumber } from '../../domain/text/numbers';
import { spacing } from '../../theme';

/** Keeps the signatures within reach below a long list. */
const COLLAPSED_DEFECT_COUNT = 10;

function DefectsCard({ defects }: { defects: readonly Defect[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDefects = isExpanded ? defects : defects.slice(0, COLLAPSED_DEFECT_COUNT);
  return (
    <Card>
      <CardHeader title="Defects found" />
      {defects.length === 0 && <AppText tone="secondary">None</AppText>}
      {visibleDefects.map(({ id, description, quantity, severity }) => (
        <View key={id} style={styles.defect}>
          <AppText
            style={styles.description}
          >{`${description} ×\u00a0${formatNumber(quantity)}`}</AppText>
          <SeverityBadge severity={severity} />
        </View>
      ))}
      {visibleDefects.length < defects.length && (
        <Button
          label={`Show all ${defects.length} defects`}
          variant="tinted"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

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
      <DefectsCard defects={defects} />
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
  defect: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
  checks: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
