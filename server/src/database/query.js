import { createHash } from 'node:crypto';
import { memoize } from '../utils/memoize.js';
import { toCamelCase } from './createDatabase.js';

const getStatementName = memoize((sql) => createHash('sha256').update(sql).digest('base64url'));

function buildRow(keys, values) {
  const row = {};
  keys.forEach((key, index) => {
    row[key] = values[index];
  });
  return row;
}

/**
 * Runs `sql` as a prepared statement with `:name` bindings. Each connection keeps every distinct
 * `sql`, so values belong in `bindings`, never in the text.
 */
export async function queryRows(db, sql, bindings = {}) {
  // Rows arrive as arrays, so that each becomes an object once, with its camelCase keys.
  const options = { name: getStatementName(sql), rowMode: 'array' };
  const { rows, fields } = await db.raw(sql, bindings).options(options);
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((values) => buildRow(keys, values));
}

/** The first row of `queryRows`, or null. */
export async function queryRow(db, sql, bindings) {
  const rows = await queryRows(db, sql, bindings);
  return rows[0] ?? null;
}
