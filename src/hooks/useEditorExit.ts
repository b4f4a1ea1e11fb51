import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { formatCount } from '../domain/text/numbers';
import { useAppState, useAppStore } from '../providers/AppStoreProvider';
import { useDialog } from '../providers/DialogProvider';
import { useServices } from '../providers/ServicesProvider';
import { findInspection } from '../store/appState';
import type { EditorSaveResult } from '../store/editor/editorLifecycle';
import { countNewPhotos, isEditorDirty, type EditorSession } from '../store/editor/editorSession';
import { useFormExit } from './useFormExit';

type SaveAction = () => Promise<EditorSaveResult>;

interface EditorExit {
  /** Leaves the screen, after a confirmation if the form has changes. */
  cancel: () => void;
  /** Leaves the screen if `saveAction` closes the editor, and explains a refusal. */
  finishSave: (saveAction: SaveAction, leaveScreen?: () => void) => Promise<void>;
}

function getDiscardMessage(photoCount: number): string {
  return photoCount === 0
    ? 'What you changed here will be lost.'
    : `What you changed here will be lost, including ${formatCount(photoCount, 'new photo')}.`;
}

/** Guards every way out of an editor's screen: Save, Cancel, Android's back and the iOS swipe. */
export function useEditorExit(session: EditorSession): EditorExit {
  const navigation = useNavigation();
  const { state, actions } = useAppStore();
  const { haptics } = useServices();
  const dialog = useDialog();
  const { goBack, handleSaveResult } = useFormExit();
  const editorId = session.id;
  const isDirty = useAppState(({ editor }) => editor?.id === editorId && isEditorDirty(editor));

  async function confirmDiscard(): Promise<boolean> {
    // A saved form has closed its editor, but this screen may not have rendered since.
    if (state.getState().editor?.id !== editorId) return true;
    // Otherwise the form could be saved behind the dialog that offers to discard it.
    actions.cancelPendingSave();
    const inspection = findInspection(state.getState(), session.inspectionId);
    const isConfirmed = await dialog.confirm({
      title: 'Discard your changes?',
      message: getDiscardMessage(countNewPhotos(session, inspection)),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) actions.discardEditor();
    return isConfirmed;
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  // An unchanged form leaves without a confirmation.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { editor } = state.getState();
        if (editor?.id === editorId && !isEditorDirty(editor)) actions.discardEditor();
      }),
    [navigation, state, actions, editorId],
  );

  async function saveWithConfirmation(saveAction: SaveAction): Promise<EditorSaveResult> {
    const result = await saveAction();
    if (result !== 'photoFailed') return result;

    const failedCount = state.getState().editor?.failedImages.length ?? 0;
    haptics.playEffect('warning');
    const isConfirmed = await dialog.confirm({
      title: `Save without ${formatCount(failedCount, 'photo')}?`,
      message: 'What could not be added is lost when you save. Keep editing to retry.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return result;
    actions.discardFailedImages();
    return saveAction();
  }

  return {
    cancel: goBack,
    async finishSave(saveAction, leaveScreen) {
      const result = await saveWithConfirmation(saveAction);
      if (result === 'ignored' || result === 'photoFailed') return;
      await handleSaveResult(result, leaveScreen);
    },
  };
}
