import pg from 'pg';
import { connectClient } from '../src/database/connectClient.js';
import { StartupError } from '../src/startupError.js';

const INSUFFICIENT_PRIVILEGE = '42501';

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The address of the database `name` on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Calls `run` with a connection to the server's maintenance database. */
export async function runWithMaintenanceClient(databaseUrl, run) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await run(client);
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      throw new StartupError(
        `The role in DATABASE_URL lacks a privilege (${error.message}). ` +
          `Run: ALTER ROLE ${client.user} CREATEDB;`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export function createDatabaseIfAbsent(databaseUrl, { templateName = 'template0' } = {}) {
  const name = getDatabaseName(databaseUrl);
  return runWithMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)}
         TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await runWithMaintenanceClient(databaseUrl, async (client) => {
    // WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}
