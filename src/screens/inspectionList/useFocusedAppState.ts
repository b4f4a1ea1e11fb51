import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useAppStore } from '../../providers/AppStoreProvider';
import type { AppState } from '../../store/appState';

/** Like `useAppState`, but a change causes no render until the screen has the focus again. */
export function useFocusedAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  const { state } = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = state.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, state],
  );
  return useSyncExternalStore(subscribe, () => selector(state.getState()));
}
