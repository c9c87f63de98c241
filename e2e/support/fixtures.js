import fs from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { createPlayerAccount } from './accounts';
import { connectToDatabase, createDatabaseCleaner, createTemporaryDatabase } from './database';
import { createPhonePage } from './phonePage';
import { runServerScript, startApiServer, startPreviewServer } from './servers';

const WORKER_SCOPE = { scope: 'worker', timeout: 180_000 };

async function provideApiServer({ hasDemoData }, use) {
  const { url: databaseUrl, drop: dropDatabase } = await createTemporaryDatabase();
  try {
    const env = { SEED_DEMO_DATA: String(hasDemoData) };
    const server = await startApiServer({ entryPath: 'dev/index.js', databaseUrl, env });
    await use({ ...server, databaseUrl });
    await server.stop();
  } finally {
    await dropDatabase();
  }
}

async function provideDatabase({ apiServer }, use) {
  const client = await connectToDatabase(apiServer.databaseUrl);
  await use(client);
  await client.end();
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
  apiServer: [provideApiServer, WORKER_SCOPE],
  apiUrl: [({ apiServer }, use) => use(apiServer.url), WORKER_SCOPE],
  previewUrl: [providePreviewUrl, WORKER_SCOPE],
  database: [provideDatabase, WORKER_SCOPE],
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
