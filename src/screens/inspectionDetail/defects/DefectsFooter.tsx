import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import type { Inspection } from '../../../domain/inspection/inspection';
import { getVerdict } from '../../../domain/inspection/verdict';
import { formatNumber } from '../../../domain/text/numbers';
import { spacing } from '../../../theme';
import { EarlierFindingsCard } from './EarlierFindingsCard';

function getSampleWarnings(inspection: Inspection): string[] {
  return getVerdict(inspection).classResults.flatMap(
    ({ severity, count, plan, exceedsSampleSize }) =>
      plan && exceedsSampleSize
        ? `${formatNumber(count)} units are counted as ${severity}, but the sample has only ${formatNumber(plan.sampleSize)}. Check the quantities.`
        : [],
  );
}

/** Sits below the rows, so that a warning that +1 causes does not move them. */
export function DefectsFooter({ inspection }: { inspection: Inspection }): ReactElement {
  const { defects, status, earlierInspection } = inspection;
  return (
    <View style={[styles.footer, defects.length > 0 && styles.belowRows]}>
      {getSampleWarnings(inspection).map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
      {earlierInspection && <EarlierFindingsCard earlierInspection={earlierInspection} />}
      {defects.length === 0 && (
        <Card style={styles.emptyCard}>
          <Icon
            name={status === 'draft' ? 'search-outline' : 'checkmark-circle-outline'}
            size={30}
            tone="secondary"
          />
          <AppText variant="heading" isCentered>
            {status === 'draft' ? 'No defects yet' : 'No defects found'}
          </AppText>
          {status === 'draft' && (
            <AppText tone="secondary" isCentered>
              When you find one, tap the camera or Add defect.
            </AppText>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  belowRows: { paddingTop: spacing.md },
  emptyCard: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
