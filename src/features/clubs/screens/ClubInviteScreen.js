import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useAcceptClubInviteMutation, useGetClubInviteQuery } from '../../../api';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  showSuccessToast,
  Skeleton,
  useHaptics,
} from '../../../components';
import { useOpenTab, useSubmit } from '../../../hooks';
import { useRequestNotificationPermission } from '../../notifications';
import { ClubInviteDetails } from '../components/ClubInviteDetails';

function isInviteProblem(error) {
  return Boolean(error?.code?.startsWith('CLUB_INVITE_'));
}

export function ClubInviteScreen({ route, navigation }) {
  const { code, isAfterSignUp, isAfterSignIn } = route.params;
  const { t } = useTranslation('clubs', { keyPrefix: 'invite' });
  const { triggerSuccess } = useHaptics();
  const openTab = useOpenTab();
  const requestNotificationPermission = useRequestNotificationPermission();
  const inviteQuery = useGetClubInviteQuery({ code });
  const [acceptClubInvite] = useAcceptClubInviteMutation();
  const invite = inviteQuery.currentData;
  const isMember = invite?.membership === 'member';
  const isAwaitingApproval = invite?.kind === 'club' && invite.membership === 'requested';

  const { submit, isPending } = useSubmit(
    async () => {
      const acceptedInvite = await acceptClubInvite({ code }).unwrap();
      triggerSuccess();
      if (acceptedInvite.membership === 'member') {
        showSuccessToast(t('welcome', { clubName: acceptedInvite.clubName }));
        navigation.replace('ClubDetail', { clubId: acceptedInvite.clubId });
      } else {
        requestNotificationPermission();
      }
    },
    { onError: isInviteProblem },
  );

  // A player who signed up or signed in to open this link has already answered it.
  const shouldAcceptOnOpen = isAfterSignUp === true || isAfterSignIn === true;
  const acceptOnOpen = useEffectEvent(submit);
  useEffect(() => {
    if (shouldAcceptOnOpen) {
      acceptOnOpen();
    }
  }, [shouldAcceptOnOpen]);

  if (isInviteProblem(inviteQuery.error)) {
    return (
      <Screen title={t('title')} onRefresh={inviteQuery.refetch}>
        <EmptyState
          title={t(`problems.${inviteQuery.error.code}`)}
          message={getErrorMessage(inviteQuery.error)}
          action={{ label: t('enterAnotherCode'), onPress: () => navigation.replace('EnterCode') }}
        />
      </Screen>
    );
  }

  function renderFooter() {
    if (isAwaitingApproval) {
      return <Button label={t('openClubs')} variant="secondary" onPress={() => openTab('Clubs')} />;
    }
    // Accepting as a member settles an invitation in the member's own name, and no other.
    const label = isMember ? t('openClub') : t(`${invite.kind}.action`);
    return <Button label={label} isPending={isPending} onPress={submit} />;
  }

  return (
    <Screen title={t('title')} footer={invite && renderFooter()} onRefresh={inviteQuery.refetch}>
      <QueryState query={inviteQuery} skeleton={<Skeleton shape="detail" count={2} />}>
        {() => <ClubInviteDetails invite={invite} isAnswered={isMember || isAwaitingApproval} />}
      </QueryState>
    </Screen>
  );
}
