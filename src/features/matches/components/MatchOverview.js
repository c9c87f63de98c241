import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ListRow, PlayerRow } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { spacing } from '../../../theme';
import { Scoreboard } from '../../results';
import { formatMatchLocation, getMatchStatus, isInPast } from '../matchDisplay';
import { MatchCover } from './MatchCover';
import { OpponentAvatar } from './OpponentAvatar';

/** The first card of Match detail: status, time, place, players and score. */
export function MatchOverview({ match }) {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const status = getMatchStatus(match);
  const isInvited = match.state === 'invited';
  const openProfile = (player) => navigation.push('PlayerProfile', { playerId: player.id });

  return (
    <Card hasPadding={false}>
      <MatchCover
        surface={match.surface}
        badge={status.label}
        badgeIcon={status.icon}
        scheduledAt={match.scheduledAt}
        location={formatMatchLocation(match, user.id)}
        format={match.format}
        style={styles.cover}
      />
      <View style={styles.players}>
        {match.opponent ? (
          <Scoreboard match={match} onPressPlayer={openProfile} hasPoints />
        ) : (
          <>
            <PlayerRow player={match.creator} onPress={() => openProfile(match.creator)} />
            <Divider />
            <ListRow
              leading={<OpponentAvatar isOpen={match.isOpen} />}
              title={t(isInvited ? 'detail.noOpponent' : 'detail.neverAccepted')}
              subtitle={isInvited && !isInPast(match.scheduledAt) && t('detail.firstToAccept')}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: 0 },
  players: { paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
});
