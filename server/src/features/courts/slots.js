import { DateTime, Duration } from 'luxon';

import { addMilliseconds, DAY_MS, MINUTE_MS, toUtcDate } from '../../utils/dates.js';
import { memoize } from '../../utils/memoize.js';
import { getLocalDay } from '../../utils/wallClock.js';

// A day view converts two times for each court, which uncached costs more than its query.
const parseWallClockTime = memoize((key) => {
  const [dateTime, zone] = key.split(' ');
  return DateTime.fromISO(dateTime, { zone }).toMillis();
});

export function addDays(day, dayCount) {
  return toUtcDate(addMilliseconds(day, dayCount * DAY_MS));
}

/**
 * Converts a wall-clock `time` ('HH:MM', up to '24:00') on `day` in `timeZone` to a Date. A time
 * that daylight saving skips moves forward.
 */
export function convertToInstant(day, time, timeZone) {
  return new Date(parseWallClockTime(`${day}T${time} ${timeZone}`));
}

export function getDayPeriod(day, timeZone) {
  return {
    start: convertToInstant(day, '00:00', timeZone),
    end: convertToInstant(day, '24:00', timeZone),
  };
}

/** Periods are half-open: one that ends at 10:00 does not overlap one that starts at 10:00. */
export function doPeriodsOverlap(first, second) {
  // Comparing Date objects directly is many times slower, and a day view makes thousands of calls.
  return (
    first.start.getTime() < second.end.getTime() && second.start.getTime() < first.end.getTime()
  );
}

/**
 * Lists the `{ start, end }` slots of `court` on `day`. Only the opening and closing times are
 * wall-clock times, so every slot lasts `slotMinutes` even across a daylight-saving change.
 */
export function listSlots(court, day, timeZone) {
  const openingMs = convertToInstant(day, court.openFrom, timeZone).getTime();
  const closingMs = convertToInstant(day, court.openTo, timeZone).getTime();
  const slotMs = court.slotMinutes * MINUTE_MS;
  const slots = [];
  for (let startMs = openingMs; startMs + slotMs <= closingMs; startMs += slotMs) {
    slots.push({ start: new Date(startMs), end: new Date(startMs + slotMs) });
  }
  return slots;
}

/** Returns the slot of `court` that begins at `start`, or undefined when `start` is off the grid. */
export function findSlot(court, start, timeZone) {
  const slots = listSlots(court, getLocalDay(start, timeZone), timeZone);
  return slots.find((slot) => slot.start.getTime() === start.getTime());
}

/** Returns whether `period` has the start and the end of one slot of `court`. */
export function isOnSlotGrid(court, period, timeZone) {
  return findSlot(court, period.start, timeZone)?.end.getTime() === period.end.getTime();
}

/** Lists the slots of a day with no daylight-saving change as wall-clock 'HH:MM' times. */
export function listSlotTimes({ openFrom, openTo, slotMinutes }) {
  // On the epoch day in UTC, an instant's timestamp is its offset from midnight.
  const formatTime = (instant) => Duration.fromMillis(instant.getTime()).toFormat('hh:mm');
  return listSlots({ openFrom, openTo, slotMinutes }, '1970-01-01', 'utc').map((slot) => ({
    start: formatTime(slot.start),
    end: formatTime(slot.end),
  }));
}
