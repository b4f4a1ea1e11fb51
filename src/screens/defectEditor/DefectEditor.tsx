import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { RecoveredFormNotice } from '../../components/RecoveredFormNotice';
import { findDefect } from '../../domain/defects/defectEdits';
import { defectFieldsSchema } from '../../domain/defects/defectForm';
import { MAX_LONG_TEXT_LENGTH } from '../../domain/inspection/limits';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useEditorSession } from '../../hooks/useEditorSession';
import { DescriptionField } from './DescriptionField';
import { QuantityField } from './QuantityField';
import { SeverityField } from './SeverityField';
import { useDefectCommands } from './useDefectCommands';
import { useDefectContext } from './useDefectContext';

export function DefectEditor(): ReactElement {
  const session = useEditorSession('defect');
  const { defectId } = session.form;
  const { inspection, descriptionIndex } = useDefectContext(session.inspectionId);
  const { control, handleSubmit } = useEditorForm(session, defectFieldsSchema);
  const { cancel, saveDefect, deleteDefect } = useDefectCommands(session, inspection);
  const savedDefect = findDefect(inspection, defectId);

  return (
    <FormScreen
      title={savedDefect ? 'Edit defect' : 'Add defect'}
      onCancel={cancel}
      onSave={handleSubmit(saveDefect)}
    >
      <RecoveredFormNotice session={session} />
      <PhotoStrip session={session} />
      <Card>
        <SeverityField control={control} inspection={inspection} isSaved={!!savedDefect} />
        <DescriptionField control={control} inspection={inspection} index={descriptionIndex} />
        <QuantityField control={control} inspection={inspection} defectId={defectId} />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Carton numbers, size, position"
          characterLimit={MAX_LONG_TEXT_LENGTH}
          isCounterPinned
          multiline
        />
      </Card>
      {savedDefect && (
        <Button
          label="Delete defect"
          variant="destructive"
          icon="trash-outline"
          onPress={() => void deleteDefect(savedDefect)}
        />
      )}
    </FormScreen>
  );
}
