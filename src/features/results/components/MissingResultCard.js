import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, Column, Icon, Row, Text, Touchable } from '../../../components';
import { formatDate, joinDetails } from '../../../utils';
import { useMatchSides } from '../useMatchSides';
import { EnterResultButton } from './EnterResultButton';

function getTitleKey(match, viewerId) {
  if (match.state === 'disputed') {
    return match.disputedBy === viewerId ? 'missing.disputedByMe' : 'disputed.byOpponent';
  }
  if (match.notPlayedBy) {
    return match.notPlayedBy === viewerId ? 'notPlayed.byMe' : 'notPlayed.byOpponent';
  }
  return 'missing.question';
}

/** Prompts for the result of a played or disputed match. */
export function MissingResultCard({ match }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { viewerId, players, opponentName } = useMatchSides(match);

  function openMatch() {
    navigation.navigate('MatchDetail', { matchId: match.id });
  }

  return (
    <Card>
      <Touchable onPress={openMatch}>
        <Row gap="md">
          <Avatar player={players.b} />
          <Column gap="none" isFlexible>
            <Text variant="rowTitle">
              {t(getTitleKey(match, viewerId), { name: opponentName })}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {joinDetails(formatDate(match.scheduledAt), match.place)}
            </Text>
          </Column>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      </Touchable>
      {match.state === 'disputed' ? (
        <Button
          label={t('missing.compareScores')}
          icon="scale-balance"
          variant="secondary"
          size="medium"
          onPress={openMatch}
        />
      ) : (
        <EnterResultButton
          match={match}
          label={t('enter.title')}
          icon="scoreboard-outline"
          variant="secondary"
        />
      )}
    </Card>
  );
}
