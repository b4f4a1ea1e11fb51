import type { Size } from '../domain/geometry';
import type { Settings } from '../domain/settings/settings';

/** In points. */
export const PAGE_SIZES: Record<Settings['paperSize'], Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** In points, on all four sides. The footer is stamped inside the bottom margin. */
export const PAGE_MARGIN = 36;

export const CSS_PIXELS_PER_POINT = 96 / 72;
