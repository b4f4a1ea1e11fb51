import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/** Returns the factor by which the app's text is scaled, for sizes that must grow with it. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}
