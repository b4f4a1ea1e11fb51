import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DefectBadges } from '../../components/DefectBadges';
import { Field } from '../../components/Field';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { ReadOnlyScreen } from '../../components/ReadOnlyScreen';
import { findDefect } from '../../domain/defects/defectEdits';
import { isDefectCounted } from '../../domain/inspection/classPlans';
import { useInspection } from '../../providers/AppStoreProvider';

interface ReadOnlyDefectProps {
  inspectionId: string;
  defectId: string;
}

export function ReadOnlyDefect({
  inspectionId,
  defectId,
}: ReadOnlyDefectProps): ReactElement | null {
  const inspection = useInspection(inspectionId);
  const defect = inspection && findDefect(inspection, defectId);
  if (!defect) return null;
  return (
    <ReadOnlyScreen title="Defect" subtitle={inspection.title}>
      <Card>
        <AppText role="heading" variant="title" selectable>
          {defect.description}
        </AppText>
        <DefectBadges defect={defect} isCounted={isDefectCounted(inspection, defect)} />
        {defect.notes !== '' && (
          <Field label="Notes">
            <AppText variant="input" selectable>
              {defect.notes}
            </AppText>
          </Field>
        )}
        {defect.photos.length > 0 && (
          <Field label="Photos">
            <PhotoGrid photos={defect.photos} />
          </Field>
        )}
      </Card>
    </ReadOnlyScreen>
  );
}
