import { useTranslation } from 'react-i18next';
import { EmptyState, ListGroup, SectionHeader } from '../../../components';
import { useCurrentUser, useOpenTab } from '../../../hooks';
import { formatDistance } from '../../../utils';
import { EventRow } from '../../events';
import { CityPrompt } from '../../profile';

function NoEventsCard() {
  const { t } = useTranslation('home');
  const { lat, radiusKm } = useCurrentUser();

  if (lat === null) {
    return <CityPrompt isCompact />;
  }
  return (
    <EmptyState
      isCompact
      icon="calendar-star"
      title={t('events.emptyTitle')}
      message={t('events.emptyMessage', { distance: formatDistance(radiusKm) })}
    />
  );
}

export function NearbyEventsSection({ events }) {
  const { t } = useTranslation('home');
  const openTab = useOpenTab();

  return (
    <>
      <SectionHeader
        title={t('events.title')}
        actionLabel={t('common:actions.seeAll')}
        onAction={() => openTab('Find', { segment: 'events' })}
      />
      {events.length === 0 ? (
        <NoEventsCard />
      ) : (
        <ListGroup>
          {events.map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
