import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** `gap` is a key of `theme.spacing`. */
export function Column({ gap = 'md', align, justify, isFlexible, style, ...viewProps }) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
