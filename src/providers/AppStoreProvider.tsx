import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState as NativeAppState } from 'react-native';
import { useStore } from 'zustand';

import type { Inspection } from '../domain/inspection/inspection';
import { findInspection, type AppState } from '../store/appState';
import { createAppStore, type Actions, type AppStore } from '../store/createAppStore';
import { useServices } from './ServicesProvider';

const AppStoreContext = createContext<AppStore | null>(null);

export function AppStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const { actions } = store;
    void actions.launch();
    const subscription = NativeAppState.addEventListener('change', (status) => {
      if (status === 'active') {
        void actions.retryFailedWrites();
        void actions.refreshPhotoPermission();
      } else {
        void actions.handleBackground();
      }
    });
    return () => subscription.remove();
  }, [store]);

  return <AppStoreContext value={store}>{children}</AppStoreContext>;
}

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreProvider ancestor');
  return store;
}

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore().state, selector);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

/** Returns undefined once the inspection is deleted. */
export function useInspection(inspectionId: string): Inspection | undefined {
  return useAppState((state) => findInspection(state, inspectionId));
}
