import { View } from 'react-native';

import { Avatar, Icon } from '../../../components';
import { createStyles } from '../../../theme';

/** The player's avatar, or with no player the symbol of an open match or an invite link. */
export function OpponentAvatar({ player, isOpen, size = 44 }) {
  const styles = useStyles();
  if (player) {
    return <Avatar player={player} size={size} />;
  }
  return (
    <View style={[styles.symbol, { width: size, height: size }]}>
      <Icon name={isOpen ? 'account-search-outline' : 'link-variant'} size={22} color="accent" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
