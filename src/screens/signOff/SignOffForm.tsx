import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { RecoveredFormNotice } from '../../components/RecoveredFormNotice';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../domain/inspection/limits';
import { signOffFieldsSchema, type SignOffValues } from '../../domain/signOff/signOffForm';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useEditorSession } from '../../hooks/useEditorSession';
import { useActions, useInspection } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { FindingsSummary } from './FindingsSummary';
import { SignatureField } from './SignatureField';
import { SIGNER_ROLES, SIGNER_LABELS } from './signerRoles';

export function SignOffForm(): ReactElement {
  const { saveSignOffEditor } = useActions();
  const { confirm } = useDialog();
  const session = useEditorSession('signOff');
  const { control, handleSubmit } = useEditorForm(session, signOffFieldsSchema);
  const { cancel, finishSave } = useEditorExit(session);
  const inspection = useInspection(session.inspectionId);

  async function saveSignOff(values: SignOffValues): Promise<void> {
    const unsignedRoles = SIGNER_ROLES.filter((role) => values[role].signature.length === 0);
    const isConfirmed =
      unsignedRoles.length === 0 ||
      (await confirm({
        title: `Complete without ${unsignedRoles.length > 1 ? 'signatures' : `the ${unsignedRoles.join()}’s signature`}?`,
        message: `The report will say “Not signed” for the ${unsignedRoles.join(' and the ')}.`,
        confirmLabel: 'Complete',
        cancelLabel: 'Keep editing',
      }));
    if (isConfirmed) await finishSave(() => saveSignOffEditor(values));
  }

  return (
    <FormScreen
      title="Sign-off"
      saveLabel="Complete inspection"
      onCancel={cancel}
      onSave={handleSubmit(saveSignOff)}
    >
      <RecoveredFormNotice session={session} />
      {inspection && <FindingsSummary inspection={inspection} />}
      {SIGNER_ROLES.map((role) => (
        <Card key={role}>
          <CardHeader title={SIGNER_LABELS[role].title} />
          <FormTextField
            control={control}
            name={`${role}.name`}
            label={SIGNER_LABELS[role].name}
            characterLimit={MAX_SHORT_TEXT_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
          {role === 'factory' && (
            <FormTextField
              control={control}
              name="factoryComment"
              label="Factory comment"
              placeholder="Optional. Printed in the report."
              characterLimit={MAX_LONG_TEXT_LENGTH}
              multiline
            />
          )}
          <SignatureField control={control} role={role} />
        </Card>
      ))}
    </FormScreen>
  );
}
