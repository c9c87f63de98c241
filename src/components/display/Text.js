import { Text as NativeText, StyleSheet } from 'react-native';

import { useTheme } from '../../theme';

/** `variant` is a key of `theme.typography` and `color` is a key of `theme.colors`. */
export function Text({ variant = 'body', color = 'text', align, isFlexible, style, ...textProps }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isFlexible && styles.flexible,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
