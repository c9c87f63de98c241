import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { getPagedItems } from '../../../api';
import { Button, EmptyState, PagedList, Skeleton } from '../../../components';
import { useListRankingInfiniteQuery } from '../api';
import { PinnedRankingRow, RankingRow } from './RankingRow';
import { Podium } from './Podium';

const PODIUM_SIZE = 3;

function listPodiumEntries(page) {
  return page?.isFirstPage
    ? page.items.slice(0, PODIUM_SIZE).filter(({ points }) => points > 0)
    : [];
}

function renderEntry({ item }) {
  return <RankingRow entry={item} />;
}

/** Replaces the rows when the podium holds every player of the scope. */
function NoMorePlayersState() {
  const { t } = useTranslation('ranking');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-plus-outline"
      title={t('noMorePlayers.title')}
      message={t('noMorePlayers.message')}
      action={{
        label: t('noMorePlayers.action'),
        onPress: () => navigation.navigate('ScheduleMatch', { mode: 'link' }),
      }}
      isCompact
    />
  );
}

export function RankingList({ scope }) {
  const { t } = useTranslation('ranking');
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [start, setStart] = useState('top');
  const rankingQuery = useListRankingInfiniteQuery({ scope, start });
  const page = rankingQuery.currentData?.pages[0];
  const podiumEntries = listPodiumEntries(page);
  const podiumCount = podiumEntries.length;
  const omitPodiumEntries = useCallback((entries) => entries.slice(podiumCount), [podiumCount]);

  /** Scrolls to the player's row, or reloads the list around it when that row is not loaded. */
  function jumpToCurrentPlayer() {
    const entries = getPagedItems(rankingQuery.currentData);
    const entryIndex = entries.findIndex(({ id }) => id === page.currentPlayer.id);
    const animated = !isMotionReduced;
    if (entryIndex === -1) {
      setStart('me');
    } else if (entryIndex < podiumCount) {
      listRef.current.scrollToTop({ animated });
    } else {
      listRef.current.scrollToIndex({
        index: entryIndex - podiumCount,
        viewPosition: 0.5,
        animated,
      });
    }
  }

  function renderHeader() {
    if (start === 'top' || page?.isFirstPage) {
      return page && <Podium entries={podiumEntries} />;
    }
    return (
      <Button
        label={t('backToTop')}
        icon="arrow-up"
        variant="secondary"
        size="medium"
        onPress={() => setStart('top')}
      />
    );
  }

  return (
    <>
      <PagedList
        key={start}
        ref={listRef}
        query={rankingQuery}
        buildRows={omitPodiumEntries}
        renderItem={renderEntry}
        header={renderHeader()}
        empty={<NoMorePlayersState />}
        skeleton={<Skeleton shape="detail" count={4} height={200} />}
        isGrouped
      />
      {page && <PinnedRankingRow entry={page.currentPlayer} onPress={jumpToCurrentPlayer} />}
    </>
  );
}
