import { ScrollView } from 'react-native';
import { createStyles } from '../../../theme';

/** Gives margins and scrolling to an empty or error state that replaces a map, list or page. */
export function StateScroller({ children }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: sizes.touchTarget },
}));
