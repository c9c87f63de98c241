import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { canRematch, getOtherPlayer, wasPlayed } from '../matchDisplay';

/** Renders nothing unless the match is over and the user can invite its other player again. */
export function RematchButton({ match, size }) {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (!canRematch(match, user.id)) {
    return null;
  }

  const opponentId = getOtherPlayer(match, user.id).id;
  return (
    <Button
      label={t(wasPlayed(match) ? 'actions.rematch' : 'actions.inviteAgain')}
      icon="repeat"
      variant="secondary"
      size={size}
      onPress={() => navigation.navigate('ScheduleMatch', { opponentId })}
    />
  );
}
