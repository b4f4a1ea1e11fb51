import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { VerdictCard } from '../../../components/verdict/VerdictCard';
import { VerdictNotices } from '../../../components/verdict/VerdictNotices';
import type { Inspection } from '../../../domain/inspection/inspection';
import { getVerdict } from '../../../domain/inspection/verdict';
import { spacing } from '../../../theme';
import { useCompletion } from '../useCompletion';
import { SignOffRow } from './SignOffRow';

/** On a narrower screen the two buttons share a row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

export function InspectionSummary({ inspection }: { inspection: Inspection }): ReactElement {
  const navigation = useNavigation();
  const { markComplete } = useCompletion(inspection);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const isDraft = inspection.status === 'draft';
  const verdict = getVerdict(inspection);
  return (
    <View style={styles.summary}>
      <VerdictCard inspection={inspection} verdict={verdict} isHeightFixed={isDraft} />
      <VerdictNotices verdict={verdict} checks={inspection.checks} />
      {inspection.signOff && (
        <SignOffRow inspectionId={inspection.id} signOff={inspection.signOff} />
      )}
      {isDraft && (
        <View style={styles.buttons}>
          <Button
            label="Mark complete"
            icon={hasIcons ? 'checkmark-done-outline' : undefined}
            variant="outlined"
            onPress={() => void markComplete()}
            style={styles.button}
          />
          <Button
            label="Export PDF"
            icon={hasIcons ? 'document-text-outline' : undefined}
            variant="outlined"
            onPress={() => navigation.navigate('Report', { inspectionId: inspection.id })}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
