import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, PlayerRow, Row } from '../../../components';
import { joinDetails } from '../../../utils';
import { FriendIconButton } from './FriendButton';

function FriendRowActions({ player }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();

  switch (player.friendship) {
    case 'none':
      return <FriendIconButton player={player} action="add" variant="primary" />;
    case 'sent':
      return <FriendIconButton player={player} action="withdraw" />;
    case 'received':
      return (
        <Row>
          <FriendIconButton player={player} action="decline" />
          <FriendIconButton player={player} action="accept" variant="primary" />
        </Row>
      );
    default:
      return (
        <Row gap="xs">
          <FriendIconButton player={player} action="unfriend" variant="plain" />
          <IconButton
            icon="tennis"
            label={t('challenge', { name: player.displayName })}
            onPress={() => navigation.navigate('ScheduleMatch', { opponentId: player.id })}
          />
        </Row>
      );
  }
}

export function FriendRow({ player }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const { id, friendship, level, city } = player;
  const isRequest = friendship === 'sent' || friendship === 'received';

  return (
    <PlayerRow
      player={player}
      subtitle={
        isRequest ? t(`requests.${friendship}`) : joinDetails(t(`common:level.${level}`), city)
      }
      // The key stops a recycled list cell from keeping another player's pending state.
      action={<FriendRowActions key={id} player={player} />}
      onPress={() => navigation.push('PlayerProfile', { playerId: id })}
    />
  );
}

export function renderFriendRow({ item }) {
  return <FriendRow player={item} />;
}
