import type { AppStateStore } from './appState';
import { waitUntil } from './waitUntil';

/** Resolves once every stored inspection is in memory. Rejects if the store cannot be read. */
export async function waitUntilLoaded(state: AppStateStore): Promise<void> {
  await waitUntil(state, ({ loadStatus }) => loadStatus === 'complete' || loadStatus === 'failed');
  const { loadStatus } = state.getState();
  if (loadStatus !== 'complete')
    throw new Error(`The store did not load: loadStatus=${loadStatus}`);
}
