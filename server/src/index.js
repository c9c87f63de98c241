import { systemClock } from './clock.js';
import { loadConfig, readEnvironment } from './config.js';
import { assertDatabaseIsMigrated } from './database/migrations.js';
import { createPasskeyVerifier } from './features/auth/passkeyVerifier.js';
import { createSocketPushGateway } from './features/notifications/socketPushGateway.js';
import { createLogger } from './logger.js';
import { createServer, runServer } from './server.js';
import { runEntryPoint } from './startupError.js';

await runEntryPoint(async () => {
  const config = loadConfig(readEnvironment());
  await assertDatabaseIsMigrated(config);
  const server = createServer({
    config,
    clock: systemClock,
    logger: createLogger(config),
    passkeyVerifier: createPasskeyVerifier(config),
    createPushGateway: createSocketPushGateway,
  });
  await runServer(server);
});
