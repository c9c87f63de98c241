import i18next from 'i18next';

import { createMoment, formatShortDate } from './dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

/** "in 2 days", "3 hours ago" */
export function formatRelativeTime(instant) {
  return createMoment(instant).fromNow();
}

/** "20 min", "41 h" up to 72 hours, then "5 d". Rounds down, to no less than one minute. */
export function formatDuration(durationMs) {
  if (durationMs < HOUR_MS) {
    return i18next.t('common:time.minutes', {
      count: Math.max(1, Math.floor(durationMs / MINUTE_MS)),
    });
  }
  if (durationMs <= 3 * DAY_MS) {
    return i18next.t('common:time.hours', { count: Math.floor(durationMs / HOUR_MS) });
  }
  return i18next.t('common:time.days', { count: Math.floor(durationMs / DAY_MS) });
}

/** The age of a comment or notification: "now", "20 min", "2 h", and "12 Jan" after a day. */
export function formatElapsedTime(instant) {
  const elapsedMs = Date.now() - new Date(instant).getTime();
  if (elapsedMs < MINUTE_MS) {
    return i18next.t('common:time.now');
  }
  return elapsedMs < DAY_MS ? formatDuration(elapsedMs) : formatShortDate(instant);
}
