import { formatDateTime } from './dates.js';
import { toWallClockMs } from './wallClock.js';

const LOCAL_TIME_LABELS = { en: 'local time', es: 'hora local' };

/** Formats `instant` in `clubTimeZone`, labelled when `readerTimeZone` has another UTC offset. */
export function formatClubDateTime(instant, { locale, clubTimeZone, readerTimeZone }) {
  const instantMs = new Date(instant).getTime();
  const text = formatDateTime(instant, { locale, timeZone: clubTimeZone });
  const isSameOffset =
    toWallClockMs(instantMs, clubTimeZone) === toWallClockMs(instantMs, readerTimeZone);
  return isSameOffset ? text : `${text} (${LOCAL_TIME_LABELS[locale]})`;
}
