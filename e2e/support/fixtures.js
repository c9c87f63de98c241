import fs from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { createPlayerAccount } from './accounts';
import { createDatabaseCleaner, createTemporaryDatabase } from './database';
import { createPhonePage } from './phonePage';
import { runServerScript, startApiServer, startPreviewServer } from './servers';

const WORKER_SCOPE = { scope: 'worker', timeout: 180_000 };

async function provideApiServer({ hasDemoData, isProductionServer }, use) {
  const {
    url: databaseUrl,
    client: database,
    drop: dropDatabase,
  } = await createTemporaryDatabase();
  try {
    if (isProductionServer) {
      await runServerScript({ scriptArguments: ['bin/migrate.js'], databaseUrl });
    }
    const server = await startApiServer({
      entryPath: isProductionServer ? 'src/index.js' : 'dev/index.js',
      databaseUrl,
      environment: { SEED_DEMO_DATA: String(hasDemoData) },
    });
    await use({ ...server, database, databaseUrl });
    await server.stop('SIGKILL');
  } finally {
    await dropDatabase();
  }
}

async function providePreviewUrl({ apiUrl }, use) {
  const server = await startPreviewServer({ apiUrl });
  await use(server.url);
  server.stop();
}

async function isolateTest({ apiServer, cleanDatabase, hasDemoData }, use, testInfo) {
  await use();
  const serverLog = apiServer.drainOutput();
  if (testInfo.status !== testInfo.expectedStatus) {
    await fs.writeFile(testInfo.outputPath('server.log'), serverLog);
  }
  if (!hasDemoData) {
    // TRUNCATE can lose a deadlock against a job that is still running.
    await expect(cleanDatabase).toPass();
  }
}

async function providePageFactory({ browser, previewUrl }, use) {
  const pages = [];
  const pageErrors = [];
  await use(async (account, contextOptions) => {
    const page = await createPhonePage({
      browser,
      previewUrl,
      account,
      pageErrors,
      contextOptions,
    });
    pages.push(page);
    return page;
  });
  await Promise.all(pages.map((page) => page.context().close()));
  expect(pageErrors, 'uncaught errors and console.error calls').toEqual([]);
}

export const test = baseTest.extend({
  hasDemoData: [false, { scope: 'worker', option: true }],
  isProductionServer: [false, { scope: 'worker', option: true }],
  apiServer: [provideApiServer, WORKER_SCOPE],
  apiUrl: [({ apiServer }, use) => use(apiServer.url), WORKER_SCOPE],
  previewUrl: [providePreviewUrl, WORKER_SCOPE],
  database: [({ apiServer }, use) => use(apiServer.database), WORKER_SCOPE],
  cleanDatabase: [
    async ({ database }, use) => use(await createDatabaseCleaner(database)),
    WORKER_SCOPE,
  ],
  testIsolation: [isolateTest, { auto: true }],
  createPage: providePageFactory,

  createPlayer: ({ apiUrl }, use) => use((profile) => createPlayerAccount({ apiUrl, ...profile })),

  openApp: ({ createPage }, use) =>
    use(async (account, path = '/', contextOptions = {}) => {
      const page = await createPage(account, contextOptions);
      await page.goto(path);
      return page;
    }),

  runOperator: ({ apiServer: { url: publicUrl, databaseUrl } }, use) =>
    use((...commandArguments) =>
      runServerScript({
        scriptArguments: ['bin/operator.js', ...commandArguments],
        databaseUrl,
        publicUrl,
      }),
    ),
});

export { expect };
