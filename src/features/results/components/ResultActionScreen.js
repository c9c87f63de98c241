import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetMatchQuery } from '../../../api';
import { Button, Card, QueryState, Screen, Skeleton } from '../../../components';
import { useMatchSides } from '../useMatchSides';
import { MatchCaption } from './MatchCaption';
import { MatchResultSection } from './MatchResultSection';
import { OutcomeCover } from './OutcomeCover';
import { Scoreboard } from './Scoreboard';

function ResultSummary({ match }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { isViewerPlaying } = useMatchSides(match);

  return (
    <>
      <MatchCaption match={match} />
      {match.state === 'validated' && isViewerPlaying && (
        <OutcomeCover match={match} caption={t('validate.counts')} />
      )}
      <Card>
        <Scoreboard match={match} hasPoints />
      </Card>
      <MatchResultSection match={match} />
      <Button
        label={t('openMatch')}
        variant="secondary"
        onPress={() => navigation.popTo('MatchDetail', { matchId: match.id })}
      />
    </>
  );
}

/**
 * Loads a match and renders `children(match, matchQuery)` while it allows one of `actions`.
 * Otherwise, for example when the opponent acted first, it shows where the result stands.
 */
export function ResultActionScreen({ matchId, title, actions, children }) {
  const { t } = useTranslation('results');
  const matchQuery = useGetMatchQuery({ id: matchId });

  if (matchQuery.currentData?.allowedActions.some((action) => actions.includes(action))) {
    return children(matchQuery.currentData, matchQuery);
  }
  return (
    <Screen
      title={matchQuery.currentData ? t('summaryTitle') : title}
      onRefresh={matchQuery.refetch}
    >
      <QueryState query={matchQuery} skeleton={<Skeleton shape="cards" count={2} height={140} />}>
        {(match) => <ResultSummary match={match} />}
      </QueryState>
    </Screen>
  );
}
