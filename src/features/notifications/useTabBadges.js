import { useGetUnreadCountsQuery, useMarkNotificationsReadMutation } from '../../api';

export function useTabBadges() {
  const { data: unreadCounts } = useGetUnreadCountsQuery();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  function getUnreadCount(tab) {
    return unreadCounts?.byTab[tab] ?? 0;
  }

  function markTabRead(tab) {
    if (getUnreadCount(tab) > 0) {
      markNotificationsRead({ body: { tab } });
    }
  }

  return { getUnreadCount, markTabRead };
}
