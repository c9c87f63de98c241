import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  buildInvitationRowCounts,
  connectRecordingSocket,
  countInvitationRows,
  createCourtInvitationParams,
  createOverdueMatch,
  runWithTableLocked,
  waitForBlockedQuery,
  waitForDueJobs,
} from '../support/faultFixtures.js';
import {
  createTestPlayers,
  fetchMatch,
  requestInvitation,
  sendInvitation,
} from '../support/matchFixtures.js';
import { createValidatedMatch, fetchPoints } from '../support/resultFixtures.js';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';

const WRITE_COUNT = 24;
const KILL_AFTER_WRITE_COUNT = 8;

// `server` runs no worker. It shares its database with the process that each test kills.
const server = setUpTestServer({ environment: { DATABASE_POOL_SIZE: '4' } });
let production;

afterEach(() => production.stop());

async function startProduction() {
  production = await startServerProcess(server.context.config);
}

/** Calls `start`, and kills the process when the work that it started queries `tableName`. */
function killAtTable(tableName, start) {
  return runWithTableLocked(server, tableName, async () => {
    await start();
    await waitForBlockedQuery(server);
    await production.stop('SIGKILL');
  });
}

/** Returns `{ user, match }` of each invitation that the process acknowledged before it died. */
async function killDuringInvitations() {
  const paramsList = await createCourtInvitationParams(server, WRITE_COUNT);
  const acknowledgedWrites = [];
  await Promise.allSettled(
    paramsList.map(async (params) => {
      const match = await sendInvitation(production, params);
      acknowledgedWrites.push({ user: params.creator, match });
      if (acknowledgedWrites.length === KILL_AFTER_WRITE_COUNT) {
        await production.stop('SIGKILL');
      }
    }),
  );
  assert.ok(acknowledgedWrites.length >= KILL_AFTER_WRITE_COUNT);
  return acknowledgedWrites;
}

test('keeps every acknowledged write whole after SIGKILL under load', async () => {
  await startProduction();
  const acknowledgedWrites = await killDuringInvitations();

  await startProduction();

  for (const { user, match } of acknowledgedWrites) {
    assert.deepEqual(await fetchMatch(production, { user, match }), match);
  }
  const rowCounts = await countInvitationRows(server);
  assert.deepEqual(rowCounts, buildInvitationRowCounts(rowCounts.matches));
});

test('stores no part of a write that SIGKILL interrupted, so that a retry succeeds', async () => {
  const [params] = await createCourtInvitationParams(server, 1);
  await startProduction();
  let rejection;
  await killAtTable('notifications', () => {
    rejection = assert.rejects(requestInvitation(production, params), { code: 'ECONNRESET' });
  });
  await rejection;

  await startProduction();
  await requestInvitation(production, params).expect(201);

  assert.deepEqual(await countInvitationRows(server), buildInvitationRowCounts(1));
});

test('pushes once a notification whose delivery SIGKILL interrupted', async () => {
  const players = await createTestPlayers(server);
  const match = await sendInvitation(server, players);
  const recorder = await connectRecordingSocket(server, { user: players.opponent });
  await killAtTable('notifications', startProduction);

  await startProduction();

  const links = (await recorder.waitForPayloads('notification')).map(({ link }) => link);
  assert.deepEqual(links, [`/m/${match.id}`]);
});

test('applies once an auto-validation that SIGKILL interrupted after it added points', async () => {
  const { creator, opponent } = await createValidatedMatch(server);
  const pointsPerMatch = await fetchPoints(server, [creator, opponent]);
  await server.runDueJobs();
  await createOverdueMatch(server, { creator, opponent });
  await killAtTable('userTrophies', startProduction);

  await startProduction();
  await waitForDueJobs(server);

  assert.deepEqual(
    await fetchPoints(server, [creator, opponent]),
    pointsPerMatch.map((points) => 2 * points),
  );
});
