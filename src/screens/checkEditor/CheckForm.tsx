import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { RecoveredFormNotice } from '../../components/RecoveredFormNotice';
import { isQuantityCheck, isStandardCheck, type Check } from '../../domain/checks/check';
import { findCheck } from '../../domain/checks/checkEdits';
import { checkFieldsSchema } from '../../domain/checks/checkForm';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../domain/inspection/limits';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useEditorSession } from '../../hooks/useEditorSession';
import { useActions, useInspection } from '../../providers/AppStoreProvider';
import { MeasurementCard } from './MeasurementCard';
import { QuantityFields } from './QuantityFields';
import { ResultField } from './ResultField';

export function CheckForm(): ReactElement {
  const { saveCheckEditor, deleteEditedCheck } = useActions();
  const session = useEditorSession('check');
  const { control, handleSubmit, setFocus } = useEditorForm(session, checkFieldsSchema);
  const { cancel, finishSave } = useEditorExit(session);
  const confirmDelete = useDeleteConfirmation(session);
  const { checkId, values } = session.form;
  const inspection = useInspection(session.inspectionId);
  // Fixed at opening, so that the form does not change while it slides away after Save.
  const [savedCheck] = useState(() => inspection && findCheck(inspection, checkId));
  const isStandard = isStandardCheck(checkId);
  const customTitle = savedCheck ? 'Edit check' : 'Add check';

  async function deleteCheck({ photos }: Check): Promise<void> {
    if (await confirmDelete(photos)) await finishSave(() => deleteEditedCheck());
  }

  return (
    <FormScreen
      title={isStandard ? values.name : customTitle}
      onCancel={cancel}
      onSave={handleSubmit((fields) => finishSave(() => saveCheckEditor(fields)))}
    >
      <RecoveredFormNotice session={session} />
      <Card>
        {!isStandard && (
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="Drop test, colour, weight"
            characterLimit={MAX_SHORT_TEXT_LENGTH}
          />
        )}
        {isQuantityCheck(checkId) && <QuantityFields control={control} setFocus={setFocus} />}
        <ResultField control={control} />
        <FormTextField
          control={control}
          name="note"
          label="Notes"
          placeholder="What did you find?"
          characterLimit={MAX_LONG_TEXT_LENGTH}
          multiline
        />
      </Card>
      <PhotoStrip session={session} />
      <MeasurementCard control={control} setFocus={setFocus} />
      {savedCheck && !isStandard && (
        <Button
          label="Delete check"
          icon="trash-outline"
          variant="destructive"
          onPress={() => void deleteCheck(savedCheck)}
        />
      )}
    </FormScreen>
  );
}
