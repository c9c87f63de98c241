import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Row, Text, Touchable } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatRelativeTime, getPlayerName } from '../../../utils';
import { formatPlace, getOtherPlayer } from '../matchDisplay';
import { MatchCover } from './MatchCover';

export function NextMatchCard({ match }) {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const otherPlayer = getOtherPlayer(match, useCurrentUser().id);

  return (
    <Touchable onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}>
      <MatchCover
        surface={match.surface}
        badge={t('nextMatch', { relativeTime: formatRelativeTime(match.scheduledAt) })}
        scheduledAt={match.scheduledAt}
        location={formatPlace(match.place)}
      >
        <Row>
          <Avatar player={otherPlayer} size={34} />
          <Text variant="rowTitle" color="onCover" numberOfLines={1} isFlexible>
            {t('versus', { name: getPlayerName(otherPlayer) })}
          </Text>
        </Row>
      </MatchCover>
    </Touchable>
  );
}
