import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { RecoveredFormNotice } from '../../components/RecoveredFormNotice';
import type { InspectionHeader } from '../../domain/inspection/inspection';
import {
  inspectionFieldsSchema,
  type InspectionForm,
} from '../../domain/inspection/inspectionForm';
import { getVerdict, VERDICT_LABELS } from '../../domain/inspection/verdict';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useEditorSession } from '../../hooks/useEditorSession';
import type { RootScreenProps } from '../../navigation/routes';
import { useActions, useInspection } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { HeaderCard } from './HeaderCard';
import { OriginNotice } from './OriginNotice';
import { SamplingPlanCard } from './SamplingPlanCard';
import { ShortTextField } from './ShortTextField';
import { SwitchingAdviceCard } from './SwitchingAdviceCard';

const TITLES: Record<InspectionForm['origin'], string> = {
  blank: 'New inspection',
  calculator: 'New inspection',
  duplicate: 'New inspection',
  reinspection: 'Re-inspection',
  existing: 'Edit header',
};

export function InspectionEditorScreen({
  navigation,
}: RootScreenProps<'InspectionEditor'>): ReactElement {
  const session = useEditorSession('inspection');
  const { inspectionId } = session;
  const { origin, earlierInspection } = session.form;
  const form = useEditorForm(session, inspectionFieldsSchema);
  const { cancel, finishSave } = useEditorExit(session);
  const actions = useActions();
  const inspection = useInspection(inspectionId);
  const dialog = useDialog();
  const isReinspection = earlierInspection !== null;

  async function confirmVerdictChange(header: InspectionHeader): Promise<boolean> {
    if (!inspection) return true;
    const oldVerdict = getVerdict(inspection);
    const newVerdict = getVerdict({ ...inspection, ...header });
    if (oldVerdict.outcome === newVerdict.outcome) return true;
    return dialog.confirm({
      title: `Change the verdict from ${VERDICT_LABELS[oldVerdict.outcome]} to ${VERDICT_LABELS[newVerdict.outcome]}?`,
      message: `Before: ${oldVerdict.reason}.\n\nAfter: ${newVerdict.reason}.`,
      confirmLabel: 'Change plan',
      cancelLabel: 'Keep editing',
    });
  }

  // Back then leads to the list, wherever the editor was opened from.
  function showNewInspection(): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'InspectionDetail', params: { inspectionId } }],
    });
  }

  async function saveHeader(header: InspectionHeader): Promise<void> {
    if (!(await confirmVerdictChange(header))) return;
    await finishSave(
      () => actions.saveInspectionEditor(header),
      origin === 'existing' ? undefined : showNewInspection,
    );
  }

  return (
    <FormScreen title={TITLES[origin]} onCancel={cancel} onSave={form.handleSubmit(saveHeader)}>
      <RecoveredFormNotice session={session} />
      <OriginNotice form={session.form} />
      <HeaderCard form={form} />
      {!isReinspection && <SwitchingAdviceCard form={form} />}
      <SamplingPlanCard form={form} />
      <Card>
        <ShortTextField
          form={form}
          name="buyer"
          label="Buyer"
          placeholder="Optional"
          nextName="factoryLocation"
        />
        <ShortTextField
          form={form}
          name="factoryLocation"
          label="Factory location"
          placeholder="Optional"
        />
      </Card>
    </FormScreen>
  );
}
