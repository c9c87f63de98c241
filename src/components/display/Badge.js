import i18next from 'i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Builds the accessibility label of a control that shows a `Badge`. */
export function formatLabelWithBadge(label, count) {
  return count ? i18next.t('common:labelWithBadge', { label, count }) : label;
}

export function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="smallStrong" color="surface" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.error,
  },
}));
