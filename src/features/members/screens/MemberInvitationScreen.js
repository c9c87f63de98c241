import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';

import {
  useGetClubInvitationQuery,
  useRenewClubInvitationMutation,
  useRevokeClubInvitationMutation,
} from '../../../api';
import {
  Button,
  ConfirmedButton,
  EmptyState,
  QueryState,
  Row,
  Screen,
  showSuccessToast,
  Skeleton,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatShortDate } from '../../../utils';
import { ClubCover } from '../../clubs';
import { InviteCodeCard } from '../../invites';
import { formatMemberNumber } from '../memberText';
import { useClubSharing } from '../useClubSharing';

export function MemberInvitationScreen({ route, navigation }) {
  const { clubId, invitationId } = route.params;
  const { t } = useTranslation('members');
  const sharing = useClubSharing(clubId);
  const invitationParams = { id: clubId, invitationId };
  const invitationQuery = useGetClubInvitationQuery(invitationParams);
  const [renewInvitation] = useRenewClubInvitationMutation();
  const [revokeInvitation] = useRevokeClubInvitationMutation();
  const invitation = invitationQuery.currentData;

  const { submit: resendInvitation, isPending } = useSubmit(async () => {
    await sharing.shareInvitation(await renewInvitation(invitationParams).unwrap());
  });

  function copyLink() {
    Clipboard.setString(invitation.inviteUrl);
    showSuccessToast(t('common:copied'));
  }

  async function handleRevoke() {
    await revokeInvitation(invitationParams).unwrap();
    showSuccessToast(t('revoke.done'));
    navigation.goBack();
  }

  if (invitationQuery.error?.status === 404) {
    return (
      <Screen title={t('invitation.title')}>
        <EmptyState
          title={t('invitation.closedTitle')}
          message={t('invitation.closedMessage')}
          action={{
            label: t('result.seeMembers'),
            onPress: () => navigation.popTo('Members', { clubId }),
          }}
        />
      </Screen>
    );
  }

  const footer = invitation && (
    <Row>
      {!invitation.isExpired && (
        <Button
          label={t('common:actions.copy')}
          icon="content-copy"
          variant="secondary"
          onPress={copyLink}
        />
      )}
      <Button
        label={t('invitation.resend')}
        icon="share-variant"
        isFlexible
        isDisabled={!sharing.isReady}
        isPending={isPending}
        onPress={resendInvitation}
      />
    </Row>
  );

  return (
    <Screen title={t('invitation.title')} onRefresh={invitationQuery.refetch} footer={footer}>
      <QueryState
        query={invitationQuery}
        skeleton={<Skeleton shape="cards" count={2} height={220} />}
      >
        {({ listedName, memberNumber, inviteUrl, code, expiresAt, isExpired }) => (
          <>
            <ClubCover
              clubId={clubId}
              badge={t(isExpired ? 'invitation.expired' : 'invitation.notJoined')}
              name={listedName}
              caption={formatMemberNumber(memberNumber)}
            />
            <InviteCodeCard
              url={inviteUrl}
              code={code}
              caption={t(isExpired ? 'invitation.expiredCaption' : 'invitation.caption', {
                date: formatShortDate(expiresAt, { isInline: true }),
              })}
            />
            <ConfirmedButton
              label={t('revoke.action')}
              variant="dangerText"
              confirmation={{
                title: t('revoke.title', { listedName }),
                message: t('revoke.message'),
              }}
              onConfirm={handleRevoke}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
