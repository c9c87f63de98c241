export { getAvatarColor, getCourtColor, getCourtGradient, tones } from './colors';
export { createStyles } from './createStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, radius, sizes, spacing, typography } from './tokens';
