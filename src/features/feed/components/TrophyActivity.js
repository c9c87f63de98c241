import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, PlayerRow } from '../../../components';
import { formatElapsedTime, joinDetails } from '../../../utils';
import { TrophyMedal } from '../../trophies';

export function TrophyActivity({ item: { player, trophy, occurredAt } }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const achievement = t('trophy', { title: t(`trophies:titles.${trophy.code}`) });

  return (
    <ListGroup>
      <PlayerRow
        player={player}
        subtitle={joinDetails(achievement, formatElapsedTime(occurredAt))}
        trailing={<TrophyMedal trophy={{ ...trophy, earnedAt: occurredAt }} size={44} />}
        onPress={() => navigation.push('PlayerProfile', { playerId: player.id })}
      />
    </ListGroup>
  );
}
