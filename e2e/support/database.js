import { randomBytes } from 'node:crypto';

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase() {
  // The server's files are ES modules, which this CommonJS package can load only with import().
  const { loadLocalConfig, readEnvironment } = await import('../../server/src/config.js');
  const { connectClient } = await import('../../server/src/database/connectClient.js');
  const { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } =
    await import('../../server/dev/databases.js');

  const name = `volea_e2e_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(loadLocalConfig(readEnvironment()).databaseUrl, name);
  await createDatabaseIfAbsent(url);
  const client = await connectClient(url);
  return {
    url,
    client,
    async drop() {
      await client.end();
      await dropDatabase(url);
    },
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
