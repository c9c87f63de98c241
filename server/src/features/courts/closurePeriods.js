import { DateTime } from 'luxon';

import { getLocalDay } from '../../utils/wallClock.js';
import { addDays } from './slots.js';

const MAX_CLOSURE_DAYS_AHEAD = 366;

function addWeeks(instant, weekCount, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone }).plus({ weeks: weekCount }).toJSDate();
}

/** Returns `{ reason, detail }` for the first rule that the closure's dates break, or null. */
export function findClosurePeriodError({ start, end, repeatUntil }, { now, timeZone }) {
  const firstDay = getLocalDay(start, timeZone);
  const lastDay = repeatUntil ?? getLocalDay(end, timeZone);
  const today = getLocalDay(now, timeZone);
  if (end <= start) {
    return { reason: 'endNotAfterStart', detail: 'end must be after start' };
  }
  if (end <= now || firstDay < today) {
    return { reason: 'past', detail: `start must be on or after ${today}, and end in the future` };
  }
  if (lastDay > addDays(today, MAX_CLOSURE_DAYS_AHEAD)) {
    const detail = `a closure must end within ${MAX_CLOSURE_DAYS_AHEAD} days, received ${lastDay}`;
    return { reason: 'tooFarAhead', detail };
  }
  if (lastDay < firstDay) {
    const detail = `repeatUntil must be on or after ${firstDay}, received ${lastDay}`;
    return { reason: 'repeatUntilBeforeStart', detail };
  }
  if (repeatUntil && end > addWeeks(start, 1, timeZone)) {
    return { reason: 'tooLongToRepeat', detail: 'a weekly period must last at most 7 days' };
  }
  return null;
}

/** Lists the `{ start, end }` periods of a closure. Weekly ones keep their wall-clock times. */
export function listClosurePeriods({ start, end, repeatUntil }, timeZone) {
  const lastDay = repeatUntil ?? getLocalDay(start, timeZone);
  const periods = [];
  for (let day = getLocalDay(start, timeZone); day <= lastDay; day = addDays(day, 7)) {
    const weekIndex = periods.length;
    periods.push({
      start: addWeeks(start, weekIndex, timeZone),
      end: addWeeks(end, weekIndex, timeZone),
    });
  }
  return periods;
}
