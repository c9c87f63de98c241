import { darkColors, lightColors, tones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hexChannel) => parseInt(hexChannel, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const opaqueTones = Object.values(tones).filter((tone) => tone !== tones.cover);
const textPairs = ['text', 'textMuted', 'accent', 'success', 'warning', 'error'].flatMap(
  (foreground) =>
    ['background', 'surface', 'surfaceVariant'].map((background) => ({ foreground, background })),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_, colors) => {
  test.each([...textPairs, ...opaqueTones])(
    '$foreground on $background meets the WCAG text contrast',
    ({ foreground, background }) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
