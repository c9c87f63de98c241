import { IANAZone } from 'luxon';
import { memoize } from './memoize.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// Years 1000 to 8999, so that date arithmetic on any accepted value stays within four digits.
const DATE_PATTERN = /^[1-8]\d{3}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const DATE_LENGTH = 10;

/** Lower case only, so that two ids are equal in JavaScript exactly when they are in SQL. */
export function isUuid(text) {
  return UUID_PATTERN.test(text);
}

/** A `YYYY-MM-DD` date that exists. `Date` alone would roll 31 February over into March. */
export function isDate(text) {
  return DATE_PATTERN.test(text) && new Date(text).toJSON()?.slice(0, DATE_LENGTH) === text;
}

/** An ISO 8601 instant that both `Date` and PostgreSQL can parse. */
export function isInstant(text) {
  return isDate(text.slice(0, DATE_LENGTH)) && TIME_PATTERN.test(text.slice(DATE_LENGTH));
}

export const isTimeZone = memoize(
  (text) => /^[A-Z]/i.test(text) && IANAZone.isValidZone(text),
  500,
);

/** PostgreSQL stores neither NUL characters nor lone surrogates. */
export function isStorableText(text) {
  return text.isWellFormed() && !text.includes('\0');
}
