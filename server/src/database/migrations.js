import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { StartupError } from '../startupError.js';
import { assertDatabaseIsReachable } from './connectClient.js';
import { createDatabase } from './createDatabase.js';

const MIGRATION_OPTIONS = {
  directory: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

async function runWithMigrator(databaseUrl, run) {
  await assertDatabaseIsReachable(databaseUrl);
  const db = createDatabase({ databaseUrl, databasePoolSize: 2 });
  try {
    return await run(db.migrate);
  } finally {
    await db.destroy();
  }
}

/** Applies the pending migrations and returns their names. */
export function migrateDatabase({ databaseUrl }) {
  return runWithMigrator(databaseUrl, async (migrator) => {
    await migrateJobQueue({ connectionString: databaseUrl });
    const [, migrationNames] = await migrator.latest(MIGRATION_OPTIONS);
    return migrationNames;
  });
}

export async function assertDatabaseIsMigrated({ databaseUrl }) {
  const [, pendingMigrations] = await runWithMigrator(databaseUrl, (migrator) =>
    migrator.list(MIGRATION_OPTIONS),
  );
  if (pendingMigrations.length > 0) {
    throw new StartupError(
      'The database at DATABASE_URL has pending migrations. Run `npm run migrate` in server/.',
    );
  }
}
