import pg from 'pg';
import { StartupError } from '../startupError.js';
import { CONNECTION_TIMEOUT_MS } from './createDatabase.js';

const ROLE_ADVICE =
  'Correct the role and password in DATABASE_URL, or create the role as the README describes.';
const ADVICE_BY_ERROR_CODE = {
  28000: ROLE_ADVICE,
  '28P01': ROLE_ADVICE,
  '3D000': 'Create the database, or correct its name in DATABASE_URL.',
};
const DEFAULT_ADVICE = 'Start PostgreSQL, or set DATABASE_URL to the address of a running server.';

/** Opens one connection at startup, or throws a StartupError that names the fix. */
export async function connectClient(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const advice = ADVICE_BY_ERROR_CODE[error.code] ?? DEFAULT_ADVICE;
    const reason = error.message || error.code;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). ${advice}`,
    );
  }
}

export async function assertDatabaseIsReachable(databaseUrl) {
  const client = await connectClient(databaseUrl);
  await client.end();
}
