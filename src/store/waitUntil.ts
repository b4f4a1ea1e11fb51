import type { AppState, AppStateStore } from './appState';

export function waitUntil(
  state: AppStateStore,
  isSatisfied: (state: AppState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (isSatisfied(state.getState())) return resolve();
    const unsubscribe = state.subscribe((nextState) => {
      if (!isSatisfied(nextState)) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves once every stored inspection is in memory. Rejects if the store cannot be read. */
export async function waitUntilLoaded(state: AppStateStore): Promise<void> {
  await waitUntil(state, ({ loadStatus }) => loadStatus === 'complete' || loadStatus === 'failed');
  if (state.getState().loadStatus === 'failed') {
    throw new Error('The store did not load: loadStatus=failed');
  }
}
