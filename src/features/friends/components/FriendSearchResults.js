import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api';
import { EmptyState, PagedList, SectionLabel } from '../../../components';
import { useListFriendCandidatesInfiniteQuery, useListFriendsInfiniteQuery } from '../api';
import { renderFriendRow } from './FriendRow';
import { FriendSection } from './FriendSection';

function excludeFriends(players) {
  return players.filter((player) => player.friendship !== 'accepted');
}

/** Friends have their own query, because a common name could put them on any page of all players. */
export function FriendSearchResults({ name, inviteAction }) {
  const { t } = useTranslation('friends');
  const friendsQuery = useListFriendsInfiniteQuery({ name });
  const candidatesQuery = useListFriendCandidatesInfiniteQuery({ name });
  const hasFriends = getPagedItems(friendsQuery.currentData).length > 0;
  const hasOtherPlayers = excludeFriends(getPagedItems(candidatesQuery.currentData)).length > 0;

  return (
    <PagedList
      query={candidatesQuery}
      buildRows={excludeFriends}
      renderItem={renderFriendRow}
      isGrouped
      header={
        hasFriends && (
          <>
            <FriendSection title={t('myFriends')} query={friendsQuery} />
            {hasOtherPlayers && <SectionLabel title={t('search.otherPlayers')} />}
          </>
        )
      }
      empty={
        hasFriends ? null : (
          <EmptyState
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
            action={inviteAction}
          />
        )
      }
    />
  );
}
