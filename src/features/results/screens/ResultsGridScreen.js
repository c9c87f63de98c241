import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api';
import { EmptyState, PagedList, Screen, Skeleton } from '../../../components';
import { useListResultsInfiniteQuery } from '../api';
import { NoResultsState } from '../components/NoResultsState';
import { OpponentFilter } from '../components/OpponentFilter';
import { ResultColumnHeadings, ResultRow } from '../components/ResultRow';

function renderResult({ item }) {
  return <ResultRow result={item} />;
}

function getResultKey(result) {
  return result.matchId;
}

export function ResultsGridScreen({ route, navigation }) {
  const { t } = useTranslation('results');
  const opponentId = route.params?.opponentId;
  const resultsQuery = useListResultsInfiniteQuery({ opponentId });
  const [firstResult] = getPagedItems(resultsQuery.currentData);

  function selectOpponent(selectedId) {
    navigation.setParams({ opponentId: selectedId });
  }

  const emptyState = opponentId ? (
    <EmptyState
      title={t('grid.emptyTitle')}
      message={t('grid.emptyOpponentMessage')}
      action={{ label: t('grid.showAll'), onPress: () => selectOpponent(undefined) }}
    />
  ) : (
    <NoResultsState title={t('grid.emptyTitle')} message={t('grid.emptyMessage')} />
  );

  return (
    <Screen
      title={t('grid.title')}
      subheader={
        <OpponentFilter
          opponentId={opponentId}
          selectedOpponent={opponentId && firstResult?.opponent}
          onChange={selectOpponent}
        />
      }
      isScrollable={false}
    >
      <PagedList
        key={opponentId}
        query={resultsQuery}
        renderItem={renderResult}
        keyExtractor={getResultKey}
        header={firstResult && <ResultColumnHeadings />}
        skeleton={<Skeleton shape="rows" count={8} />}
        empty={emptyState}
        isGrouped
      />
    </Screen>
  );
}
