import type { Settings } from '../../domain/settings/settings';
import { SETTINGS_KEY } from '../../storage/storedValues';
import type { WriteResult } from '../records';
import type { StoreContext } from '../storeContext';

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): Promise<WriteResult>;
  /** Overwrites stored settings that did not load. Call it only after the user has confirmed. */
  replaceUnreadableSettings(): Promise<WriteResult>;
}

export async function updateSettings(
  { state, repository, writeQueue }: StoreContext,
  changes: Partial<Settings>,
): Promise<WriteResult> {
  state.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  // Settings that did not load may belong to a newer version, so they are not overwritten.
  if (state.getState().hasUnreadableSettings) return 'unwritten';
  const isWritten = await writeQueue.enqueueWrite(SETTINGS_KEY, () =>
    repository.writeSettings(state.getState().settings),
  );
  return isWritten ? 'saved' : 'unwritten';
}

export function createSettingsActions(context: StoreContext): SettingsActions {
  return {
    updateSettings: (changes) => updateSettings(context, changes),
    replaceUnreadableSettings() {
      context.state.setState({ hasUnreadableSettings: false });
      return updateSettings(context, {});
    },
  };
}
