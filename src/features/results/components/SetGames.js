import { View } from 'react-native';
import { Text } from '../../../components';
import { createStyles, fonts } from '../../../theme';
import { isTiebreakSet } from '../score';

/** The games of side a. As on a tennis scoreboard, a tiebreak's loser has a superscript. */
export function SetGames({ set, isCompact }) {
  const styles = useStyles();
  const isWinner = set.a > set.b;

  return (
    <View style={[styles.cell, isCompact && styles.compactCell]}>
      <Text
        variant={isCompact ? 'title' : 'headline'}
        color={isWinner ? 'text' : 'textMuted'}
        style={isWinner ? styles.winnerGames : styles.loserGames}
      >
        {set.a}
      </Text>
      {/* The winner's superscript is invisible: it gives both rows the same column width. */}
      {isTiebreakSet(set) && (
        <Text
          aria-hidden={isWinner}
          variant="small"
          color="textMuted"
          style={isWinner && styles.invisible}
        >
          {Math.min(set.tbA, set.tbB)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cell: { flexDirection: 'row', alignItems: 'flex-start', minWidth: 34, paddingLeft: spacing.sm },
  compactCell: { minWidth: 22 },
  invisible: { opacity: 0 },
  winnerGames: { fontFamily: fonts.extraBold },
  loserGames: { fontFamily: fonts.medium },
}));
