import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { ReadOnlyPhotoStrip } from '../../components/photos/PhotoStrip';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SeverityBadge } from '../../components/SeverityBadge';
import { findDefect } from '../../domain/defects/defectEdits';
import { getClassPlans } from '../../domain/inspection/classPlans';
import { REFUSAL_MESSAGES } from '../../domain/inspection/refusal';
import { useInspection } from '../../providers/AppStoreProvider';
import { spacing } from '../../theme';

interface ReadOnlyDefectProps {
  inspectionId: string;
  defectId: string;
}

export function ReadOnlyDefect({ inspectionId, defectId }: ReadOnlyDefectProps): ReactElement {
  const inspection = useInspection(inspectionId);
  const defect = inspection && findDefect(inspection, defectId);
  const header = <ScreenHeader title="Defect" subtitle={inspection?.title} />;
  if (!defect) {
    return (
      <ScrollScreen header={header}>
        <Notice message={REFUSAL_MESSAGES.defectNotFound} />
      </ScrollScreen>
    );
  }

  const { severity, description, quantity, notes, photos } = defect;
  const isUncounted = severity !== null && getClassPlans(inspection)[severity] === null;
  return (
    <ScrollScreen header={header}>
      <Card>
        <AppText role="heading" variant="title" selectable>
          {description}
        </AppText>
        <View style={styles.badges}>
          <SeverityBadge severity={severity} />
          <AppText aria-label={`Quantity ${quantity}`} weight="semibold" isTabular>
            {`× ${quantity}`}
          </AppText>
          {isUncounted && <Badge label="Not counted" />}
        </View>
        {notes !== '' && (
          <>
            <Divider />
            <Field label="Notes">
              <AppText variant="input" selectable>
                {notes}
              </AppText>
            </Field>
          </>
        )}
      </Card>
      <Card>
        <ReadOnlyPhotoStrip photos={photos} />
      </Card>
      <Notice tone="neutral" icon="lock-closed-outline" message={REFUSAL_MESSAGES.readOnly} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
