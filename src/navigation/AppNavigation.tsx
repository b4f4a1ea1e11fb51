import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { useAppStore } from '../providers/AppStoreProvider';
import { useTheme, type Theme } from '../theme';
import { getEditorNavigationState } from './editorRoutes';
import { RootNavigator } from './RootNavigator';

function createNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.primary.color,
      notification: tones.critical.color,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
    },
  };
}

export function AppNavigation(): ReactElement {
  const { state } = useAppStore();
  const [initialState] = useState(() => getEditorNavigationState(state.getState()));
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      initialState={initialState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
