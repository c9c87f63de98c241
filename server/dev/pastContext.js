import { addMilliseconds, DAY_MS } from '../src/utils/dates.js';
import { createFixedClock } from './fixedClock.js';

/** A context whose clock is stopped `dayCount` days before that of `context`. */
export function createPastContext(context, dayCount) {
  const instant = addMilliseconds(context.clock.now(), -dayCount * DAY_MS);
  return { ...context, clock: createFixedClock(instant) };
}
