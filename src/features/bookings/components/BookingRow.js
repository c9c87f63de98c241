import { DateTile, ListRow } from '../../../components';
import { formatShortDate, formatTimeRange, formatZoneLabel, joinDetails } from '../../../utils';

export function BookingRow({ booking, ...rowProps }) {
  const { start, end, timeZone } = booking;
  const dateAndCourt = joinDetails(formatShortDate(start, { timeZone }), booking.courtName);
  return (
    <ListRow
      leading={<DateTile date={start} timeZone={timeZone} isHighlighted />}
      title={joinDetails(
        formatTimeRange(start, end, { timeZone }),
        formatZoneLabel(start, { timeZone }),
      )}
      subtitle={`${dateAndCourt}\n${booking.clubName}`}
      {...rowProps}
    />
  );
}
