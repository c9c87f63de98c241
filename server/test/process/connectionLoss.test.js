import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';
import supertest from 'supertest';
import { CONNECTION_TIMEOUT_MS } from '../../src/database/createDatabase.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { publishEvent } from '../../src/realtime/publishEvent.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  buildInvitationRowCounts,
  connectRecordingSocket,
  countInvitationRows,
  createCourtInvitationParams,
  runWithTableLocked,
  waitForBlockedQuery,
  waitForDueJobs,
} from '../support/faultFixtures.js';
import { requestInvitation } from '../support/matchFixtures.js';
import { createValidRequests } from '../support/operations/validRequests.js';
import { sendRequest } from '../support/operations/sendRequest.js';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const ADAPTER_LISTEN_SQL = 'LISTEN "socket.io';

// `server` connects to the database directly, and `production` through `proxy`.
const server = setUpTestServer({ environment: { DATABASE_POOL_SIZE: '4' } });
let proxy;
let production;

const requestHealth = () => supertest(production.url).get('/health');

/** Repeats a request while it gets 503, and returns the first other response. */
function retryWhileUnavailable(send) {
  return waitUntil(async () => {
    const response = await send();
    return response.status !== 503 && response;
  });
}

describe('a process whose database connections are reset', () => {
  before(async () => {
    proxy = await startDatabaseProxy(server.context.config.databaseUrl);
    production = await startServerProcess({ databaseUrl: proxy.databaseUrl });
  });

  afterEach(async () => {
    await retryWhileUnavailable(requestHealth);
    await waitForDueJobs(server);
  });

  after(async () => {
    await production.stop();
    await proxy.stop();
  });

  test('closes the transport of its sockets, so that the app reloads what it missed', async () => {
    const user = await createTestUser(server);
    const { socket } = await connectRecordingSocket(server, { user, target: production });
    const reasons = [];
    socket.on('disconnect', (reason) => reasons.push(reason));

    proxy.resetConnections();

    assert.equal(await waitUntil(() => reasons[0]), 'transport close');
  });

  test('emits each event once after a reset during LISTEN', async () => {
    proxy.resetConnections();
    await proxy.waitForQuery(ADAPTER_LISTEN_SQL);
    proxy.resetConnections();
    // The adapter reconnects once for the failed query and once for the closed connection.
    await proxy.waitForQuery(ADAPTER_LISTEN_SQL, 2);
    const user = await createTestUser(server);
    const recorder = await connectRecordingSocket(server, { user, target: production });

    await publishEvent(server.context, { userIds: [user.id], event: 'update' });

    assert.deepEqual(await recorder.waitForPayloads('update'), [{}]);
  });

  test('runs a job that it locked with a query whose result was lost', async () => {
    await runWithTableLocked(server, 'graphile_worker._private_jobs', async (db) => {
      await enqueueJob({ db }, 'deleteExpiredRateLimits', {});
      await waitForBlockedQuery(server);
      proxy.resetConnections();
    });

    assert.ok(await waitForDueJobs(server));
  });

  test('writes only JSON lines to standard output', async () => {
    let output = '';
    production.stdout.on('data', (chunk) => {
      output += chunk;
    });

    await proxy.runOffline(() => requestHealth().expect(503));

    await waitUntil(() => output.includes('temporarily unavailable'));
    assert.doesNotMatch(output, /\n[^{]/);
  });

  test('answers every operation with 503, and waits for no timeout', async () => {
    const requests = await createValidRequests(server);

    await proxy.runOffline(async () => {
      for (const request of requests) {
        const startMs = performance.now();
        const { status, body } = await sendRequest(production, request);

        const { operationId } = request.operation;
        assert.deepEqual(
          [operationId, status, body.code],
          [operationId, 503, 'SERVICE_UNAVAILABLE'],
        );
        assert.ok(performance.now() - startMs < CONNECTION_TIMEOUT_MS, operationId);
      }
    });
  });

  test('answers 503 to a write in the middle of its transaction, and stores none of it', async () => {
    const [params] = await createCourtInvitationParams(server, 1);

    await runWithTableLocked(server, 'notifications', () =>
      Promise.all([
        requestInvitation(production, params).expect(503),
        waitForBlockedQuery(server).then(proxy.resetConnections),
      ]),
    );

    assert.deepEqual(await countInvitationRows(server), buildInvitationRowCounts(0));
  });

  test('stores each retried write once when the resets repeat under load', async () => {
    const paramsList = await createCourtInvitationParams(server, 24);

    const statuses = await Promise.all(
      paramsList.map(async (params, index) => {
        const { status } = await retryWhileUnavailable(() =>
          requestInvitation(production, params).set('Idempotency-Key', 'retry'),
        );
        if (index % 4 === 0) {
          proxy.resetConnections();
        }
        return status;
      }),
    );

    assert.deepEqual(statuses, Array(24).fill(201));
    assert.deepEqual(await countInvitationRows(server), buildInvitationRowCounts(24));
  });
});
