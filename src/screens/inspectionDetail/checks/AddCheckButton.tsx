import type { ReactElement } from 'react';

import { BottomBarButton } from '../../../components/BottomBarButton';
import { MAX_CHECK_COUNT } from '../../../domain/inspection/limits';
import { REFUSAL_MESSAGES } from '../../../domain/inspection/refusal';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useActions, useInspection } from '../../../providers/AppStoreProvider';
import { useDialog } from '../../../providers/DialogProvider';

export function AddCheckButton({ inspectionId }: { inspectionId: string }): ReactElement {
  const { openCheckEditor } = useActions();
  const { openEditor } = useOpenEditor();
  const { showMessage } = useDialog();
  const checkCount = useInspection(inspectionId)?.checks.length ?? 0;

  function addCheck(): void {
    if (checkCount < MAX_CHECK_COUNT) openEditor(() => openCheckEditor(inspectionId));
    else
      void showMessage({
        title: 'No room for another check',
        message: REFUSAL_MESSAGES.checkLimit,
      });
  }

  return <BottomBarButton label="Add check" icon="add" variant="tinted" onPress={addCheck} />;
}
