import { IANAZone } from 'luxon';
import { MINUTE_MS, toUtcDate } from './dates.js';
import { memoize } from './memoize.js';

// A wall-clock time is held as the epoch milliseconds of the UTC instant with the same digits.
// Lists convert one for each row, where a time zone look-up each would cost more than the query.

// UTC offsets change only on a quarter hour.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

const MAX_INTERVALS_PER_ZONE = 4000;

const getOffsetLookup = memoize((timeZone) => {
  const zone = IANAZone.create(timeZone);
  const lookUpOffsetMs = (intervalIndex) =>
    zone.offset(intervalIndex * OFFSET_INTERVAL_MS) * MINUTE_MS;
  return memoize(lookUpOffsetMs, MAX_INTERVALS_PER_ZONE);
}, 500);

function getOffsetMs(instantMs, timeZone) {
  return getOffsetLookup(timeZone)(Math.floor(instantMs / OFFSET_INTERVAL_MS));
}

export function toWallClockMs(instantMs, timeZone) {
  return instantMs + getOffsetMs(instantMs, timeZone);
}

export function toInstantMs(wallClockMs, timeZone) {
  const estimatedInstantMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getOffsetMs(estimatedInstantMs, timeZone);
}

/** Returns the date ('YYYY-MM-DD') on which `instant` falls in `timeZone`. */
export function getLocalDay(instant, timeZone) {
  return toUtcDate(new Date(toWallClockMs(instant.getTime(), timeZone)));
}
