import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRenewExpiredClubInvitationsMutation } from '../../../api';
import { EmptyState, PagedList, PlayerRow, showSuccessToast, Tag } from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatShortDate, joinDetails } from '../../../utils';
import { useListClubInvitationsInfiniteQuery } from '../api';
import { formatMemberNumber } from '../memberText';
import { SegmentEmptyState } from './SegmentEmptyState';

export function InvitationList({ clubId, name, dashboard }) {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const invitationsQuery = useListClubInvitationsInfiniteQuery({ clubId, name });
  const [renewExpiredInvitations] = useRenewExpiredClubInvitationsMutation();
  const expiredCount = dashboard?.expiredInvitationCount ?? 0;

  const { submit: renewAll, isPending } = useSubmit(async () => {
    const { renewedCount } = await renewExpiredInvitations({ id: clubId }).unwrap();
    showSuccessToast(t('invitation.renewed', { count: renewedCount }));
  });

  function renderInvitation({ item: invitation }) {
    const { id, listedName, memberNumber, expiresAt, isExpired } = invitation;
    const date = formatShortDate(expiresAt, { isInline: true });
    return (
      <PlayerRow
        player={{ id, displayName: listedName }}
        subtitle={joinDetails(
          formatMemberNumber(memberNumber),
          !isExpired && t('invitation.validUntil', { date }),
        )}
        trailing={isExpired && <Tag tone="warning" label={t('invitation.expired')} />}
        onPress={() => navigation.navigate('MemberInvitation', { clubId, invitationId: id })}
      />
    );
  }

  return (
    <PagedList
      query={invitationsQuery}
      isGrouped
      renderItem={renderInvitation}
      header={
        expiredCount > 0 &&
        !name && (
          <EmptyState
            isCompact
            icon="clock-alert-outline"
            tone="warning"
            title={t('invitation.expiredCount', { count: expiredCount })}
            message={t('invitation.renewHint')}
            action={{ label: t('invitation.renewAll'), isPending, onPress: renewAll }}
          />
        )
      }
      empty={
        <SegmentEmptyState
          segment="invited"
          name={name}
          onAction={() => navigation.navigate('InviteMember', { clubId })}
        />
      }
    />
  );
}
