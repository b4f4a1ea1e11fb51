import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { RecoveredFormNotice } from '../../components/RecoveredFormNotice';
import { MAX_LONG_TEXT_LENGTH } from '../../domain/inspection/limits';
import { remarksFieldsSchema } from '../../domain/inspection/remarksForm';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useEditorSession } from '../../hooks/useEditorSession';
import { useActions } from '../../providers/AppStoreProvider';

export function RemarksEditorScreen(): ReactElement {
  const { saveRemarksEditor } = useActions();
  const session = useEditorSession('remarks');
  const { control, handleSubmit } = useEditorForm(session, remarksFieldsSchema);
  const { cancel, finishSave } = useEditorExit(session);
  return (
    <FormScreen
      title="Remarks"
      onCancel={cancel}
      onSave={handleSubmit(({ remarks }) => finishSave(() => saveRemarksEditor(remarks)))}
    >
      <RecoveredFormNotice session={session} />
      <Card>
        <FormTextField
          control={control}
          name="remarks"
          label="Remarks for the buyer"
          placeholder="What else should the buyer know?"
          hint="Printed on page 1 of the report."
          characterLimit={MAX_LONG_TEXT_LENGTH}
          multiline
          autoFocus
          inputStyle={styles.input}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180 },
});
