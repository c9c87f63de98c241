import { View } from 'react-native';

import { createStyles, getAvatarColor } from '../../theme';
import { getInitials } from '../../utils';
import { Icon } from './Icon';
import { Text } from './Text';

const MIN_FONT_SIZE = 12;

/** Decorative: the player's name must appear beside it or in the parent's label. */
export function Avatar({ player, size = 44, style }) {
  const styles = useStyles();
  const circleStyle = [styles.circle, { width: size, height: size }];

  if (!player?.displayName) {
    return (
      <View aria-hidden style={[circleStyle, style]}>
        <Icon name="account" size={size * 0.55} color="textMuted" />
      </View>
    );
  }

  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[circleStyle, { backgroundColor: getAvatarColor(player.id) }, style]}>
      <Text
        variant="title"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(player.displayName)}
      </Text>
    </View>
  );
}

export function AvatarStack({ players, size = 32 }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {players.map((player, index) => (
        <Avatar
          key={player.id}
          player={player}
          size={size}
          style={[styles.outlined, index > 0 && styles.overlapping]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surfaceVariant,
  },
  stack: { flexDirection: 'row' },
  outlined: { borderWidth: 1.5, borderColor: colors.surface },
  overlapping: { marginLeft: -6 },
}));
