import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';

/** Returns a `useStyles` hook. `buildStyles(theme)` runs once per theme, not once per component. */
export function createStyles(buildStyles) {
  const stylesByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
