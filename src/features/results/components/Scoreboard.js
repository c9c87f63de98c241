import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Ball, Column, Divider, Row, Tag, Text, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { getFirstName, getPlayerName } from '../../../utils';
import { formatScore, getPlayerPoints, orientSets } from '../score';
import { useMatchSides } from '../useMatchSides';
import { SetGames } from './SetGames';

const MAX_FULL_SIZE_SET_COUNT = 3;

function PlayerScoreRow({ match, player, onPress }) {
  const { t } = useTranslation('results');
  // A disputed match has two scores, which MatchResultSection shows side by side.
  const sets = match.state === 'disputed' ? [] : orientSets(match.sets, match, player.id);
  const isWinner = sets.length > 0 && match.winnerId === player.id;
  const name = getPlayerName(player);
  const label =
    sets.length === 0
      ? name
      : t(isWinner ? 'scoreboard.won' : 'scoreboard.lost', { name, score: formatScore(sets) });

  const content = (
    <>
      <Avatar player={player} size={32} />
      <Row gap="xs" isFlexible>
        <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {isWinner && <Ball size={15} />}
      </Row>
      <Row gap="none">
        {sets.map((set, setIndex) => (
          <SetGames key={setIndex} set={set} isCompact={sets.length > MAX_FULL_SIZE_SET_COUNT} />
        ))}
      </Row>
    </>
  );

  if (!onPress || player.isDeleted) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(player)}
      style={[styles.row, styles.button]}
    >
      {content}
    </Touchable>
  );
}

function PointsTags({ match, players, points }) {
  return (
    <Row isWrapping style={styles.tags}>
      {players.map((player) => (
        <Tag
          key={player.id}
          label={`${getFirstName(player)} +${getPlayerPoints(points, match, player.id)}`}
          tone={match.winnerId === player.id ? 'accent' : 'neutral'}
        />
      ))}
    </Row>
  );
}

/** The players of `match`, the viewer first, with their sets once there is a score. */
export function Scoreboard({ match, onPressPlayer, hasPoints = false }) {
  const { players } = useMatchSides(match);

  return (
    <Column gap={onPressPlayer ? 'xs' : 'sm'}>
      <PlayerScoreRow match={match} player={players.a} onPress={onPressPlayer} />
      {players.b && onPressPlayer && <Divider />}
      {players.b && <PlayerScoreRow match={match} player={players.b} onPress={onPressPlayer} />}
      {hasPoints && match.pointsAwarded && (
        <PointsTags match={match} players={[players.a, players.b]} points={match.pointsAwarded} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  button: { minHeight: sizes.touchTarget },
  name: { flexShrink: 1 },
  tags: { paddingBottom: 6 },
});
