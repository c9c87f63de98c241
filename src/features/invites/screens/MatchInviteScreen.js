import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptMatchInviteMutation, useGetMatchInviteQuery } from '../../../api';
import {
  Button,
  QueryState,
  Screen,
  showSuccessToast,
  Skeleton,
  useHaptics,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { isInPast } from '../../matches';
import { useRequestNotificationPermission } from '../../notifications';
import { InviteDetails } from '../components/InviteDetails';
import { InviteProblem, isInviteProblem } from '../components/InviteProblem';

export function MatchInviteScreen({ route, navigation }) {
  const { t } = useTranslation('invites');
  const { triggerSuccess } = useHaptics();
  const requestNotificationPermission = useRequestNotificationPermission();
  const { code, isAfterSignUp } = route.params;
  const inviteQuery = useGetMatchInviteQuery({ code });
  const [acceptInvite] = useAcceptMatchInviteMutation();
  const invite = inviteQuery.currentData;

  const { submit, isPending } = useSubmit(
    async () => {
      const match = await acceptInvite({ code }).unwrap();
      triggerSuccess();
      showSuccessToast(t('matches:actions.accept.success'));
      navigation.replace('MatchDetail', { matchId: match.id });
      requestNotificationPermission();
    },
    // A refusal also refetches the invite, whose error then fills the screen.
    { onError: isInviteProblem },
  );

  // Signing up from an invite is the answer to it. A URL cannot set this: its params are strings.
  const acceptAfterSignUp = useEffectEvent(submit);
  useEffect(() => {
    if (isAfterSignUp === true) {
      acceptAfterSignUp();
    }
  }, [isAfterSignUp]);

  if (isInviteProblem(inviteQuery.error)) {
    return (
      <Screen title={t('invite.title')}>
        <InviteProblem error={inviteQuery.error} />
      </Screen>
    );
  }

  const acceptButton = invite && (
    <Button
      label={t(
        isInPast(invite.scheduledAt) ? 'matches:actions.accept.playedLabel' : 'invite.accept',
      )}
      icon="check"
      isPending={isPending}
      onPress={submit}
    />
  );
  return (
    <Screen title={t('invite.title')} footer={acceptButton} onRefresh={inviteQuery.refetch}>
      <QueryState query={inviteQuery} skeleton={<Skeleton shape="detail" count={2} height={112} />}>
        {() => <InviteDetails invite={invite} />}
      </QueryState>
    </Screen>
  );
}
