import { createProblem } from '../problems/index.js';
import { isDate, isInstant, isStorableText, isUuid } from '../utils/formats.js';

const MAX_SQL_INTEGER = 2 ** 31 - 1;

const createStringValidator = (isValid) => (value) => typeof value === 'string' && isValid(value);

const validatorsByType = {
  instant: createStringValidator(isInstant),
  date: createStringValidator(isDate),
  uuid: createStringValidator(isUuid),
  text: createStringValidator(isStorableText),
  integer: (value) => Number.isInteger(value) && Math.abs(value) <= MAX_SQL_INTEGER,
  number: Number.isFinite,
  boolean: (value) => typeof value === 'boolean',
};

export function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw createProblem('INVALID_CURSOR');
  }
}

/** The sort key of the previous page's last row, checked against `types`. Null with no cursor. */
export function decodeCursor(cursor, types) {
  if (!cursor) {
    return null;
  }
  const values = parseCursor(cursor);
  const isValid =
    Array.isArray(values) &&
    values.length === types.length &&
    types.every((type, index) => validatorsByType[type](values[index]));
  if (!isValid) {
    throw createProblem('INVALID_CURSOR');
  }
  return values;
}

/** Builds `{ items, nextCursor }` from up to `limit + 1` rows; the extra one signals a next page. */
export function buildPage(rows, { limit, getCursorValues, mapRow = (row) => row }) {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map((row) => mapRow(row)),
    nextCursor: rows.length > limit ? encodeCursor(getCursorValues(pageRows.at(-1))) : null,
  };
}
