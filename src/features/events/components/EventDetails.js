import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateEventCalendarLinkMutation } from '../../../api';
import { Banner, ListGroup, ListRow, SectionHeader, Text, TextLink } from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatLongDate } from '../../../utils';
import { formatFullSchedule, isEventOpen } from '../eventDates';
import { openExternalUrl } from '../externalLinks';
import { ClubEventGroup } from './ClubEventGroup';
import { EventLocationSection } from './EventLocationSection';
import { SavedByRow } from './SavedByRow';

/** @param {{ event: import('../../../api/apiTypes').EventDetail }} props */
export function EventDetails({ event }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const [createCalendarLink] = useCreateEventCalendarLinkMutation();
  const { clubId, clubName } = event;
  const defaultAddress = event.hasOwnLocation ? t('detail.awayFromClub') : event.city;

  const { submit: addToCalendar } = useSubmit(async () => {
    const { url } = await createCalendarLink({ id: event.id }).unwrap();
    await openExternalUrl(url);
  });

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
          title={formatLongDate(event.startsAt, { timeZone: event.timeZone })}
          subtitle={formatFullSchedule(event)}
          action={
            isEventOpen(event) && (
              <TextLink label={t('detail.addToCalendar')} onPress={addToCalendar} />
            )
          }
        />
        <ListRow
          icon="map-marker"
          title={clubName}
          subtitle={event.address || defaultAddress}
          onPress={openClubEvents}
        />
        {event.saveCount > 0 && <SavedByRow event={event} />}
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
