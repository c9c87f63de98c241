import { useTranslation } from 'react-i18next';
import { getPagedItems, useListFriendSuggestionsQuery } from '../../../api';
import {
  EmptyState,
  getQueryStatus,
  PagedList,
  SectionLabel,
  useRefreshControl,
} from '../../../components';
import { useOpenTab, useScreenRefresh } from '../../../hooks';
import { useListFriendRequestsInfiniteQuery, useListFriendsInfiniteQuery } from '../api';
import { renderFriendRow } from './FriendRow';
import { FriendSection } from './FriendSection';
import { FriendSuggestions } from './FriendSuggestions';

function NoFriendsState({ isCompact, inviteAction }) {
  const { t } = useTranslation('friends');
  const openTab = useOpenTab();
  return (
    <EmptyState
      isCompact={isCompact}
      icon="account-multiple-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={inviteAction}
      secondaryActions={[
        { label: t('empty.findPlayers'), onPress: () => openTab('Find', { segment: 'players' }) },
      ]}
    />
  );
}

export function FriendList({ inviteAction }) {
  const { t } = useTranslation('friends');
  const friendsQuery = useListFriendsInfiniteQuery();
  const requestsQuery = useListFriendRequestsInfiniteQuery();
  const suggestions = useListFriendSuggestionsQuery().data?.items ?? [];
  const refreshControl = useRefreshControl(useScreenRefresh(friendsQuery, ['Friends']));
  const hasOtherSections = suggestions.length > 0 || getPagedItems(requestsQuery.data).length > 0;

  return (
    <PagedList
      query={friendsQuery}
      renderItem={renderFriendRow}
      refreshControl={refreshControl}
      isGrouped
      header={
        getQueryStatus(friendsQuery) === 'ready' && (
          <>
            <FriendSection title={t('requests.title')} query={requestsQuery} />
            <FriendSuggestions players={suggestions} />
            {hasOtherSections && <SectionLabel title={t('myFriends')} />}
          </>
        )
      }
      empty={<NoFriendsState isCompact={hasOtherSections} inviteAction={inviteAction} />}
    />
  );
}
