export { getAvatarColor, getCourtColor, getCourtGradient, tones } from './colors';
export { createStyles } from './createStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, sizes, spacing } from './tokens';
