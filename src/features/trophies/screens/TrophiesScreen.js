import { useTranslation } from 'react-i18next';
import { useListPlayerTrophiesQuery, useListPrizesQuery } from '../../../api';
import { Column, QueryState, Screen, SectionHeader, Skeleton } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { PointsCover } from '../components/PointsCover';
import { PrizesSection } from '../components/PrizesSection';
import { TrophyRow } from '../components/TrophyRow';

/** The four trophies for matches played make two rows; those for wins make the third. */
function TrophyGrid({ trophies }) {
  return (
    <Column gap="sm">
      <TrophyRow trophies={trophies.slice(0, 2)} />
      <TrophyRow trophies={trophies.slice(2, 4)} />
      <TrophyRow trophies={trophies.slice(4)} />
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

  function refetchQueries() {
    return Promise.all([trophiesQuery.refetch(), isOwner && prizesQuery.refetch()]);
  }

  return (
    <Screen title={t(isOwner ? 'title' : 'trophies')} onRefresh={refetchQueries}>
      <QueryState
        query={trophiesQuery}
        skeleton={<Skeleton shape="tiles" count={9} height={136} />}
      >
        {({ items }) =>
          isOwner ? (
            <>
              <PointsCover />
              <SectionHeader title={t('trophies')} />
              <TrophyGrid trophies={items} />
              <PrizesSection prizesQuery={prizesQuery} />
            </>
          ) : (
            <TrophyGrid trophies={items} />
          )
        }
      </QueryState>
    </Screen>
  );
}
