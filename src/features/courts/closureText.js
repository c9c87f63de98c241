import i18next from 'i18next';

import { formatDate, formatDateTime, formatZoneLabel, getDayKey, joinDetails } from '../../utils';
import { formatSlotPeriod } from '../bookings';

/** "Sun 10 Jan · 10:00–12:00", or both dates when the period spans days. */
export function formatClosurePeriod({ start, end }, timeZone) {
  // A period that ends at midnight belongs to the day on which it starts.
  const lastDay = getDayKey(Date.parse(end) - 1, { timeZone });
  if (getDayKey(start, { timeZone }) === lastDay) {
    return formatSlotPeriod({ start, end, timeZone });
  }
  return joinDetails(
    `${formatDateTime(start, { timeZone })} – ${formatDateTime(end, { timeZone })}`,
    formatZoneLabel(start, { timeZone }),
  );
}

/** "Weekly until Tue 30 Mar", or null for a closure that does not repeat. */
export function formatClosureRepetition({ repeatUntil }) {
  return (
    repeatUntil &&
    i18next.t('courts:closures.weeklyUntil', { date: formatDate(repeatUntil, { isInline: true }) })
  );
}

export function formatClosureCourts({ courtIds }, courts) {
  return courts
    .filter((court) => courtIds.includes(court.id))
    .map((court) => court.name)
    .join(', ');
}
