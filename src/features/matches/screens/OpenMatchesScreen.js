import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PagedList, Screen } from '../../../components';
import { useListOpenMatchesInfiniteQuery } from '../api';
import { MatchCard } from '../components/MatchCard';

export function OpenMatchesScreen({ navigation }) {
  const { t } = useTranslation('matches');
  const matchesQuery = useListOpenMatchesInfiniteQuery();

  return (
    <Screen
      title={t('open.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('open.post')}
          icon="plus"
          variant="secondary"
          onPress={() => navigation.navigate('ScheduleMatch', { mode: 'open' })}
        />
      }
    >
      <PagedList
        query={matchesQuery}
        renderItem={({ item }) => <MatchCard match={item} />}
        empty={<EmptyState title={t('open.emptyTitle')} message={t('open.emptyMessage')} />}
      />
    </Screen>
  );
}
