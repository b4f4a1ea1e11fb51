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
