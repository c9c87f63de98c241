import i18next from 'i18next';
import {
  createMoment,
  formatDate,
  formatDateTime,
  formatLongDate,
  formatMonth,
  formatShortDate,
  formatTime,
  formatTimeRange,
  formatZoneLabel,
  getDayKey,
  joinDetails,
} from '../../utils';

function appendZoneLabel(text, { startsAt, timeZone }) {
  const zoneLabel = formatZoneLabel(startsAt, { timeZone });
  return zoneLabel ? `${text} (${zoneLabel})` : text;
}

function isMultiDay({ startsAt, endsAt, timeZone }) {
  return Boolean(endsAt) && getDayKey(endsAt, { timeZone }) > getDayKey(startsAt, { timeZone });
}

function formatStartTime(event) {
  return appendZoneLabel(formatTime(event.startsAt, { timeZone: event.timeZone }), event);
}

/** An open event can still be saved, signed up for, edited and cancelled. */
export function isEventOpen({ status }) {
  return status === 'upcoming' || status === 'running';
}

/** "Sun 17 Jan, 09:00" */
export function formatEventStart(event) {
  return `${formatDate(event.startsAt, { timeZone: event.timeZone })}, ${formatStartTime(event)}`;
}

/** "Sunday 17 January", or "Mon 17 Jan 2028" in another year. */
export function formatEventDay({ startsAt, timeZone }) {
  return createMoment(startsAt, timeZone).isSame(Date.now(), 'year')
    ? formatLongDate(startsAt, { timeZone })
    : formatDate(startsAt, { timeZone });
}

/** "today", "tomorrow" or "in 8 days", counted in calendar days of the club's time zone. */
export function formatCountdown({ startsAt, timeZone }) {
  const today = createMoment(Date.now(), timeZone).startOf('day');
  const dayCount = createMoment(startsAt, timeZone).diff(today, 'days');
  return i18next.t('events:countdown', { count: Math.max(dayCount, 0) });
}

/** "09:00", or "09:00 · until 19 Jan" */
export function formatShortSchedule(event) {
  const endDate = isMultiDay(event) && formatShortDate(event.endsAt, { timeZone: event.timeZone });
  return joinDetails(
    formatStartTime(event),
    endDate && i18next.t('events:schedule.until', { date: endDate }),
  );
}

/** "Starts at 09:00", "09:00–14:00", or "09:00, until Tue 19 Jan, 18:00" */
export function formatFullSchedule(event) {
  const { startsAt, endsAt, timeZone } = event;
  const time = formatStartTime(event);
  if (isMultiDay(event)) {
    const end = formatDateTime(endsAt, { timeZone, isInline: true });
    return i18next.t('events:schedule.multiDay', { time, end });
  }
  return endsAt
    ? appendZoneLabel(formatTimeRange(startsAt, endsAt, { timeZone }), event)
    : i18next.t('events:schedule.startsAt', { time });
}

function formatHeading({ startsAt, timeZone }) {
  const start = createMoment(startsAt, timeZone);
  const now = createMoment(Date.now(), timeZone);
  if (start.isSameOrBefore(now, 'day')) {
    return i18next.t('events:headings.today');
  }
  if (start.isSame(now, 'isoWeek')) {
    return i18next.t('events:headings.thisWeek');
  }
  if (start.isSame(now.add(1, 'week'), 'isoWeek')) {
    return i18next.t('events:headings.nextWeek');
  }
  return formatMonth(startsAt, { timeZone });
}

/** Inserts an `{ id, heading }` row before each run of `events` that share a heading. */
export function insertDateHeadings(events) {
  const headings = events.map(formatHeading);
  return events.flatMap((event, index) =>
    headings[index] === headings[index - 1]
      ? [event]
      : [{ id: `heading-${event.id}`, heading: headings[index] }, event],
  );
}
