import { loadLocalConfig, readEnvironment } from '../src/config.js';
import { runEntryPoint } from '../src/startupError.js';
import { dropDatabase, getDatabaseName } from './databases.js';

await runEntryPoint(async () => {
  const { databaseUrl } = loadLocalConfig(readEnvironment());
  await dropDatabase(databaseUrl);
  process.stdout.write(
    `Dropped ${getDatabaseName(databaseUrl)}. \`npm run dev\` creates it again with new demo data.\n`,
  );
});
