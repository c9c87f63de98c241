import { memoize } from './memoize.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant, durationMs) {
  return new Date(new Date(instant).getTime() + durationMs);
}

/** `from` and `to` are both included. */
export function isWithinRange(instant, { from, to }) {
  return from.getTime() <= instant.getTime() && instant.getTime() <= to.getTime();
}

/** The UTC date of `instant`, as YYYY-MM-DD. */
export function toUtcDate(instant) {
  return instant.toISOString().slice(0, 10);
}

// A response can have hundreds of instants but few distinct ones, and formatting a Date is slow.
const formatTimestamp = memoize((timestampMs) => new Date(timestampMs).toISOString());

/** The same as `instant.toISOString()`. */
export function formatInstant(instant) {
  return formatTimestamp(instant.getTime());
}

// Constructing a formatter costs far more than using one.
const getFormatter = memoize((key) => {
  const [locale, timeZone] = key.split(' ');
  return new Intl.DateTimeFormat(locale, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}, 1000);

/** "Sat 16 Jan, 10:00" or "sáb 16 ene, 10:00". */
export function formatDateTime(instant, { locale, timeZone }) {
  const parts = getFormatter(`${locale} ${timeZone}`).formatToParts(new Date(instant));
  const { weekday, day, month, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return `${weekday} ${day} ${month}, ${hour}:${minute}`;
}
