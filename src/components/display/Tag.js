import { View } from 'react-native';

import { createStyles, tones, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({ label, icon, tone = 'neutral', style, ...viewProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    // The outer row keeps the pill at its content width inside a column.
    <View style={[styles.container, style]} {...viewProps}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="smallStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
}));
