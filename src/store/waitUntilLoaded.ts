import type { AppStateStore } from './appState';

/** Resolves once every stored inspection is in memory. Rejects if the store cannot be read. */
export async function waitUntilLoaded(state: AppStateStore): Promise<void> {
  const isLoading = (): boolean => ['loading', 'partial'].includes(state.getState().loadStatus);
  if (isLoading()) {
    await new Promise<void>((resolve) => {
      const unsubscribe = state.subscribe(() => {
        if (isLoading()) return;
        unsubscribe();
        resolve();
      });
    });
  }
  const { loadStatus } = state.getState();
  if (loadStatus !== 'complete')
    throw new Error(`The store did not load: loadStatus=${loadStatus}`);
}
