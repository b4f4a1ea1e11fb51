import type { ReactElement } from 'react';

import { useActions, useAppState } from '../providers/AppStoreProvider';
import { useDialog } from '../providers/DialogProvider';
import { Notice } from './Notice';

/** Draws nothing if the stored settings loaded. */
export function UnreadableSettingsNotice(): ReactElement | null {
  const actions = useActions();
  const { confirm } = useDialog();
  const hasUnreadableSettings = useAppState((state) => state.hasUnreadableSettings);
  if (!hasUnreadableSettings) return null;

  async function replaceSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace the saved settings?',
      message:
        'First restart or update Lotmark, which may bring them back. Replacing them saves the settings now in use. Inspections are not affected.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) await actions.replaceUnreadableSettings();
  }

  return (
    <Notice
      title="Your saved settings could not be read"
      message="Your name, logo and default AQLs are not applied, and changes to settings last only until you close Lotmark."
      actions={[{ label: 'Replace settings', onPress: () => void replaceSettings() }]}
    />
  );
}
