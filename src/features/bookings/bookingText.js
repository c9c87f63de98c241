import i18next from 'i18next';

import {
  formatDate,
  formatTime,
  formatTimeRange,
  formatZoneLabel,
  getDayKey,
  joinDetails,
} from '../../utils';

/** "Sun 10 Jan · 17:00–18:00", with the zone when it differs from the device's. */
export function formatSlotPeriod({ start, end, timeZone }) {
  return joinDetails(
    formatDate(start, { timeZone }),
    formatTimeRange(start, end, { timeZone }),
    formatZoneLabel(start, { timeZone }),
  );
}

/** "Court 2, clay" */
export function formatCourt({ courtName, surface }) {
  return `${courtName}, ${i18next.t(`common:surface.${surface}`).toLowerCase()}`;
}

/** "Cancel until 15:00" */
export function formatCancellationTerms({ start, cancelUntil, canCancel, timeZone }) {
  if (!canCancel) {
    return i18next.t('bookings:terms.closed');
  }
  const isSameDay = getDayKey(start, { timeZone }) === getDayKey(cancelUntil, { timeZone });
  return i18next.t(isSameDay ? 'bookings:terms.open' : 'bookings:terms.openDayBefore', {
    time: formatTime(cancelUntil, { timeZone }),
  });
}
