import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useGetPlayerQuery } from '../../../api';
import {
  Button,
  CoverScreen,
  getQueryStatus,
  QueryState,
  Row,
  Skeleton,
} from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { ProfileAvatar, ProfileSummary } from '../../profile';
import { PlayerStatsSection } from '../../stats';
import { PlayerTrophiesSection } from '../../trophies';
import { PlayerAvailability } from '../components/PlayerAvailability';

export function PlayerProfileScreen({ navigation, route }) {
  const { t } = useTranslation('players');
  const dispatch = useDispatch();
  const { playerId } = route.params;
  const isCurrentUser = useCurrentUser().id === playerId;
  const playerQuery = useGetPlayerQuery({ id: playerId });
  const player = getQueryStatus(playerQuery) === 'ready' ? playerQuery.currentData : null;
  const hasActions = player !== null && !isCurrentUser;

  function refreshPlayer() {
    dispatch(api.util.invalidateTags(['Results', 'Trophies']));
    return playerQuery.refetch();
  }

  return (
    <CoverScreen
      title={player?.displayName}
      surface={player?.surface}
      coverHeight={124}
      onRefresh={refreshPlayer}
      footer={
        hasActions && (
          <Row>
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
            <PlayerStatsSection playerId={playerId} />
            <PlayerTrophiesSection playerId={playerId} />
            <PlayerAvailability player={player} isCurrentUser={isCurrentUser} />
          </>
        )}
      </QueryState>
    </CoverScreen>
  );
}
