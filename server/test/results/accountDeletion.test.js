import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows } from '../../src/database/query.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { HOUR_MS } from '../../src/utils/dates.js';
import { deleteAccount } from '../../src/workflows/deleteAccount.js';
import { confirmResult } from '../../src/workflows/validateResult.js';
import { fetchMatch } from '../support/matchFixtures.js';
import {
  createDisputedMatch,
  createPendingMatch,
  CREATOR_WIN,
  fetchPoints,
  OPPONENT_WIN,
  requestEdit,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

function requestDeletion(user) {
  return server.requestAs(user).delete('/me').expect(204);
}

async function runResponseTimeout() {
  server.clock.advance(72 * HOUR_MS);
  await server.runDueJobs();
}

async function hasBlockedTransaction() {
  const rows = await queryRows(
    server.db,
    `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

test('validates a pending loss after its player deletes their account', async () => {
  const { creator, opponent } = await createPendingMatch(server);
  await requestDeletion(opponent);

  await runResponseTimeout();

  assert.deepEqual(await fetchPoints(server, [creator]), [10]);
});

test('gives a deleted account no trophy', async () => {
  const { opponent } = await createPendingMatch(server);
  await requestDeletion(opponent);

  await runResponseTimeout();

  assert.deepEqual(await server.db('userTrophies').where({ userId: opponent.id }), []);
});

test('sends a dispute to the operator when a player deletes their account', async () => {
  const { match, creator, opponent } = await createDisputedMatch(server);

  await requestDeletion(opponent);

  assert.equal((await fetchMatch(server, { user: creator, match })).requiresOperator, true);
});

test('removes the dispute reason of a deleted account', async () => {
  const { match, creator, opponent } = await createDisputedMatch(server);

  await requestDeletion(opponent);

  assert.equal((await fetchMatch(server, { user: creator, match })).disputeReason, null);
});

test('refuses an edit of a pending score after the other player deletes their account', async () => {
  const { match, creator, opponent } = await createPendingMatch(server, { score: OPPONENT_WIN });

  await requestDeletion(opponent);

  await requestEdit(server, { user: creator, match, score: CREATOR_WIN }).expect(409);
});

test('deletes an account during the validation of its match without a deadlock', async () => {
  const { match, creator, opponent } = await createPendingMatch(server);
  let deletion;

  await runInTransaction(server.context, async (context) => {
    // The locks that a validation holds before it updates the players' rows.
    await context.db('matches').where({ id: match.id }).forUpdate();
    await context.db('matchResults').where({ matchId: match.id }).forUpdate();
    deletion = deleteAccount(server.context, { userId: creator.id });
    await waitUntil(hasBlockedTransaction);
    await confirmResult(context, { matchId: match.id, userId: opponent.id, resultVersion: 1 });
  });
  await deletion;

  assert.deepEqual(await fetchPoints(server, [opponent]), [3]);
});
