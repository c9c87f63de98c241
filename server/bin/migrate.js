import { loadConfig, readEnvironment } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { runEntryPoint } from '../src/startupError.js';

await runEntryPoint(async () => {
  // Migrations build no links, so they do not require PUBLIC_URL.
  const config = loadConfig({ PUBLIC_URL: 'http://localhost', ...readEnvironment() });
  for (const migrationName of await migrateDatabase(config)) {
    process.stdout.write(`Applied ${migrationName}\n`);
  }
  process.stdout.write('The database is up to date.\n');
});
