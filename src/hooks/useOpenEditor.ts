import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { EDITOR_ROUTE_NAMES } from '../navigation/editorRoutes';
import { useAppStore } from '../providers/AppStoreProvider';

/** Calls an action that opens an editor in the store, and returns whether it did. */
type OpenAction = () => boolean;

interface EditorOpeners {
  openEditor: (openAction: OpenAction) => void;
  /** Opens the camera at once and the editor after it. Cancelling the camera opens nothing. */
  openEditorWithCamera: (openAction: OpenAction) => Promise<void>;
}

export function useOpenEditor(): EditorOpeners {
  const navigation = useNavigation();
  const { state, actions } = useAppStore();

  return useMemo(() => {
    // The screen loses the focus on the first of two quick taps.
    const tryOpen = (openAction: OpenAction): boolean => navigation.isFocused() && openAction();

    function showEditor(): void {
      const { editor } = state.getState();
      if (editor) navigation.navigate(EDITOR_ROUTE_NAMES[editor.form.kind]);
    }

    return {
      openEditor(openAction) {
        if (tryOpen(openAction)) showEditor();
      },
      async openEditorWithCamera(openAction) {
        if (!tryOpen(openAction)) return;
        // `openAction` may have resumed an unfinished form, which a cancel must not discard.
        if ((await actions.pickEditorPhotos('camera')) === 'cancelled') actions.suspendEditor();
        else showEditor();
      },
    };
  }, [navigation, state, actions]);
}
