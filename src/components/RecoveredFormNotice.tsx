import type { ReactElement } from 'react';

import { isEditorRecovered, type EditorSession } from '../store/editor/editorSession';
import { Notice } from './Notice';

export function RecoveredFormNotice({ session }: { session: EditorSession }): ReactElement | null {
  if (!isEditorRecovered(session)) return null;
  return (
    <Notice
      tone="primary"
      icon="refresh-outline"
      title="Your unsaved work is back"
      message="Lotmark closed before you saved. Check it, then save."
      isAlert
    />
  );
}
