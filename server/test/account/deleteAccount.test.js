import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createComment } from '../../src/features/comments/service.js';
import { HOUR_MS } from '../../src/utils/dates.js';
import { DELETION_REPEAT_DELAY_MS } from '../../src/workflows/deleteAccount.js';
import { createPlayerWithAllData } from '../support/accountFixtures.js';
import { createTestClub } from '../support/clubFixtures.js';
import { createTestMatch, createTestPlayers, fetchMatch } from '../support/matchFixtures.js';
import { fetchBody } from '../support/readRequests.js';
import {
  createDisputedMatch,
  createMatchHistory,
  createPendingMatch,
  createValidatedMatch,
  CREATOR_WIN,
  fetchPoints,
  OPPONENT_WIN,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestAccount } from '../support/userFixtures.js';

const PERSONAL_DATA = { displayName: 'Zyxara Qwillon', text: 'Xqzv is what I wrote' };
const PERSONAL_DATA_PATTERN = 'zyxara|qwillon|xqzv';

const server = setUpTestServer();

const deleteAccount = (user) => server.requestAs(user).delete('/me').expect(204);

async function runDeletionJob() {
  server.clock.advance(DELETION_REPEAT_DELAY_MS);
  await server.runDueJobs();
}

/** The tables of every schema, the job queue included, each with whether a row matches `pattern`. */
async function searchTables(pattern) {
  const tables = await server
    .db('pgStatUserTables')
    .select('schemaname', 'relname')
    .orderBy('relname');
  return Promise.all(
    tables.map(async ({ schemaname, relname }) => {
      const { rows } = await server.db.raw(
        `SELECT FROM ${schemaname}.${relname} t WHERE CAST(t AS text) ~* ? LIMIT 1`,
        [pattern],
      );
      return { schema: schemaname, name: relname, hasMatch: rows.length > 0 };
    }),
  );
}

async function listMatchingTableNames(pattern) {
  return (await searchTables(pattern))
    .filter((table) => table.hasMatch)
    .map((table) => table.name)
    .sort();
}

// A new table fails this test until createPlayerWithAllData fills it.
test('the fixture fills every table that can hold data of a player', async () => {
  await createPlayerWithAllData(server, PERSONAL_DATA);

  const emptyTables = (await searchTables('.')).filter(
    (table) => table.schema === 'public' && !table.hasMatch,
  );

  assert.deepEqual(
    emptyTables.map((table) => table.name),
    ['auth_challenges', 'join_request_invitations', 'socket_io_attachments'],
  );
});

test("no table keeps the player's name or anything that they wrote", async () => {
  const user = await createPlayerWithAllData(server, PERSONAL_DATA);
  assert.notDeepEqual(await listMatchingTableNames(PERSONAL_DATA_PATTERN), []);

  await deleteAccount(user);

  assert.deepEqual(await listMatchingTableNames(PERSONAL_DATA_PATTERN), []);
});

test("the player's id stays only in match history, others' notifications and a rate counter", async () => {
  const user = await createPlayerWithAllData(server, PERSONAL_DATA);

  await deleteAccount(user);
  await runDeletionJob();

  assert.deepEqual(await listMatchingTableNames(user.id), [
    'match_proposals',
    'match_results',
    'matches',
    'notifications',
    'player_results',
    'rate_limits',
    'users',
  ]);
});

// A direct call of the service stands for a request that was authenticated before the deletion.
test('a comment that was in progress during the deletion is deleted by the job', async () => {
  const { match, opponent } = await createValidatedMatch(server);
  await deleteAccount(opponent);
  await createComment(server.context, { user: opponent, matchId: match.id, text: 'Goodbye' });

  await runDeletionJob();

  assert.deepEqual(await listMatchingTableNames('Goodbye'), []);
});

test("the opponent's points and stats do not change", async () => {
  const { creator, opponent } = await createTestPlayers(server);
  await createMatchHistory(server, {
    creator,
    opponent,
    scores: [CREATOR_WIN, OPPONENT_WIN, CREATOR_WIN],
  });
  const statsPath = `/players/${creator.id}/stats`;
  const expectedStats = await fetchBody(server, creator, statsPath);
  expectedStats.frequentOpponents[0].player = {
    id: opponent.id,
    displayName: null,
    level: null,
    isDeleted: true,
  };

  await deleteAccount(opponent);

  assert.deepEqual(await fetchBody(server, creator, statsPath), expectedStats);
  assert.deepEqual(await fetchPoints(server, [creator]), [23]);
});

test('a past match stays, with a deleted player', async () => {
  const { match, creator, opponent } = await createValidatedMatch(server);

  await deleteAccount(opponent);

  const pastMatch = await fetchMatch(server, { user: creator, match });
  assert.deepEqual([pastMatch.state, pastMatch.opponent.isDeleted], ['validated', true]);
});

for (const state of ['invited', 'accepted', 'played']) {
  test(`a match in state ${state} is cancelled`, async () => {
    const { creator, opponent } = await createTestPlayers(server);
    const match = await createTestMatch(server, { creator, opponent, state });

    await deleteAccount(opponent);

    assert.equal((await fetchMatch(server, { user: creator, match })).state, 'cancelled');
  });
}

test('a pending loss still validates after 72 hours', async () => {
  const { creator, opponent } = await createPendingMatch(server);

  await deleteAccount(opponent);
  server.clock.advance(72 * HOUR_MS);
  await server.runDueJobs();

  assert.deepEqual(await fetchPoints(server, [creator]), [10]);
});

test('a disputed result goes to the operator', async () => {
  const { opponent } = await createDisputedMatch(server);

  await deleteAccount(opponent);

  assert.match(await server.runOperator('list-disputes'), /\(deleted\).* operator/);
});

test('a club that loses its only admin is listed for the operator', async () => {
  const club = await createTestClub(server);

  await deleteAccount(club.admin);

  assert.match(await server.runOperator('list-clubs', '--without-admin'), /Club Las Encinas/);
});

test('an account with no profile can be deleted, which revokes its token', async () => {
  const account = await createTestAccount(server);

  await deleteAccount(account);

  await server.requestAs(account).get('/me').expect(401);
});
