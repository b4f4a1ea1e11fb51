import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNavigation } from './navigation/AppNavigation';
import { AppStoreProvider, useActions, useAppState } from './providers/AppStoreProvider';
import { DialogProvider } from './providers/DialogProvider';
import { ServicesProvider } from './providers/ServicesProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { ToastProvider } from './providers/ToastProvider';
import { CrashScreen } from './screens/launch/CrashScreen';
import { LoadFailedScreen } from './screens/launch/LoadFailedScreen';
import { LoadingScreen } from './screens/launch/LoadingScreen';
import { useSplashScreen } from './screens/launch/useSplashScreen';
import type { Services } from './services/types';
import { fontAssets } from './theme/fontAssets';

function AppContent(): ReactElement | null {
  const { suspendEditor } = useActions();
  const loadStatus = useAppState((state) => state.loadStatus);
  const [hasFonts, fontError] = useFonts(fontAssets);
  const canDrawText = hasFonts || fontError !== null;
  useSplashScreen(canDrawText && loadStatus !== 'loading');

  if (!canDrawText) return null;
  if (loadStatus === 'loading') return <LoadingScreen />;
  if (loadStatus === 'failed') return <LoadFailedScreen />;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={suspendEditor}>
      <DialogProvider>
        <ToastProvider>
          <AppNavigation />
        </ToastProvider>
      </DialogProvider>
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <ThemeProvider>
              <AppStoreProvider>
                <AppContent />
              </AppStoreProvider>
            </ThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
