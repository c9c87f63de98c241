import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** `gap` is a key of `theme.spacing`. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  isFlexible,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
