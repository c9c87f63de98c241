import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PagedList, PlayerRow, Tag } from '../../../components';
import { joinDetails } from '../../../utils';
import { useListMembersInfiniteQuery } from '../api';
import { formatLevelAndCity, formatMemberNumber } from '../memberText';
import { SegmentEmptyState } from './SegmentEmptyState';

export function MemberList({ clubId, name }) {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const membersQuery = useListMembersInfiniteQuery({ clubId, name });

  function renderMember({ item: member }) {
    return (
      <PlayerRow
        player={member}
        subtitle={joinDetails(formatMemberNumber(member.memberNumber), formatLevelAndCity(member))}
        trailing={member.isAdmin && <Tag tone="accent" label={t('clubs:role.admin')} />}
        onPress={() => navigation.navigate('MemberDetail', { clubId, userId: member.id })}
      />
    );
  }

  // The admin is a member, so only a search leaves this list empty.
  return (
    <PagedList
      query={membersQuery}
      isGrouped
      renderItem={renderMember}
      empty={<SegmentEmptyState name={name} />}
    />
  );
}
