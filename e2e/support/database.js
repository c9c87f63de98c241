import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { SERVER_DIRECTORY } from './paths';

const DEFAULT_DATABASE_URL = 'postgres://volea:volea@localhost:5432/volea';

function buildDatabaseUrl(databaseName) {
  const envFilePath = path.join(SERVER_DIRECTORY, '.env');
  const fileSettings = fs.existsSync(envFilePath)
    ? parseEnv(fs.readFileSync(envFilePath, 'utf8'))
    : {};
  const url = new URL(
    process.env.DATABASE_URL ?? fileSettings.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  );
  url.pathname = databaseName;
  return url.href;
}

export async function connectToDatabase(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client;
}

async function runMaintenanceQuery(sql) {
  const client = await connectToDatabase(buildDatabaseUrl('postgres'));
  await client.query(sql);
  await client.end();
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `volea_e2e_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name}`);
  return {
    url: buildDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Returns a function that empties the job queue and every table that is empty now. */
export async function createDatabaseCleaner(client) {
  const { rows: tables } = await client.query(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const emptyTableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await client.query(`SELECT FROM ${name} LIMIT 1`);
    if (rowCount === 0) {
      emptyTableNames.push(name);
    }
  }
  return async function cleanDatabase() {
    await client.query(
      'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
    );
    await client.query(`TRUNCATE ${emptyTableNames.join(', ')}`);
  };
}
