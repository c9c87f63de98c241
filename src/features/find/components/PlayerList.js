import { PagedList, Skeleton } from '../../../components';
import { PlayerCard, useListPlayersInfiniteQuery } from '../../players';

function renderPlayer({ item }) {
  return <PlayerCard player={item} />;
}

export function PlayerListSkeleton() {
  return <Skeleton shape="cards" height={164} />;
}

export function PlayerList({ queryParams, ...listProps }) {
  const playersQuery = useListPlayersInfiniteQuery(queryParams);
  return (
    <PagedList
      query={playersQuery}
      renderItem={renderPlayer}
      skeleton={<PlayerListSkeleton />}
      {...listProps}
    />
  );
}
