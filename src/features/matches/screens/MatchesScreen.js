import { useTranslation } from 'react-i18next';

import { useGetHomeQuery } from '../../../api';
import { EmptyState, IconButton, PagedList, Screen, Segments } from '../../../components';
import { useListMatchesInfiniteQuery } from '../api';
import { MatchCard } from '../components/MatchCard';
import { MatchesShortcut } from '../components/MatchesShortcut';

const TABS = ['invitations', 'upcoming', 'past'];

export function MatchesScreen({ route, navigation }) {
  const { t } = useTranslation('matches');
  const tab = TABS.includes(route.params?.tab) ? route.params.tab : 'upcoming';
  const matchesQuery = useListMatchesInfiniteQuery({ tab });
  const unansweredCount = useGetHomeQuery().data?.invitationCount;

  const organizeAction = {
    label: t('organize'),
    onPress: () => navigation.navigate('ScheduleMatch'),
  };
  const segments = TABS.map((value) => ({
    value,
    label: t(`list.${value}.tab`),
    badgeCount: value === 'invitations' ? unansweredCount : 0,
  }));

  return (
    <Screen
      variant="tab"
      title={t('list.title')}
      headerRight={<IconButton icon="plus" variant="primary" {...organizeAction} />}
      subheader={
        <Segments
          label={t('list.title')}
          options={segments}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      }
      isScrollable={false}
    >
      <PagedList
        key={tab}
        query={matchesQuery}
        renderItem={({ item }) => <MatchCard match={item} />}
        header={tab !== 'upcoming' && <MatchesShortcut tab={tab} />}
        empty={
          <EmptyState
            title={t(`list.${tab}.emptyTitle`)}
            message={t(`list.${tab}.emptyMessage`)}
            action={organizeAction}
          />
        }
      />
    </Screen>
  );
}
