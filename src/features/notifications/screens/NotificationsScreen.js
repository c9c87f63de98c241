import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPagedItems, useMarkNotificationsReadMutation } from '../../../api';
import { EmptyState, IconButton, PagedList, Screen, Skeleton } from '../../../components';
import { useIsOffline } from '../../../hooks';
import { useListNotificationsInfiniteQuery } from '../api';
import { NotificationRow } from '../components/NotificationRow';

/** Marks the inbox as read, and returns the ids that were unread, which stay highlighted. */
function useMarkInboxRead(inboxPages) {
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const [highlightedIds, setHighlightedIds] = useState([]);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  useEffect(() => {
    const newIds = getPagedItems(inboxPages)
      .filter(({ id, isRead }) => !isRead && !highlightedIds.includes(id))
      .map(({ id }) => id);
    if (newIds.length > 0 && isFocused && !isOffline) {
      setHighlightedIds([...highlightedIds, ...newIds]);
      markNotificationsRead({ body: {} });
    }
  }, [highlightedIds, inboxPages, isFocused, isOffline, markNotificationsRead]);

  return highlightedIds;
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const inboxQuery = useListNotificationsInfiniteQuery();
  const highlightedIds = useMarkInboxRead(inboxQuery.data);

  const renderNotification = useCallback(
    ({ item }) => (
      <NotificationRow
        notification={item}
        isUnread={!item.isRead || highlightedIds.includes(item.id)}
      />
    ),
    [highlightedIds],
  );

  return (
    <Screen
      title={t('inbox.title')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="tune-variant"
          label={t('inbox.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={inboxQuery}
        renderItem={renderNotification}
        isGrouped
        skeleton={<Skeleton shape="rows" count={7} />}
        empty={
          <EmptyState
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
            action={{
              label: t('inbox.empty.action'),
              onPress: () => navigation.navigate('ScheduleMatch'),
            }}
          />
        }
      />
    </Screen>
  );
}
