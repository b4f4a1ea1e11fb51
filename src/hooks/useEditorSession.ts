import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAppState, useAppStore } from '../providers/AppStoreProvider';
import {
  isEditorOfKind,
  type EditorKind,
  type EditorSessionOf,
} from '../store/editor/editorSession';

/**
 * Returns the editor that was open at mount, and its last state while its screen slides away. Its
 * `form` keeps the values at mount, so that a keystroke renders its own field and not the screen.
 */
export function useEditorSession<Kind extends EditorKind>(kind: Kind): EditorSessionOf<Kind> {
  const { state } = useAppStore();
  const [form] = useState(() => state.getState().editor?.form);
  const openSession = useAppState(
    useShallow(({ editor }) => (editor && form ? { ...editor, form } : null)),
  );
  const [lastSession, setLastSession] = useState(openSession);
  const session = openSession?.id === lastSession?.id ? openSession : lastSession;
  if (session !== lastSession) setLastSession(session);

  if (!isEditorOfKind(session, kind)) {
    throw new Error(`state.editor must be an open editor of kind=${kind}`);
  }
  return session;
}
