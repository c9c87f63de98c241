import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import supertest from 'supertest';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/databases.js';
import { findFreePort, spawnScript, startServerProcess } from '../support/serverProcess.js';
import { generateTestDatabaseUrl } from '../support/testDatabase.js';

const databaseUrl = generateTestDatabaseUrl();

afterEach(() => dropDatabase(databaseUrl));

async function runScript(scriptPath, environment) {
  const script = spawnScript(scriptPath, {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://volea.test',
    ...environment,
  });
  return { exitCode: await script.exit, output: script.output };
}

async function assertStartupFails(environment, expectedMessage) {
  const { exitCode, output } = await runScript('src/index.js', environment);
  assert.equal(exitCode, 1);
  assert.match(output, expectedMessage);
  assert.doesNotMatch(output, /\n\s+at /);
}

describe('production entry point', () => {
  test('names an invalid variable', async () => {
    await assertStartupFails({ PUBLIC_URL: '' }, /PUBLIC_URL/);
  });

  test('says to start PostgreSQL when it is unreachable', async () => {
    const DATABASE_URL = `postgres://volea@127.0.0.1:${await findFreePort()}/volea`;

    await assertStartupFails({ DATABASE_URL }, /Start PostgreSQL, or set DATABASE_URL/);
  });

  test('says to create a database that does not exist', async () => {
    await assertStartupFails({}, /Create the database/);
  });

  test('says to migrate an empty database', async () => {
    await createDatabaseIfAbsent(databaseUrl);

    await assertStartupFails({}, /npm run migrate/);
  });

  test('starts after the migrate command', async () => {
    await createDatabaseIfAbsent(databaseUrl);
    await runScript('bin/migrate.js');

    const production = await startServerProcess({ databaseUrl });

    assert.equal(await production.stop(), 0);
  });
});

describe('dev entry point', () => {
  async function startAndSignIn() {
    const devServer = await startServerProcess({
      databaseUrl,
      entryPath: 'dev/index.js',
      environment: { SEED_DEMO_DATA: 'true' },
    });
    try {
      const request = supertest(devServer.url);
      const challenge = await request.post('/auth/challenges').send({ purpose: 'authentication' });
      const session = await request
        .post('/auth/session')
        .send({ challengeId: challenge.body.challengeId, credential: { id: 'test-login-player' } });
      return session.body.user;
    } finally {
      await devServer.stop();
    }
  }

  test('creates and seeds the database once', async () => {
    const firstUser = await startAndSignIn();
    const secondUser = await startAndSignIn();

    assert.equal(firstUser.displayName, 'Lucía Ferrer');
    assert.equal(secondUser.id, firstUser.id);
  });
});
