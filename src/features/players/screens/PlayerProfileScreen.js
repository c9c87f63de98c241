import { useTranslation } from 'react-i18next';

import { useGetPlayerQuery } from '../../../api';
import {
  Button,
  CoverScreen,
  getQueryStatus,
  QueryState,
  Row,
  Skeleton,
} from '../../../components';
import { useCurrentUser, useScreenRefresh } from '../../../hooks';
import { FriendButton, FriendshipCard } from '../../friends';
import { ProfileAvatar, ProfileSummary } from '../../profile';
import { PlayerMenuButton } from '../../safety';
import { PlayerStatsSection } from '../../stats';
import { PlayerTrophiesSection } from '../../trophies';
import { PlayerAvailability } from '../components/PlayerAvailability';

export function PlayerProfileScreen({ navigation, route }) {
  const { t } = useTranslation('players');
  const { playerId } = route.params;
  const isCurrentUser = useCurrentUser().id === playerId;
  const playerQuery = useGetPlayerQuery({ id: playerId });
  const player = getQueryStatus(playerQuery) === 'ready' ? playerQuery.currentData : null;
  const hasActions = player !== null && !isCurrentUser;
  const hasFriendRequest = player?.friendship === 'received';
  const refreshPlayer = useScreenRefresh(playerQuery, ['Results', 'Trophies']);

  return (
    <CoverScreen
      title={player?.displayName}
      surface={player?.surface}
      coverHeight={124}
      headerRight={hasActions && <PlayerMenuButton player={player} onBlocked={navigation.goBack} />}
      onRefresh={refreshPlayer}
      footer={
        hasActions && (
          <Row>
            {!hasFriendRequest && <FriendButton player={player} isFlexible />}
            <Button
              label={t('challenge')}
              icon="tennis"
              isFlexible
              onPress={() => navigation.navigate('ScheduleMatch', { opponentId: playerId })}
            />
          </Row>
        )
      }
    >
      <ProfileAvatar player={player} />
      <QueryState query={playerQuery} skeleton={<Skeleton shape="profile" />}>
        {() => (
          <>
            <ProfileSummary player={player} />
            {hasFriendRequest && <FriendshipCard player={player} />}
            <PlayerStatsSection playerId={playerId} />
            <PlayerTrophiesSection playerId={playerId} />
            <PlayerAvailability player={player} isCurrentUser={isCurrentUser} />
          </>
        )}
      </QueryState>
    </CoverScreen>
  );
}
