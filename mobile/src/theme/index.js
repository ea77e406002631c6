export { useAppearanceStore } from './appearanceStore';
export { AppThemeProvider } from './AppThemeProvider';
export { createCalendarTheme, darkTheme, lightTheme } from './themes';
export * from './tokens';
export { createStyles, useTheme } from './useTheme';
