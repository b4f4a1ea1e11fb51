import { useState } from 'react';

import { useAppState } from '../providers/AppStoreProvider';
import {
  isEditorOfKind,
  type EditorKind,
  type EditorSessionOf,
} from '../store/editor/editorLifecycle';

/** Returns the editor that was open at mount, and its last state while its screen slides away. */
export function useEditorSession<Kind extends EditorKind>(kind: Kind): EditorSessionOf<Kind> {
  const openSession = useAppState(({ editor }) => editor);
  const [lastSession, setLastSession] = useState(openSession);
  const session = openSession?.id === lastSession?.id ? openSession : lastSession;
  if (session !== lastSession) setLastSession(session);

  if (!isEditorOfKind(session, kind)) {
    throw new Error(`state.editor must be an open editor of kind=${kind}`);
  }
  return session;
}
