import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useScheduleMatchMutation } from '../../../api';
import { showSuccessToast, useHaptics } from '../../../components';
import { useIdempotencyKey, useSubmit } from '../../../hooks';
import { useRequestNotificationPermission } from '../../notifications';
import { useShareMatch } from '../useShareMatch';
import { buildNewMatch } from './matchDraft';

export function useSendInvitation({ recipient, court, onSent }) {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const { triggerSuccess } = useHaptics();
  const [scheduleMatch] = useScheduleMatchMutation();
  const getIdempotencyKey = useIdempotencyKey();
  const shareMatch = useShareMatch();
  const requestNotificationPermission = useRequestNotificationPermission();

  return useSubmit(async (values) => {
    const match = await scheduleMatch({
      body: buildNewMatch({ recipient, court, values }),
      // Keyed by recipient, not by body: a request that timed out may still have created the
      // match, which moves the suggested time and so changes the body of the retry.
      'Idempotency-Key': getIdempotencyKey(recipient),
    }).unwrap();
    triggerSuccess();
    onSent();

    if (recipient.kind === 'link') {
      navigation.replace('InviteLink', { matchId: match.id });
      await shareMatch(match);
    } else {
      navigation.replace('MatchDetail', { matchId: match.id });
      showSuccessToast(t(`schedule.success.${recipient.kind}`));
    }
    requestNotificationPermission();
  });
}
