import { IANAZone } from 'luxon';
import { MINUTE_MS } from './dates.js';
import { memoize } from './memoize.js';

// A wall-clock time is held as the epoch milliseconds of the UTC instant with the same digits.
// Lists convert one for each row, where a time zone look-up each would cost more than the query.

// UTC offsets change only on a quarter hour.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

const lookUpOffsetMs = memoize((key) => {
  const [timeZone, intervalIndex] = key.split(' ');
  return IANAZone.create(timeZone).offset(Number(intervalIndex) * OFFSET_INTERVAL_MS) * MINUTE_MS;
}, 50_000);

function getOffsetMs(instantMs, timeZone) {
  return lookUpOffsetMs(`${timeZone} ${Math.floor(instantMs / OFFSET_INTERVAL_MS)}`);
}

export function toWallClockMs(instantMs, timeZone) {
  return instantMs + getOffsetMs(instantMs, timeZone);
}

export function toInstantMs(wallClockMs, timeZone) {
  const estimatedInstantMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getOffsetMs(estimatedInstantMs, timeZone);
}
