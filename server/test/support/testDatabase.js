import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  replaceDatabaseName,
  runWithMaintenanceClient,
} from '../../dev/databases.js';
import { loadLocalConfig, readEnvironment } from '../../src/config.js';
import { migrateDatabase } from '../../src/database/migrations.js';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

const hashText = (text) => createHash('sha256').update(text).digest('hex').slice(0, 10);

// The checkout's path is in the name, so that several checkouts can share one PostgreSQL server.
const TEMPLATE_PREFIX = `volea_template_${hashText(MIGRATION_DIRECTORY.href)}_`;

function getDatabaseUrl(name) {
  return replaceDatabaseName(loadLocalConfig(readEnvironment()).databaseUrl, name);
}

function getTemplateName() {
  const sources = readdirSync(MIGRATION_DIRECTORY).map((fileName) =>
    readFileSync(new URL(fileName, MIGRATION_DIRECTORY), 'utf8'),
  );
  return TEMPLATE_PREFIX + hashText(sources.join(''));
}

/** Migrates the template once for each version of the migrations, and drops older versions. */
function prepareTemplate(templateName) {
  return runWithMaintenanceClient(getDatabaseUrl(templateName), async (client) => {
    // Test files run in parallel processes. The lock is released with the connection.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    const { rows } = await client.query(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [TEMPLATE_PREFIX],
    );
    if (rows.some(({ datname }) => datname === templateName)) {
      return;
    }
    for (const { datname } of rows) {
      await dropDatabase(getDatabaseUrl(datname));
    }
    // The rename comes last, so that a failed migration leaves no template behind.
    const draftName = `${TEMPLATE_PREFIX}draft`;
    await createDatabaseIfAbsent(getDatabaseUrl(draftName));
    await migrateDatabase({ databaseUrl: getDatabaseUrl(draftName) });
    await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  });
}

export function generateTestDatabaseUrl() {
  return getDatabaseUrl(`volea_test_${randomBytes(6).toString('hex')}`);
}

/** Creates a migrated database with a unique name and returns its URL. */
export async function createTestDatabase() {
  const templateName = getTemplateName();
  await prepareTemplate(templateName);
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl, { templateName });
  return databaseUrl;
}

/** Returns a function that deletes the jobs and empties every table that is empty now. */
export async function createDatabaseCleaner(db) {
  const tables = await db('pg_tables').where({ schemaname: 'public' }).select('tablename');
  const emptyTableNames = ['graphile_worker._private_jobs'];
  for (const { tablename } of tables) {
    if (!(await db(tablename).first())) {
      emptyTableNames.push(tablename);
    }
  }
  // One statement, because foreign keys are checked at its end. It is much faster than TRUNCATE.
  const deletions = emptyTableNames.map((name, index) => `d${index} AS (DELETE FROM ${name})`);
  const deleteRowsSql = `WITH ${deletions.join(', ')} SELECT;`;
  // The second run deletes the count rows that triggers wrote during the first.
  return async () => {
    await db.raw(deleteRowsSql);
    await db.raw(deleteRowsSql);
  };
}
