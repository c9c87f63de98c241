import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, KEEP_ALIVE_DELAY_MS } from './createDatabase.js';

/** A node-postgres pool, for the libraries that cannot use knex. */
export function createPool({ config, logger }, { size }) {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    max: size,
  });
  const logError = (error) => logger.warn({ err: error }, 'Database connection lost');
  // The pool's listener covers idle clients only. An unhandled `error` event ends the process.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
