import { useGetHomeQuery } from '../../../api';
import { QueryState, Screen, Skeleton } from '../../../components';
import { ActivitySection } from '../components/ActivitySection';
import { HomeHeader } from '../components/HomeHeader';
import { MatchSections } from '../components/MatchSections';
import { NearbyEventsSection } from '../components/NearbyEventsSection';

export function HomeScreen() {
  const homeQuery = useGetHomeQuery();
  const { rank, unreadNotificationCount = 0 } = homeQuery.data ?? {};

  return (
    <Screen
      variant="tab"
      header={<HomeHeader rank={rank} unreadNotificationCount={unreadNotificationCount} />}
      onRefresh={homeQuery.refetch}
    >
      <QueryState query={homeQuery} skeleton={<Skeleton shape="detail" count={6} />}>
        {(home) => (
          <>
            <MatchSections home={home} />
            <NearbyEventsSection events={home.events} />
            <ActivitySection activity={home.activity} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
