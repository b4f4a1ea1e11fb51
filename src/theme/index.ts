export * from './metrics';
export * from './themes';
export * from './typography';
export * from './useFontScale';
export * from './useTheme';
