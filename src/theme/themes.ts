export type Tone = 'primary' | 'critical' | 'major' | 'minor' | 'warning' | 'accept' | 'neutral';

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    fill: string;
    divider: string;
    border: string;
    text: string;
    textSecondary: string;
    /** Text and icons on a tone's solid `color`. */
    onTone: string;
    /** The track of a segmented control that sits directly on `background`. */
    track: string;
    scrim: string;
  };
  tones: Record<Tone, { color: string; tint: string }>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#f5f5f5',
    surface: '#ffffff',
    fill: '#f0f0f0',
    divider: '#f0f0f0',
    border: '#d9d9d9',
    text: '#1f1f1f',
    textSecondary: '#595959',
    onTone: '#ffffff',
    track: '#e6e6e6',
    scrim: 'rgba(0, 0, 0, 0.45)',
  },
  tones: {
    primary: { color: '#0958d9', tint: '#e6f4ff' },
    critical: { color: '#cf1322', tint: '#fff1f0' },
    major: { color: '#ad4e00', tint: '#fff2e8' },
    minor: { color: '#3d5a80', tint: '#eaf0f7' },
    warning: { color: '#874d00', tint: '#fff1b8' },
    accept: { color: '#237804', tint: '#f0fae6' },
    neutral: { color: '#595959', tint: '#f0f0f0' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#000000',
    surface: '#1f1f1f',
    fill: '#303030',
    divider: '#303030',
    border: '#434343',
    text: '#ffffff',
    textSecondary: '#b3b3b3',
    onTone: '#000000',
    track: '#141414',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    primary: { color: '#65b7f3', tint: '#15325b' },
    critical: { color: '#f88f8c', tint: '#431418' },
    major: { color: '#ffa561', tint: '#45230e' },
    minor: { color: '#a9c1e0', tint: '#243246' },
    warning: { color: '#f3cc62', tint: '#443111' },
    accept: { color: '#8fd460', tint: '#1d3712' },
    neutral: { color: '#bfbfbf', tint: '#303030' },
  },
};

/** Colours that are the same in both themes. */
export const fixedColors = {
  logoBackground: '#0958d9',
  logoSquare: '#7aa7f0',
  logoTick: '#ffffff',
  toastBackground: '#3d3d3d',
  toastText: '#ffffff',
  toastAction: '#91caff',
};
