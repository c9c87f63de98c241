import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { createStyles } from '../../../theme';

const CONTENT_COLORS = { event: 'onPrimary', club: 'text', selected: 'onInverseSurface' };

/** A round pin with `count` when it stands for several items, and otherwise with `icon`. */
export function MapPin({ icon, count = 1, variant = 'event' }) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <View style={[styles.pin, styles[variant]]}>
      {count > 1 ? (
        <Text variant="bodyStrong" color={color}>
          {count}
        </Text>
      ) : (
        <Icon name={icon} color={color} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  pin: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
  event: { backgroundColor: colors.primary, borderColor: colors.onPrimary },
  club: {
    backgroundColor: colors.surface,
    borderColor: colors.textMuted,
    transform: [{ scale: 0.8 }],
  },
  selected: { backgroundColor: colors.inverseSurface, borderColor: colors.primary, borderWidth: 4 },
}));
