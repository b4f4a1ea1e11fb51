import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import {
  canResumeEditor,
  FORM_NAMES,
  type EditorSnapshot,
} from '../../domain/editor/editorSnapshot';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useActions, useInspection } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';

export function UnfinishedFormNotice({
  snapshot,
}: {
  snapshot: EditorSnapshot;
}): ReactElement | null {
  const actions = useActions();
  const { confirm } = useDialog();
  const { openEditor } = useOpenEditor();
  const { id, inspectionId, form } = snapshot;
  const inspection = useInspection(inspectionId);
  if (!canResumeEditor(snapshot, inspection)) return null;

  async function discardForm(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this unfinished form?',
      message: 'What you typed and any photos you added to it will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) actions.discardUnfinishedEditor(id);
  }

  const inspectionTitle =
    inspection?.title ?? (form.kind === 'inspection' ? form.values.title.trim() : '');
  return (
    <Notice
      tone="primary"
      icon="create-outline"
      title={`Unfinished ${FORM_NAMES[form.kind]}`}
      message={inspectionTitle || 'No title yet'}
      actions={[
        { label: 'Continue', onPress: () => openEditor(() => actions.resumeEditor(id)) },
        { label: 'Discard', onPress: () => void discardForm() },
      ]}
    />
  );
}
