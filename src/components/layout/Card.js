import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Touchable } from '../controls/Touchable';

export function Card({ isHighlighted, hasPadding = true, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, hasPadding && styles.padded, isHighlighted && styles.highlighted, style]}
      {...containerProps}
    />
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, paddingHorizontal: spacing.card, paddingVertical: spacing.card },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
