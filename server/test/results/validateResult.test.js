import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runWorker } from '../../src/jobs/worker.js';
import { createServer } from '../../src/server.js';
import { HOUR_MS } from '../../src/utils/dates.js';
import { applyResponseTimeout } from '../../src/workflows/applyResponseTimeout.js';
import { confirmResult } from '../../src/workflows/validateResult.js';
import {
  createTestPlayers,
  fetchMatch,
  listDeliveredPushes,
  requestMatchAction,
  sendInvitation,
} from '../support/matchFixtures.js';
import { fetchBody } from '../support/readRequests.js';
import {
  createDisputedMatch,
  createPendingMatch,
  createValidatedMatch,
  CREATOR_WIN,
  fetchPoints,
  getPastInstant,
  OPPONENT_WIN,
  requestConfirmation,
  requestEdit,
  requestSubmission,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestBlock, createTestUser } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

const TIMEOUT_MS = 72 * HOUR_MS;

async function runJobsAfter(delayMs) {
  server.clock.advance(delayMs);
  await server.runDueJobs();
}

test('gives the winner 10 points and the loser 3 on confirmation', async () => {
  const { match, creator, opponent } = await createPendingMatch(server);

  const { body } = await requestConfirmation(server, { user: opponent, match }).expect(200);

  assert.equal(body.state, 'validated');
  assert.deepEqual(body.pointsAwarded, { winner: 10, loser: 3 });
  assert.deepEqual(await fetchPoints(server, [creator, opponent]), [10, 3]);
});

test('notifies the submitter of the confirmation and their points', async () => {
  const { creator } = await createValidatedMatch(server);

  const [push] = await listDeliveredPushes(server, creator);

  assert.equal(push.title, 'Result confirmed: +10 points');
  assert.equal(push.body, 'Your 6–4, 6–3 win over Bruno Gil now counts.');
});

test('emits result:validated to both players', async () => {
  const { creator, opponent } = await createValidatedMatch(server);

  for (const user of [creator, opponent]) {
    assert.ok(server.listSocketEvents(user).some(({ event }) => event === 'result:validated'));
  }
});

test('marks the request to validate as read on confirmation', async () => {
  const { opponent } = await createValidatedMatch(server);

  assert.equal((await fetchBody(server, opponent, '/home')).unreadNotificationCount, 0);
});

test('returns 403 OWN_RESULT to the submitter', async () => {
  const { match, creator } = await createPendingMatch(server);

  const { body } = await requestConfirmation(server, { user: creator, match }).expect(403);

  assert.equal(body.code, 'OWN_RESULT');
});

test('returns 409 RESULT_CHANGED for a score that has since changed', async () => {
  const { match, creator, opponent } = await createPendingMatch(server, { score: OPPONENT_WIN });
  await requestEdit(server, { user: creator, match, score: CREATOR_WIN }).expect(200);

  const { body } = await requestConfirmation(server, {
    user: opponent,
    match,
    resultVersion: 1,
  }).expect(409);

  assert.equal(body.code, 'RESULT_CHANGED');
  assert.deepEqual(await fetchPoints(server, [creator, opponent]), [0, 0]);
});

test('keeps the bonus when the loser lowers their level after acceptance', async () => {
  const creator = await createTestUser(server, { level: 'amateur' });
  const opponent = await createTestUser(server, { level: 'pro' });
  const scheduledAt = getPastInstant(server, 1);
  const match = await sendInvitation(server, { creator, opponent, scheduledAt });
  await requestMatchAction(server, { user: opponent, match, action: 'accept' }).expect(200);
  await server.db('users').where({ id: opponent.id }).update({ level: 'amateur' });
  await requestSubmission(server, { user: creator, match }).expect(200);

  await requestConfirmation(server, { user: opponent, match }).expect(200);

  assert.deepEqual(await fetchPoints(server, [creator, opponent]), [15, 3]);
});

test('gives no bonus when the loser raises their level after acceptance', async () => {
  const { match, creator, opponent } = await createPendingMatch(server);
  await server.db('users').where({ id: opponent.id }).update({ level: 'pro' });

  await requestConfirmation(server, { user: opponent, match }).expect(200);

  assert.deepEqual(await fetchPoints(server, [creator, opponent]), [10, 3]);
});

test('validates a result and applies its points after 72 h with no response', async () => {
  const { match, creator, opponent } = await createPendingMatch(server);

  await runJobsAfter(TIMEOUT_MS);

  const { state, validationSource } = await fetchMatch(server, { user: creator, match });
  assert.deepEqual([state, validationSource], ['validated', 'timeout']);
  assert.deepEqual(await fetchPoints(server, [creator, opponent]), [10, 3]);
});

test('validates a result whose 72 h ended while no server was running', async () => {
  server.clock.set(new Date(Date.now() - TIMEOUT_MS - HOUR_MS));
  const { creator } = await createPendingMatch(server);
  const { config, clock, logger, pushGateway } = server.context;
  const restartedServer = createServer({
    config,
    clock,
    logger,
    createPushGateway: () => pushGateway,
  });
  const workerController = new AbortController();

  await restartedServer.listen();
  const workerExit = runWorker(restartedServer.context, workerController.signal);

  try {
    await waitUntil(async () => (await fetchBody(server, creator, '/me')).points === 10);
  } finally {
    workerController.abort();
    await workerExit;
    await restartedServer.close();
  }
});

test('confirms the result of a player who is blocked', async () => {
  const { match, creator, opponent } = await createPendingMatch(server);
  await createTestBlock(server, opponent, creator);

  await requestConfirmation(server, { user: opponent, match }).expect(200);
});

test('keeps a result pending until 72 h have passed', async () => {
  const { match, creator } = await createPendingMatch(server);

  await runJobsAfter(TIMEOUT_MS - 1000);

  assert.equal((await fetchMatch(server, { user: creator, match })).state, 'pending_validation');
});

test('notifies both players of an automatic validation', async () => {
  const { creator, opponent } = await createPendingMatch(server);

  await runJobsAfter(TIMEOUT_MS);

  for (const user of [creator, opponent]) {
    assert.equal((await listDeliveredPushes(server, user)).at(-1).type, 'resultValidated');
  }
});

test('says in the notification that an unanswered result was counted automatically', async () => {
  const { opponent } = await createPendingMatch(server);

  await runJobsAfter(TIMEOUT_MS);

  const { title } = (await listDeliveredPushes(server, opponent)).at(-1);
  assert.equal(title, 'Counted automatically: +3 points');
});

test('restarts the 72 h when the score is resubmitted', async () => {
  const { match, opponent } = await createDisputedMatch(server);
  server.clock.advance(48 * HOUR_MS);
  await requestSubmission(server, { user: opponent, match, score: OPPONENT_WIN }).expect(200);

  await runJobsAfter(TIMEOUT_MS - 1000);
  assert.deepEqual(await fetchPoints(server, [opponent]), [0]);

  await runJobsAfter(1000);
  assert.deepEqual(await fetchPoints(server, [opponent]), [10]);
});

test('ignores the job of an earlier resultVersion', async () => {
  const { match, creator } = await createPendingMatch(server);
  await requestEdit(server, { user: creator, match, score: '6-0 6-0' }).expect(200);

  await applyResponseTimeout(server.context, { matchId: match.id, resultVersion: 1 });

  assert.equal((await fetchMatch(server, { user: creator, match })).state, 'pending_validation');
});

test('applies points once when confirmations race the job', async () => {
  const roundCount = 10;
  const players = await createTestPlayers(server);

  for (let round = 0; round < roundCount; round += 1) {
    const { match } = await createPendingMatch(server, players);
    const params = { matchId: match.id, userId: players.opponent.id, resultVersion: 1 };
    const validators = [applyResponseTimeout, confirmResult, applyResponseTimeout, confirmResult];
    const orderedValidators = round % 2 === 0 ? validators : validators.toReversed();
    await Promise.allSettled(
      orderedValidators.map((runValidator) => runValidator(server.context, params)),
    );
  }

  const expectedPoints = [10 * roundCount, 3 * roundCount];
  assert.deepEqual(await fetchPoints(server, [players.creator, players.opponent]), expectedPoints);
});

test('validates concurrent matches that share players without a deadlock', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => createTestUser(server)));
  const pairs = users.flatMap((creator) =>
    users.filter((user) => user !== creator).map((opponent) => ({ creator, opponent })),
  );
  const fixtures = await Promise.all(pairs.map((pair) => createPendingMatch(server, pair)));

  await Promise.all(
    fixtures.map(({ match, opponent }) =>
      requestConfirmation(server, { user: opponent, match }).expect(200),
    ),
  );

  assert.deepEqual(await fetchPoints(server, users), [39, 39, 39, 39]);
});
