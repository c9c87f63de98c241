import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, Tag, Text, Touchable } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatDateTime } from '../../../utils';
import { Scoreboard } from '../../results';
import {
  formatMatchLocation,
  formatOpponentName,
  getMatchStatus,
  getOtherPlayer,
} from '../matchDisplay';
import { MatchCardActions } from './MatchCardActions';
import { OpponentAvatar } from './OpponentAvatar';

/** @param {{ match: import('../../../api/apiTypes').Match }} props */
export function MatchCard({ match }) {
  const navigation = useNavigation();
  const Summary = match.sets.length > 0 ? ScoreSummary : ScheduleSummary;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}>
        <Summary match={match} />
      </Touchable>
      {/* The key resets a pending button when FlashList recycles the card for another match. */}
      <MatchCardActions key={match.id} match={match} />
    </Card>
  );
}

function ScheduleSummary({ match }) {
  const { t } = useTranslation('matches');
  const user = useCurrentUser();
  return (
    <Column gap="sm">
      <Row gap="md">
        <OpponentAvatar player={getOtherPlayer(match, user.id)} isOpen={match.isOpen} />
        <Column gap="none" isFlexible>
          <Text variant="rowTitle" numberOfLines={1}>
            {formatOpponentName(match, user.id)}
          </Text>
          <Text variant="captionStrong">{formatDateTime(match.scheduledAt)}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatMatchLocation(match, user.id)}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
      <Row isWrapping>
        <Tag {...getMatchStatus(match)} />
        <Tag label={t(`common:format.${match.format}`)} />
        {match.commentCount > 0 && (
          <Tag
            icon="comment-outline"
            label={String(match.commentCount)}
            aria-label={t('commentCount', { count: match.commentCount })}
          />
        )}
      </Row>
      {match.state === 'invited' && match.note !== null && (
        <Text color="textMuted" numberOfLines={2}>
          {t('quotedNote', { note: match.note })}
        </Text>
      )}
    </Column>
  );
}

function ScoreSummary({ match }) {
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping>
        <Text variant="captionStrong" color="textMuted">
          {formatDateTime(match.scheduledAt)}
        </Text>
        <Tag {...getMatchStatus(match)} />
      </Row>
      <Scoreboard match={match} />
    </Column>
  );
}
