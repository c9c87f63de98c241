import { Text as NativeText, StyleSheet } from 'react-native';

import { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, useTheme } from '../../theme';

/** `variant` is a key of `theme.typography` and `color` is a key of `theme.colors`. */
export function Text({ variant = 'body', color = 'text', align, isFlexible, style, ...textProps }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isFlexible && styles.flexible,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  // A fixed line height does not shrink, so no font size fits a frame that was rounded below it.
  fitted: { lineHeight: undefined },
});
