import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { createStyles } from '../../../theme';
import { OpponentAvatar } from '../components/OpponentAvatar';

const AVATAR_SIZE = 58;

export function RecipientOption({ label, player, isOpen, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={player?.displayName ?? label}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <OpponentAvatar player={player} isOpen={isOpen} size={AVATAR_SIZE} />
      </View>
      <Text
        variant={isSelected ? 'smallStrong' : 'small'}
        align="center"
        numberOfLines={player ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  option: { width: 68, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderRadius: radius.round, borderWidth: 2, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.accent },
  label: { alignSelf: 'stretch' },
}));
