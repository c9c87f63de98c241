import { View } from 'react-native';
import { Icon } from '../../../components';
import { createStyles } from '../../../theme';

const TROPHY_ICONS = {
  first_match: 'tennis-ball',
  played_10: 'medal',
  played_50: 'shield-star',
  played_100: 'crown',
  wins_10: 'trophy-variant',
  wins_25: 'trophy',
  streak_5: 'fire',
};

export function TrophyMedal({ trophy, size = 52 }) {
  const styles = useStyles();
  const isEarned = trophy.earnedAt !== null;

  return (
    <View style={[styles.medal, isEarned && styles.earnedMedal, { width: size, height: size }]}>
      <Icon
        name={TROPHY_ICONS[trophy.code]}
        size={size * 0.54}
        color={isEarned ? 'onPrimary' : 'textMuted'}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surfaceVariant,
  },
  earnedMedal: { backgroundColor: colors.primary },
}));
