import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, ListGroup, ListRow, SectionHeader, Text } from '../../../components';
import { formatEventDay, formatFullSchedule, isEventOpen } from '../eventDates';
import { AddToCalendarButton } from './AddToCalendarButton';
import { ClubEventGroup } from './ClubEventGroup';
import { EventLocationSection } from './EventLocationSection';
import { SavedByRow } from './SavedByRow';

function formatAddress(t, { hasOwnLocation, address, city }) {
  if (hasOwnLocation) {
    return address || t('detail.awayFromClub');
  }
  return address.includes(city) ? address : [address, city].filter(Boolean).join(', ');
}

/** @param {{ event: import('../../../api/apiTypes').EventDetail }} props */
export function EventDetails({ event }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { clubId, clubName } = event;
  const isSavedByOthers = event.saveCount > (event.isSaved ? 1 : 0);

  function openClubEvents() {
    navigation.push('UpcomingClubEvents', { clubId, clubName });
  }

  return (
    <>
      {event.status === 'cancelled' && (
        <Banner tone="error" icon="calendar-remove" message={t('detail.cancelled', { clubName })} />
      )}
      {event.status === 'ended' && (
        <Banner tone="info" icon="calendar-check" message={t('detail.ended')} />
      )}
      <ListGroup>
        <ListRow
          icon="calendar"
          title={formatEventDay(event)}
          subtitle={formatFullSchedule(event)}
          action={isEventOpen(event) && <AddToCalendarButton eventId={event.id} />}
        />
        <ListRow
          icon="map-marker"
          title={clubName}
          subtitle={formatAddress(t, event)}
          onPress={openClubEvents}
        />
        {isSavedByOthers && <SavedByRow event={event} />}
      </ListGroup>
      {event.description !== '' && (
        <>
          <SectionHeader title={t('detail.about')} />
          <Text color="textMuted" selectable>
            {event.description}
          </Text>
        </>
      )}
      <EventLocationSection event={event} />
      {event.otherEvents.length > 0 && (
        <>
          <SectionHeader
            title={t('detail.otherEvents')}
            actionLabel={t('common:actions.seeAll')}
            onAction={openClubEvents}
          />
          <ClubEventGroup events={event.otherEvents} />
        </>
      )}
    </>
  );
}
