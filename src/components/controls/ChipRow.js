import { ScrollView } from 'react-native';

import { createStyles } from '../../theme';

/** A horizontal scroller that extends through the screen margin to both edges. */
export function ChipRow({ style, ...scrollViewProps }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
