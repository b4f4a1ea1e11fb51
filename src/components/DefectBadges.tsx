import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Defect } from '../domain/defects/defect';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { SeverityBadge } from './SeverityBadge';

interface DefectBadgesProps {
  defect: Defect;
  /** False if the defect's class is not inspected. */
  isCounted: boolean;
}

export function DefectBadges({ defect, isCounted }: DefectBadgesProps): ReactElement {
  return (
    <View style={styles.badges}>
      <SeverityBadge severity={defect.severity} />
      <AppText aria-label={`Quantity ${defect.quantity}`} weight="semibold" isTabular>
        {`× ${defect.quantity}`}
      </AppText>
      {!isCounted && <Badge label="Not counted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
