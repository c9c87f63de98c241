import knex from 'knex';
import pg from 'pg';
import { memoize } from '../utils/memoize.js';

export const CONNECTION_TIMEOUT_MS = 5000;
// The system's default of 2 hours would leave a connection to a vanished host open that long.
export const KEEP_ALIVE_DELAY_MS = 10_000;
const ACQUIRE_TIMEOUT_MS = 10_000;

const SESSION_SETTINGS = [
  'timezone=UTC',
  // JIT compilation takes longer than any of the server's queries.
  'jit=off',
  // With the default of 4, meant for spinning disks, the planner sorts a whole list for one page.
  'random_page_cost=1.1',
];

export const toCamelCase = memoize((name) =>
  name.replace(/_([a-z])/g, (_, first) => first.toUpperCase()),
);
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
    const { rows, rowCount, fields } = response;
    return { rows: rows.map(convertRow), rowCount, fields };
  }
  return Array.isArray(response) ? response.map(convertRow) : convertRow(response);
}

function createKnexLog(logger) {
  const warn = (message) => logger.warn(message);
  return { warn, deprecate: warn, error: (message) => logger.error(message) };
}

/**
 * A knex instance whose identifiers and rows are camelCase in JavaScript. With no `logger`, knex
 * prints its warnings as plain text.
 */
export function createDatabase({ databaseUrl, databasePoolSize }, logger) {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
      types,
    },
    pool: { min: 0, max: databasePoolSize },
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
    log: logger && createKnexLog(logger),
    // Keeps bound values out of error messages, and so out of the logs.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toSnakeCase(identifier)),
    postProcessResponse: convertResponse,
  });
}
