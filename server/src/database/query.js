import { createHash } from 'node:crypto';
import { memoize } from '../utils/memoize.js';

const getStatementName = memoize((sql) => createHash('sha256').update(sql).digest('base64url'));

/**
 * Runs `sql` as a prepared statement with `:name` bindings. Each connection keeps every distinct
 * `sql`, so values belong in `bindings`, never in the text.
 */
export async function queryRows(db, sql, bindings = {}) {
  const { rows } = await db.raw(sql, bindings).options({ name: getStatementName(sql) });
  return rows;
}

/** The first row of `queryRows`, or null. */
export async function queryRow(db, sql, bindings) {
  const rows = await queryRows(db, sql, bindings);
  return rows[0] ?? null;
}
