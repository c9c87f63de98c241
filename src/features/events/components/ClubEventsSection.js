import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api';
import { EmptyState, QueryState, SectionHeader, Skeleton } from '../../../components';
import { useListClubEventsInfiniteQuery } from '../api';
import { ClubEventGroup } from './ClubEventGroup';

const VISIBLE_EVENT_COUNT = 3;

export function ClubEventsSection({ clubId }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const eventsQuery = useListClubEventsInfiniteQuery({ id: clubId, period: 'upcoming' });
  const events = getPagedItems(eventsQuery.data);

  return (
    <>
      <SectionHeader
        title={t('club.title')}
        actionLabel={events.length > VISIBLE_EVENT_COUNT ? t('common:actions.seeAll') : undefined}
        onAction={() =>
          navigation.push('UpcomingClubEvents', { clubId, clubName: events[0].clubName })
        }
      />
      <QueryState
        query={eventsQuery}
        isSection
        skeleton={<Skeleton shape="rows" count={2} />}
        isEmpty={() => events.length === 0}
        empty={
          <EmptyState
            isCompact
            icon="calendar-blank"
            title={t('club.emptyTitle')}
            message={t('club.emptyMessage')}
          />
        }
      >
        {() => <ClubEventGroup events={events.slice(0, VISIBLE_EVENT_COUNT)} />}
      </QueryState>
    </>
  );
}
