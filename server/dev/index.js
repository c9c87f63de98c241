import { bool, cleanEnv } from 'envalid';
import { systemClock } from '../src/clock.js';
import { loadLocalConfig, readEnvironment } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { createServer, runServer } from '../src/server.js';
import { runEntryPoint } from '../src/startupError.js';
import { createDatabaseIfAbsent } from './databases.js';
import { seedDemoDataOnce } from './demoData/index.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { previewAccessMiddleware } from './previewAccess.js';
import { createTestLoginVerifier } from './testLogins.js';

await runEntryPoint(async () => {
  const environment = readEnvironment();
  const config = loadLocalConfig({ CONTACT_EMAIL: 'team@volea.example', ...environment });
  const { SEED_DEMO_DATA } = cleanEnv(environment, { SEED_DEMO_DATA: bool({ default: true }) });

  await createDatabaseIfAbsent(config.databaseUrl);
  await migrateDatabase(config);
  const server = createServer({
    config,
    clock: systemClock,
    logger: createLogger(config),
    passkeyVerifier: createTestLoginVerifier(config),
    createPushGateway: createFakePushGateway,
    middleware: previewAccessMiddleware,
  });
  if (SEED_DEMO_DATA) {
    await seedDemoDataOnce(server.context);
  }
  await runServer(server);
});
