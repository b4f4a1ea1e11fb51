import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { RecoveredFormNotice } from '../../components/RecoveredFormNotice';
import { isQuantityCheck, isStandardCheck } from '../../domain/checks/check';
import { findCheck } from '../../domain/checks/checkEdits';
import { checkFieldsSchema } from '../../domain/checks/checkForm';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../domain/inspection/limits';
import { formatCount } from '../../domain/text/numbers';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useEditorSession } from '../../hooks/useEditorSession';
import { useActions, useInspection } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { MeasurementCard } from './MeasurementCard';
import { QuantityFields } from './QuantityFields';
import { ResultField } from './ResultField';

export function CheckForm(): ReactElement {
  const { saveCheckEditor, deleteEditedCheck } = useActions();
  const { confirm } = useDialog();
  const session = useEditorSession('check');
  const { control, handleSubmit } = useEditorForm(session, checkFieldsSchema);
  const { cancel, finishSave } = useEditorExit(session);
  const { checkId, values } = session.form;
  const inspection = useInspection(session.inspectionId);
  // Fixed at opening, so that the form does not change while it slides away after Save.
  const [isSaved] = useState(() => Boolean(inspection && findCheck(inspection, checkId)));
  const isStandard = isStandardCheck(checkId);
  const customTitle = isSaved ? 'Edit check' : 'Add check';

  async function deleteCheck(): Promise<void> {
    const photoCount = session.photos.length;
    const isConfirmed = await confirm({
      title: `Delete this check${photoCount > 0 ? ` and its ${formatCount(photoCount, 'photo')}` : ''}?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await finishSave(() => deleteEditedCheck());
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
        {isQuantityCheck(checkId) && <QuantityFields control={control} />}
        <ResultField control={control} />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="What did you find?"
          characterLimit={MAX_LONG_TEXT_LENGTH}
          multiline
        />
      </Card>
      <Card>
        <PhotoStrip session={session} />
      </Card>
      <MeasurementCard control={control} />
      {isSaved && !isStandard && (
        <Button
          label="Delete check"
          icon="trash-outline"
          variant="destructive"
          onPress={() => void deleteCheck()}
        />
      )}
    </FormScreen>
  );
}
