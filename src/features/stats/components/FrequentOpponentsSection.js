import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListGroup, PlayerRow, SectionHeader } from '../../../components';
import { RecordBar } from './RecordBar';

export function FrequentOpponentsSection({ opponents, isOwnStats }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();

  function getPressHandler(player) {
    if (isOwnStats) {
      return () => navigation.navigate('ResultsGrid', { opponentId: player.id });
    }
    return player.isDeleted
      ? undefined
      : () => navigation.navigate('PlayerProfile', { playerId: player.id });
  }

  return (
    <>
      <SectionHeader title={t('frequentOpponents.title')} />
      {opponents.length === 0 ? (
        <EmptyState
          icon="account-multiple-outline"
          title={t('frequentOpponents.emptyTitle')}
          message={t('frequentOpponents.emptyMessage')}
          isCompact
        />
      ) : (
        <ListGroup>
          {opponents.map((opponent) => (
            <PlayerRow
              key={opponent.player.id}
              player={opponent.player}
              subtitle={t('common:matches', { count: opponent.matchCount })}
              trailing={<RecordBar record={opponent} />}
              onPress={getPressHandler(opponent.player)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
