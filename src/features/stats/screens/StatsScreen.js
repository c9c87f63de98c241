import { useTranslation } from 'react-i18next';
import { useGetPlayerStatsQuery } from '../../../api';
import { EmptyState, QueryState, Screen, Skeleton } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { getFirstName, LEVELS } from '../../../utils';
import { NoResultsState } from '../../results';
import { FrequentOpponentsSection } from '../components/FrequentOpponentsSection';
import { RecordSection } from '../components/RecordSection';
import { StreakCard } from '../components/StreakCard';
import { SummaryCard } from '../components/SummaryCard';
import { TrendCard } from '../components/TrendCard';

const SITUATIONS = ['tiebreaks', 'decidingSets', 'afterLosingFirstSet'];

function StatsSkeleton() {
  return (
    <>
      <Skeleton shape="cards" count={1} height={120} />
      <Skeleton shape="detail" count={4} height={200} />
    </>
  );
}

function StatsSections({ stats, isOwnStats }) {
  const { t } = useTranslation('stats');
  return (
    <>
      <SummaryCard stats={stats} />
      <TrendCard trend={stats.trend} />
      <StreakCard currentStreak={stats.currentStreak} longestWinStreak={stats.longestWinStreak} />
      <FrequentOpponentsSection opponents={stats.frequentOpponents} isOwnStats={isOwnStats} />
      <RecordSection
        title={t('situations.title')}
        rows={SITUATIONS.map((key) => ({ title: t(`situations.${key}`), record: stats[key] }))}
      />
      <RecordSection
        title={t('byOpponentLevel')}
        rows={LEVELS.map((level) => ({
          title: t(`common:level.${level}`),
          record: stats.byOpponentLevel[level],
        }))}
      />
    </>
  );
}

export function StatsScreen({ route, navigation }) {
  const { t } = useTranslation('stats');
  const user = useCurrentUser();
  const playerId = route.params?.playerId ?? user.id;
  const isOwnStats = playerId === user.id;
  const statsQuery = useGetPlayerStatsQuery({ id: playerId });
  const name = statsQuery.currentData && getFirstName(statsQuery.currentData.player);
  const playerTitle = name ? t('playerTitle', { name }) : t('title');

  const emptyState = isOwnStats ? (
    <NoResultsState title={t('empty.title')} message={t('empty.message')} />
  ) : (
    <EmptyState
      title={t('empty.playerTitle')}
      message={t('empty.playerMessage', { name })}
      action={{
        label: t('empty.challenge'),
        icon: 'tennis',
        onPress: () => navigation.navigate('ScheduleMatch', { opponentId: playerId }),
      }}
    />
  );

  return (
    <Screen title={isOwnStats ? t('ownTitle') : playerTitle} onRefresh={statsQuery.refetch}>
      <QueryState
        query={statsQuery}
        skeleton={<StatsSkeleton />}
        isEmpty={(stats) => stats.matchCount === 0}
        empty={emptyState}
      >
        {(stats) => <StatsSections stats={stats} isOwnStats={isOwnStats} />}
      </QueryState>
    </Screen>
  );
}
