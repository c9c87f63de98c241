import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { courtGradients, darkColors, lightColors } from './colors';
import { fonts, radius, sizes, spacing, typography } from './tokens';

const sharedTokens = { courtGradients, fonts, radius, sizes, spacing, typography };
const lightTheme = { ...sharedTokens, isDark: false, colors: lightColors };
const darkTheme = { ...sharedTokens, isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

/** @param {{ appearance?: 'system' | 'light' | 'dark' }} props */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return (
    <ThemeContext value={colorScheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
