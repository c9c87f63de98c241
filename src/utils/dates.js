import i18next from 'i18next';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/es';

// Importing a locale also makes it moment's global default.
moment.locale('en');

const DAY_KEY_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

/**
 * @typedef {object} DateFormatOptions
 * @property {string} [timeZone] IANA time zone. Defaults to the device's.
 * @property {boolean} [isInline] Keeps the locale's own casing, for use inside a sentence.
 */

export function getDeviceTimeZone() {
  return moment.tz.guess(true);
}

/** A string with no UTC offset, such as a day key, is read as wall-clock time in `timeZone`. */
export function createMoment(instant, timeZone) {
  const date = timeZone ? moment.tz(instant, timeZone) : moment(instant);
  return date.locale(i18next.language);
}

export function getDayKey(instant, { timeZone } = {}) {
  return createMoment(instant, timeZone).format(DAY_KEY_FORMAT);
}

/** Lists `dayCount` consecutive 'YYYY-MM-DD' keys from `start` (default: today). */
export function listDayKeys({ dayCount, timeZone, start }) {
  const firstDay = createMoment(start, timeZone);
  return Array.from({ length: dayCount }, (_, dayOffset) =>
    firstDay.clone().add(dayOffset, 'days').format(DAY_KEY_FORMAT),
  );
}

/** @param {DateFormatOptions} [options] */
function formatWithPattern(instant, patternName, { timeZone, isInline = false } = {}) {
  const text = createMoment(instant, timeZone)
    .format(i18next.t(`common:datePatterns.${patternName}`))
    // moment's Spanish abbreviations end in a period ("sáb."), which the design omits.
    .replaceAll('.', '');
  return isInline ? text : text[0].toUpperCase() + text.slice(1);
}

/** "19:00" */
export function formatTime(instant, options) {
  return formatWithPattern(instant, 'time', options);
}

/** "Tue 12 Jan", with the year when it is not the current one. */
export function formatDate(instant, options = {}) {
  const isCurrentYear = createMoment(instant, options.timeZone).isSame(Date.now(), 'year');
  return formatWithPattern(instant, isCurrentYear ? 'date' : 'dateWithYear', options);
}

/** "12 Jan" */
export function formatShortDate(instant, options) {
  return formatWithPattern(instant, 'shortDate', options);
}

/** "Sunday 17 January" */
export function formatLongDate(instant, options) {
  return formatWithPattern(instant, 'longDate', options);
}

/** "February", with the year when it is not the current one. */
export function formatMonth(instant, options = {}) {
  const isCurrentYear = createMoment(instant, options.timeZone).isSame(Date.now(), 'year');
  return formatWithPattern(instant, isCurrentYear ? 'month' : 'monthWithYear', options);
}

/** "Tue 12 Jan, 19:00" */
export function formatDateTime(instant, options) {
  return `${formatDate(instant, options)}, ${formatTime(instant, options)}`;
}

/** "Tue 19:00" */
export function formatWeekdayTime(instant, options) {
  return formatWithPattern(instant, 'weekdayTime', options);
}

/** "Today, 10:00", "Saturday, 10:00" within a week, and "Sat 23 Jan, 10:00" otherwise. */
export function formatDayAndTime(instant, options = {}) {
  const dayOffset = moment
    .utc(getDayKey(instant, options))
    .diff(moment.utc(getDayKey(Date.now(), options)), 'days');
  if (dayOffset < -1 || dayOffset >= DAYS_PER_WEEK) {
    return formatDateTime(instant, options);
  }
  const patternName = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' }[dayOffset] ?? 'weekday';
  return `${formatWithPattern(instant, patternName, options)}, ${formatTime(instant, options)}`;
}

/** "17:00–18:00" */
export function formatTimeRange(start, end, options) {
  return `${formatTime(start, options)}–${formatTime(end, options)}`;
}

/** Names a day of the week, where `day` 0 is Sunday. */
export function formatWeekday(day, { isShort = false, isInline } = {}) {
  return formatWithPattern(moment().day(day), isShort ? 'shortWeekday' : 'weekday', { isInline });
}

/** "Madrid time", or null when `timeZone` has the device's UTC offset at `instant`. */
export function formatZoneLabel(instant, { timeZone } = {}) {
  if (createMoment(instant, timeZone).utcOffset() === createMoment(instant).utcOffset()) {
    return null;
  }
  const city = timeZone.split('/').pop().replaceAll('_', ' ');
  return i18next.t('common:time.zoneLabel', { city });
}
