import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components';
import { joinDetails } from '../../../utils';
import { formatEventStart } from '../eventDates';
import { EventRow } from './EventRow';

/** Rows for the `events` of one club, with the start in place of the club's name. */
export function ClubEventGroup({ events }) {
  const { t } = useTranslation('events');
  return (
    <ListGroup>
      {events.map((event) => (
        <EventRow
          key={event.id}
          event={event}
          subtitle={joinDetails(t(`kind.${event.kind}`), formatEventStart(event))}
        />
      ))}
    </ListGroup>
  );
}
