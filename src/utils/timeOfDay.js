export const MINUTES_PER_DAY = 24 * 60;

/** Converts minutes since midnight (0–1440) to 'HH:MM'. */
export function formatTimeOfDay(minuteOfDay) {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
