export { useAppearanceStore } from './appearanceStore';
export { AppThemeProvider } from './AppThemeProvider';
export { createCalendarTheme } from './themes';
export * from './tokens';
export { createStyles, useTheme } from './useTheme';
