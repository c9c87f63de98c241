import { DateTime } from 'luxon';

const DIGEST_HOUR = 19;
const REMINDER_HOUR = 18;
const ISO_SATURDAY = 6;
const ISO_SUNDAY = 7;

function convertToLocal(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone });
}

/** An event without `endsAt` runs until the midnight that follows `startsAt` in `timeZone`. */
export function calculateListedUntil({ startsAt, endsAt, timeZone }) {
  return endsAt ?? convertToLocal(startsAt, timeZone).plus({ days: 1 }).startOf('day').toJSDate();
}

/** Returns REMINDER_HOUR in `timeZone` on the day before `startsAt`. */
export function calculateReminderTime({ startsAt, timeZone }) {
  const previousDay = convertToLocal(startsAt, timeZone).minus({ days: 1 });
  return previousDay.set({ hour: REMINDER_HOUR }).startOf('hour').toJSDate();
}

/** The reminder says "Tomorrow", so it is due only until the day of `startsAt` begins. */
export function isReminderDue({ startsAt, timeZone }, now) {
  const startOfEventDay = convertToLocal(startsAt, timeZone).startOf('day').toJSDate();
  return calculateReminderTime({ startsAt, timeZone }) <= now && now < startOfEventDay;
}

/** Returns the ISO date of the digest that announces an event created at `createdAt`. */
export function calculateDigestDay({ createdAt, timeZone }) {
  const localTime = convertToLocal(createdAt, timeZone);
  return localTime.plus({ days: localTime.hour < DIGEST_HOUR ? 0 : 1 }).toISODate();
}

/** Returns DIGEST_HOUR in `timeZone` on the ISO date `day`. */
export function calculateDigestTime({ day, timeZone }) {
  return DateTime.fromISO(day, { zone: timeZone }).set({ hour: DIGEST_HOUR }).toJSDate();
}

/** Returns the inclusive ISO dates that the `dates` filter covers for a player in `timeZone`. */
export function calculateDayRange({ dates, now, timeZone }) {
  const today = convertToLocal(now, timeZone);
  const [firstDay, lastDay] =
    dates === 'weekend'
      ? [today.set({ weekday: ISO_SATURDAY }), today.set({ weekday: ISO_SUNDAY })]
      : [today, today.plus({ days: 30 })];
  return { firstDay: firstDay.toISODate(), lastDay: lastDay.toISODate() };
}
