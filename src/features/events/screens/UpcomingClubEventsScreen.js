import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useOpenTab } from '../../../hooks';
import { useListClubEventsInfiniteQuery } from '../api';
import { EventCardList } from '../components/EventCardList';

export function UpcomingClubEventsScreen({ route }) {
  const { t } = useTranslation('events');
  const { clubId, clubName } = route.params;
  const openTab = useOpenTab();
  const eventsQuery = useListClubEventsInfiniteQuery({ id: clubId, period: 'upcoming' });

  return (
    <Screen title={clubName ?? t('club.title')} isScrollable={false}>
      <EventCardList
        query={eventsQuery}
        empty={
          <EmptyState
            title={t('club.emptyTitle')}
            message={t('club.emptyMessage')}
            action={{
              label: t('empty.showAll'),
              onPress: () => openTab('Find', { segment: 'events' }),
            }}
          />
        }
      />
    </Screen>
  );
}
