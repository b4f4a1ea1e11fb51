import { useEffect } from 'react';

import { useServices } from '../../providers/ServicesProvider';

const SPLASH_TIMEOUT_MS = 1000;

/** Hides the splash screen once `isReady`, or after a second so that a slow load shows progress. */
export function useSplashScreen(isReady: boolean): void {
  const { splashScreen } = useServices();
  useEffect(() => {
    if (isReady) return splashScreen.hide();
    const timer = setTimeout(() => splashScreen.hide(), SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, splashScreen]);
}
