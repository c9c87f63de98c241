import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';
import supertest from 'supertest';
import { createTestClubWithCourt, requestBooking } from '../support/bookingFixtures.js';
import { addTestMember } from '../support/clubFixtures.js';
import {
  connectRecordingSocket,
  createOverdueMatch,
  getBookableInstant,
  waitForDueJobs,
} from '../support/faultFixtures.js';
import { createTestPlayers, requestInvitation, sendInvitation } from '../support/matchFixtures.js';
import { createValidatedMatch, fetchPoints } from '../support/resultFixtures.js';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const RATE_LIMIT = 10;

// `server` runs no worker. It creates the fixtures in the database of the two processes.
const server = setUpTestServer({ environment: { DATABASE_POOL_SIZE: '4' } });
let processes;

/** Calls `send(process, index)` `count` times at once, alternating between the processes. */
function sendToBothProcesses(count, send) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => send(processes[index % 2], index)),
  );
}

/** Counts the responses by problem code, or by status when they succeeded. */
function countOutcomes(responses) {
  const counts = {};
  for (const { ok, status, body } of responses) {
    const outcome = ok ? status : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe('two processes on one database', () => {
  before(async () => {
    const options = {
      databaseUrl: server.context.config.databaseUrl,
      environment: {
        AUTH_RATE_LIMIT_PER_MINUTE: RATE_LIMIT,
        WRITE_RATE_LIMIT_PER_MINUTE: RATE_LIMIT,
      },
    };
    processes = await Promise.all([startServerProcess(options), startServerProcess(options)]);
  });

  afterEach(() => waitForDueJobs(server));

  after(() => Promise.all(processes.map((target) => target.stop())));

  for (const event of ['invitation', 'notification']) {
    test(`emit each ${event} event once to a socket on either process`, async () => {
      const params = { ...(await createTestPlayers(server)), scheduledAt: getBookableInstant() };
      const recorders = await Promise.all(
        processes.map((target) =>
          connectRecordingSocket(server, { user: params.opponent, target }),
        ),
      );

      await sendToBothProcesses(8, (target) => sendInvitation(target, params));

      for (const recorder of recorders) {
        const payloads = await recorder.waitForPayloads(event, 8);
        const ids = payloads.map(({ id, matchId }) => id ?? matchId);
        assert.deepEqual([ids.length, new Set(ids).size], [8, 8]);
      }
    });
  }

  test('close a socket on one process after a sign-out on the other', async () => {
    const user = await createTestUser(server);
    const { socket } = await connectRecordingSocket(server, { user, target: processes[0] });

    await processes[1].requestAs(user).delete('/auth/session').expect(204);

    assert.ok(await waitUntil(() => socket.disconnected));
  });

  test('apply each auto-validation once', async () => {
    const { creator, opponent } = await createValidatedMatch(server);
    const pointsPerMatch = await fetchPoints(server, [creator, opponent]);

    await Promise.all(
      Array.from({ length: 9 }, () => createOverdueMatch(server, { creator, opponent })),
    );
    await waitForDueJobs(server);

    assert.deepEqual(
      await fetchPoints(server, [creator, opponent]),
      pointsPerMatch.map((points) => 10 * points),
    );
  });

  test('share the write limit of a user', async () => {
    const user = await createTestUser(server);

    const responses = await sendToBothProcesses(RATE_LIMIT + 4, (target) =>
      target.requestAs(user).patch('/me/settings').send({ radiusKm: 50 }),
    );

    assert.deepEqual(countOutcomes(responses), { 200: RATE_LIMIT, RATE_LIMITED: 4 });
  });

  test('share the sign-in limit of an address', async () => {
    const responses = await sendToBothProcesses(RATE_LIMIT + 4, (target) =>
      supertest(target.url).post('/auth/challenges').send({ purpose: 'authentication' }),
    );

    assert.equal(countOutcomes(responses).RATE_LIMITED, 4);
  });

  test('give a contested slot to one member', async () => {
    const { club, court } = await createTestClubWithCourt(server);
    const members = await Promise.all(
      Array.from({ length: 10 }, () => addTestMember(server, { club })),
    );
    const start = getBookableInstant();

    const responses = await sendToBothProcesses(10, (target, index) =>
      requestBooking(target, { court, user: members[index], start }),
    );

    assert.deepEqual(countOutcomes(responses), { 201: 1, SLOT_TAKEN: 9 });
  });

  test('keep a member within the limit of future bookings', async () => {
    const { court, member } = await createTestClubWithCourt(server);

    const responses = await sendToBothProcesses(8, (target, index) =>
      requestBooking(target, { court, user: member, start: getBookableInstant(`1${index}:00`) }),
    );

    assert.deepEqual(countOutcomes(responses), { 201: 2, BOOKING_LIMIT_REACHED: 6 });
  });

  test('create one match for one Idempotency-Key', async () => {
    const params = { ...(await createTestPlayers(server)), scheduledAt: getBookableInstant() };

    const responses = await sendToBothProcesses(6, (target) =>
      requestInvitation(target, params).set('Idempotency-Key', 'retry').expect(201),
    );

    assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
  });
});
