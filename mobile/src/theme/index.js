export { useAppearanceStore } from './appearanceStore';
export { AppThemeProvider } from './AppThemeProvider';
export { darkTheme, lightTheme } from './themes';
export * from './tokens';
export { createStyles, useTheme } from './useTheme';
