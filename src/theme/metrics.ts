export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { input: 8, card: 12, button: 12, sheet: 20, full: 999 } as const;

export const sizes = {
  mainButton: 56,
  control: 48,
  touchTarget: 44,
  maxContentWidth: 680,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.07)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.24)',
} as const;

/** In milliseconds. Reanimated skips an animation if the system's reduce-motion setting is on. */
export const durations = { short: 150, medium: 250 } as const;

/** Centres content and limits its width on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
