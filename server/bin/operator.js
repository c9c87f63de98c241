import { systemClock } from '../src/clock.js';
import { loadLocalConfig, readEnvironment } from '../src/config.js';
import { createDatabase } from '../src/database/createDatabase.js';
import { assertDatabaseIsMigrated } from '../src/database/migrations.js';
import { features } from '../src/features/index.js';
import { createLogger } from '../src/logger.js';
import { createOperatorProgram } from '../src/operator/program.js';
import { Problem } from '../src/problems/index.js';
import { createQueuedRealtime } from '../src/realtime/queuedRealtime.js';
import { runEntryPoint, StartupError } from '../src/startupError.js';

await runEntryPoint(async () => {
  const config = loadLocalConfig(readEnvironment());
  const db = createDatabase(config);
  const program = createOperatorProgram({
    config,
    db,
    features,
    clock: systemClock,
    logger: createLogger(config, process.stderr),
    realtime: createQueuedRealtime({ db }),
    output: process.stdout,
  });
  try {
    await program.hook('preAction', () => assertDatabaseIsMigrated(config)).parseAsync();
  } catch (error) {
    throw error instanceof Problem ? new StartupError(`${error.code}: ${error.message}`) : error;
  } finally {
    await db.destroy();
  }
});
