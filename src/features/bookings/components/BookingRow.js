import { DateTile, ListRow } from '../../../components';
import { formatShortDate, formatTimeRange, formatZoneLabel, joinDetails } from '../../../utils';

export function BookingRow({ booking, ...rowProps }) {
  const { start, end, timeZone } = booking;
  return (
    <ListRow
      leading={<DateTile date={start} timeZone={timeZone} isHighlighted />}
      title={joinDetails(
        formatShortDate(start, { timeZone }),
        formatTimeRange(start, end, { timeZone }),
      )}
      subtitle={joinDetails(
        booking.clubName,
        booking.courtName,
        formatZoneLabel(start, { timeZone }),
      )}
      {...rowProps}
    />
  );
}
