import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DateTile, ListRow } from '../../../components';
import { createMoment, formatShortDate, joinDetails } from '../../../utils';
import { isEventOpen } from '../eventDates';
import { EventStatusTag } from './EventStatusTag';

export function EventRow({ event, ...rowProps }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { startsAt, timeZone } = event;
  // The date tile names no month.
  const isThisMonth = createMoment(startsAt, timeZone).isSame(Date.now(), 'month');

  return (
    <ListRow
      leading={<DateTile date={startsAt} timeZone={timeZone} isHighlighted={isEventOpen(event)} />}
      title={event.title}
      subtitle={joinDetails(
        !isThisMonth && formatShortDate(startsAt, { timeZone }),
        t(`kind.${event.kind}`),
        event.clubName,
      )}
      trailing={event.status === 'cancelled' && <EventStatusTag status={event.status} />}
      onPress={() => navigation.push('EventDetail', { eventId: event.id })}
      {...rowProps}
    />
  );
}
