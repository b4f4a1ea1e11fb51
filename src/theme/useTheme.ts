import { createContext, use } from 'react';

import { lightTheme, type Theme } from './themes';

/** `App` provides the system's theme. A subtree that is always dark provides `darkTheme`. */
export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
