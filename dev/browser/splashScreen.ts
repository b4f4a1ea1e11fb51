import type { SplashScreen } from '../../src/services/types';

export const splashScreen: SplashScreen = {
  hide: () => document.getElementById('splash')?.remove(),
};

/** Has no effect once the splash screen is hidden. */
export function showLaunchError(error: unknown): void {
  const splashElement = document.getElementById('splash');
  splashElement?.setAttribute('role', 'alert');
  splashElement?.replaceChildren(String(error));
}
