import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Defect } from '../domain/defects/defect';
import { spacing, useFontScale } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Button } from './Button';
import { SeverityBadge } from './SeverityBadge';

/** Keeps what follows a long list within reach. */
const COLLAPSED_DEFECT_COUNT = 10;
/** With large text, the badge moves below a description that would be narrower than this. */
const MIN_TEXT_WIDTH = 120;

interface FindingListProps {
  defects: readonly Pick<Defect, 'description' | 'severity' | 'quantity'>[];
  failedCheckNames?: readonly string[];
}

function Finding({ text, badge }: { text: string; badge: ReactElement }): ReactElement {
  return (
    <View accessible style={styles.finding}>
      <AppText style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * useFontScale() }]}>
        {text}
      </AppText>
      {badge}
    </View>
  );
}

export function FindingList({ defects, failedCheckNames = [] }: FindingListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDefects = isExpanded ? defects : defects.slice(0, COLLAPSED_DEFECT_COUNT);
  return (
    <>
      {visibleDefects.map(({ description, severity, quantity }, index) => (
        <Finding
          key={index}
          text={`${description} ×\u00a0${quantity}`}
          badge={<SeverityBadge severity={severity} />}
        />
      ))}
      {visibleDefects.length < defects.length && (
        <Button
          label={`Show all ${defects.length} defects`}
          variant="tinted"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {failedCheckNames.map((name, index) => (
        <Finding key={index} text={name} badge={<Badge label="Failed check" tone="critical" />} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  finding: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1 },
});
