import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

/** Returns the active Paper theme: `{ dark, colors }`. */
export function useTheme() {
  return use(ThemeContext);
}

/**
 * Returns a hook for a StyleSheet that is built once per theme.
 *
 * @example
 * const useStyles = createStyles((colors) => ({ row: { borderColor: colors.outlineVariant } }));
 */
export function createStyles(getStyles) {
  const stylesByTheme = new Map();

  function getStyleSheet(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme.colors)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
