import knex from 'knex';
import pg from 'pg';
import { memoize } from '../utils/memoize.js';

export const CONNECTION_TIMEOUT_MS = 5000;
const ACQUIRE_TIMEOUT_MS = 10_000;

const toCamelCase = memoize((name) => name.replace(/_([a-z])/g, (_, first) => first.toUpperCase()));
const toSnakeCase = memoize((name) => name.replace(/[A-Z]/g, (first) => `_${first.toLowerCase()}`));

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export function convertRow(row) {
  if (row?.constructor !== Object) {
    return row;
  }
  const convertedRow = {};
  for (const column in row) {
    convertedRow[toCamelCase(column)] = row[column];
  }
  return convertedRow;
}

// knex passes the rows of a builder, the single row of `first()` or the pg result of `raw()`.
function convertResponse(response) {
  if (response instanceof pg.Result) {
    return { rows: response.rows.map(convertRow), rowCount: response.rowCount };
  }
  return Array.isArray(response) ? response.map(convertRow) : convertRow(response);
}

/** A knex instance whose identifiers and rows are camelCase in JavaScript. */
export function createDatabase({ databaseUrl, databasePoolSize }) {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      // JIT compilation takes longer than any of the server's queries.
      options: '-c jit=off -c timezone=UTC',
      types,
    },
    pool: { min: 0, max: databasePoolSize },
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
    // Keeps bound values out of error messages, and so out of the logs.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toSnakeCase(identifier)),
    postProcessResponse: convertResponse,
  });
}
