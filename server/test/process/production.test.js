import assert from 'node:assert/strict';
import { once } from 'node:events';
import { afterEach, beforeEach, test } from 'node:test';
import supertest from 'supertest';
import { getDatabaseName, runWithMaintenanceClient } from '../../dev/databases.js';
import { connectClient } from '../../src/database/connectClient.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { getUserRoom } from '../../src/realtime/rooms.js';
import { waitForBlockedQuery } from '../support/faultFixtures.js';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

// `server` runs no worker. It shares its database with a process of the production entry point.
const server = setUpTestServer();
let production;

beforeEach(async () => {
  production = await startServerProcess(server.context.config);
});

afterEach(() => production.stop());

const requestHealth = () => supertest(production.url).get('/health');

function runWithDatabaseDown(run) {
  const { databaseUrl } = server.context.config;
  const name = getDatabaseName(databaseUrl);
  return runWithMaintenanceClient(databaseUrl, async (client) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    try {
      await client.query(
        'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
        [name],
      );
      return await run();
    } finally {
      await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    }
  });
}

/** Waits until an event that the production worker emits arrives at a socket of `server`. */
async function waitForEventAcrossProcesses() {
  const user = await createTestUser(server);
  const events = [];
  const socket = await server.connectSocket(user);
  // A process closes its sockets when it recovers from an outage.
  socket.io.reconnection(true).reconnectionDelay(50);
  socket.onAny((event) => events.push(event));
  const params = { rooms: [getUserRoom(user.id)], event: 'update' };
  return waitUntil(async () => {
    await enqueueJob(server.context, 'callRealtime', { method: 'emit', params });
    return events[0];
  });
}

/** Starts a job that deletes one row, and returns the connection whose lock blocks it. */
async function startBlockedJob() {
  await server.db('rateLimits').insert({ key: 'expired', expire: 0 });
  const lockHolder = await connectClient(server.context.config.databaseUrl);
  await lockHolder.query('BEGIN; LOCK TABLE rate_limits');
  await enqueueJob(server.context, 'deleteExpiredRateLimits', {}, { jobKey: 'blocked' });
  await waitForBlockedQuery(server);
  return lockHolder;
}

function waitForBlockedJobToComplete() {
  return waitUntil(
    async () => !(await server.db('graphileWorker.jobs').where({ key: 'blocked' }).first()),
  );
}

test('rejects a test login', async () => {
  const request = supertest(production.url);
  const challenge = await request.post('/auth/challenges').send({ purpose: 'registration' });

  await request
    .post('/auth/session')
    .send({ challengeId: challenge.body.challengeId, credential: { id: 'test-login-player' } })
    .expect(401);
});

test('runs jobs and reaches the sockets of another process', async () => {
  assert.equal(await waitForEventAcrossProcesses(), 'update');
});

test('starts its worker with no deprecation warning', async () => {
  await waitForEventAcrossProcesses();

  assert.doesNotMatch(production.drainOutput(), /DeprecationWarning/);
});

test('answers 503 while the database is down, and 200 afterwards', async () => {
  const { body } = await runWithDatabaseDown(() => requestHealth().expect(503));

  assert.equal(body.code, 'SERVICE_UNAVAILABLE');
  await requestHealth().expect(200);
});

test('resumes jobs and socket events after each of several database outages', async () => {
  for (let outageIndex = 0; outageIndex < 4; outageIndex += 1) {
    await runWithDatabaseDown(requestHealth);

    assert.equal(await waitForEventAcrossProcesses(), 'update');
  }
});

test('completes a job that a database outage interrupted', async () => {
  const lockHolder = await startBlockedJob();
  lockHolder.on('error', () => lockHolder.end());

  await runWithDatabaseDown(requestHealth);

  assert.ok(await waitForBlockedJobToComplete());
});

test('completes, after a restart, a job that SIGKILL interrupted', async () => {
  const lockHolder = await startBlockedJob();
  await production.stop('SIGKILL');
  await lockHolder.end();

  production = await startServerProcess(server.context.config);

  assert.ok(await waitForBlockedJobToComplete());
});

test('finishes an open request on SIGTERM and exits with code 0', async () => {
  const user = await createTestUser(server);
  const socket = await server.connectSocket(user, production);
  const rowLock = await server.db.transaction();
  await rowLock('users').forUpdate();
  const responseStatus = supertest(production.url)
    .patch('/me/settings')
    .auth(user.token, { type: 'bearer' })
    .send({ radiusKm: 50 })
    .then(({ status }) => status);
  await waitForBlockedQuery(server);

  const exitCode = production.stop('SIGTERM');
  await once(socket, 'disconnect');
  await rowLock.commit();

  assert.deepEqual([await responseStatus, await exitCode], [200, 0]);
});
