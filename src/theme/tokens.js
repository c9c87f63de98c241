export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
  card: 14,
};

export const radius = { tile: 12, input: 14, card: 20, sheet: 28, round: 999 };

export const sizes = { touchTarget: 44, input: 50, button: 52, header: 60 };

// Each family is a PostScript name, which is also its file name in src/assets/fonts.
export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

// iOS scales text up to 3.6 times. As in the system's own styles, large type grows the least.
export const MAX_FONT_SCALE = 2;
export const MAX_FONT_SCALE_BY_VARIANT = { hero: 1.3, display: 1.3, headline: 1.5 };

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 44, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};
