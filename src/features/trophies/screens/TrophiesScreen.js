import { useTranslation } from 'react-i18next';
import { useGetPlayerQuery, useListPlayerTrophiesQuery, useListPrizesQuery } from '../../../api';
import { Column, QueryState, Screen, SectionHeader, Skeleton } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { getFirstName } from '../../../utils';
import { PointsCover } from '../components/PointsCover';
import { PrizesSection } from '../components/PrizesSection';
import { TrophyRow } from '../components/TrophyRow';

// Index ranges. The four trophies for matches played make two rows; those for wins make the third.
const ROW_RANGES = [
  [0, 2],
  [2, 4],
  [4, 7],
];

function TrophyGrid({ trophies }) {
  return (
    <Column gap="sm">
      {ROW_RANGES.map(([start, end]) => (
        <TrophyRow key={start} trophies={trophies.slice(start, end)} />
      ))}
    </Column>
  );
}

function TrophyGridSkeleton() {
  return (
    <Column gap="sm">
      {ROW_RANGES.map(([start, end]) => (
        <Skeleton key={start} shape="tiles" count={end - start} height={132} />
      ))}
    </Column>
  );
}

export function TrophiesScreen({ route }) {
  const { t } = useTranslation('trophies');
  const user = useCurrentUser();
  const playerId = route.params?.playerId ?? user.id;
  const isOwner = playerId === user.id;
  const trophiesQuery = useListPlayerTrophiesQuery({ id: playerId });
  const prizesQuery = useListPrizesQuery(undefined, { skip: !isOwner });
  const { currentData: player } = useGetPlayerQuery({ id: playerId }, { skip: isOwner });
  const playerTitle = player ? t('playerTitle', { name: getFirstName(player) }) : t('trophies');

  function refetchQueries() {
    return Promise.all([trophiesQuery.refetch(), isOwner && prizesQuery.refetch()]);
  }

  const ownerHeader = isOwner && (
    <>
      <PointsCover />
      <SectionHeader title={t('trophies')} />
    </>
  );

  return (
    <Screen title={isOwner ? t('title') : playerTitle} onRefresh={refetchQueries}>
      <QueryState
        query={trophiesQuery}
        skeleton={
          <>
            {ownerHeader}
            <TrophyGridSkeleton />
          </>
        }
      >
        {({ items }) => (
          <>
            {ownerHeader}
            <TrophyGrid trophies={items} />
            {isOwner && <PrizesSection prizesQuery={prizesQuery} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
