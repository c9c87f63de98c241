import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseScore } from '../../src/features/results/scoreText.js';
import { fetchMatch, listDeliveredPushes } from '../support/matchFixtures.js';
import {
  createPendingMatch,
  createPlayedMatch,
  createValidatedMatch,
  CREATOR_WIN,
  fetchPoints,
  OPPONENT_WIN,
  requestEdit,
  requestSubmission,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

test('moves a played match to pending_validation', async () => {
  const { match, creator } = await createPlayedMatch(server);

  const { body } = await requestSubmission(server, {
    user: creator,
    match,
    score: '6-4 5-7 6-3',
  }).expect(200);

  assert.equal(body.state, 'pending_validation');
  assert.deepEqual(body.sets, parseScore('6-4 5-7 6-3'));
  assert.equal(body.winnerId, creator.id);
  assert.equal(body.resultVersion, 1);
  assert.equal(body.autoValidatesAt, '2030-01-10T09:00:00.000Z');
});

test('reads side a as the creator when the opponent submits', async () => {
  const { match, creator, opponent } = await createPlayedMatch(server);

  const { body } = await requestSubmission(server, { user: opponent, match }).expect(200);

  assert.equal(body.winnerId, creator.id);
});

test('allows only the other player to validate', async () => {
  const { match, creator, opponent } = await createPendingMatch(server);

  const creatorView = await fetchMatch(server, { user: creator, match });
  const opponentView = await fetchMatch(server, { user: opponent, match });

  assert.equal(creatorView.allowedActions.includes('validate'), false);
  assert.equal(opponentView.allowedActions.includes('validate'), true);
});

test('awards no points before validation', async () => {
  const { creator, opponent } = await createPendingMatch(server);

  assert.deepEqual(await fetchPoints(server, [creator, opponent]), [0, 0]);
});

test('notifies the other player with the score from their side', async () => {
  const { opponent } = await createPendingMatch(server);

  const [push] = await listDeliveredPushes(server, opponent);

  assert.equal(push.title, 'Ana Soler entered your result');
  assert.match(push.body, /^You lost 4–6, 3–6\./);
});

test('gives the notification an action that confirms the score', async () => {
  const { opponent } = await createPendingMatch(server);
  const [{ actions }] = await listDeliveredPushes(server, opponent);

  const { body } = await server.requestAs(opponent).post(actions[0].path).send(actions[0].body);

  assert.equal(body.state, 'validated');
});

test('accepts 7–6 with a 22–20 tiebreak', async () => {
  const { match, creator } = await createPlayedMatch(server);

  await requestSubmission(server, { user: creator, match, score: '7-6(22-20) 6-2' }).expect(200);
});

for (const [score, setIndex, reason] of [
  ['6-5 6-2', 0, 'invalidGames'],
  ['7-6(7-6) 6-2', 0, 'invalidTiebreak'],
  ['7-6(5-7) 6-2', 0, 'wrongTiebreakWinner'],
  ['6-4 6-2(7-5)', 1, 'unexpectedTiebreak'],
]) {
  test(`returns 422 INVALID_SCORE with ${reason} for ${score}`, async () => {
    const { match, creator } = await createPlayedMatch(server);

    const { body } = await requestSubmission(server, { user: creator, match, score }).expect(422);

    assert.deepEqual([body.code, body.setIndex, body.reason], ['INVALID_SCORE', setIndex, reason]);
    assert.equal((await fetchMatch(server, { user: creator, match })).state, 'played');
  });
}

for (const state of ['invited', 'accepted', 'declined', 'cancelled']) {
  test(`returns 409 INVALID_MATCH_STATE when the match is ${state}`, async () => {
    const { match, creator } = await createPlayedMatch(server, { state });

    const { body } = await requestSubmission(server, { user: creator, match }).expect(409);

    assert.equal(body.code, 'INVALID_MATCH_STATE');
  });
}

test('returns 404 to a player who may not see the match', async () => {
  const { match } = await createPlayedMatch(server);

  await requestSubmission(server, { user: await createTestUser(server), match }).expect(404);
});

test('returns 403 to a third party who may see the match', async () => {
  const { match } = await createValidatedMatch(server);

  await requestSubmission(server, { user: await createTestUser(server), match }).expect(403);
});

test('stores exactly one of two simultaneous submissions', async () => {
  const { match, creator, opponent } = await createPlayedMatch(server);

  const responses = await Promise.all([
    requestSubmission(server, { user: creator, match, score: CREATOR_WIN }),
    requestSubmission(server, { user: opponent, match, score: OPPONENT_WIN }),
  ]);

  const storedMatch = await fetchMatch(server, { user: creator, match });
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(storedMatch.sets, responses.find(({ ok }) => ok).body.sets);
  assert.equal(storedMatch.resultVersion, 1);
});

test('lets the submitter replace a pending score with a new resultVersion', async () => {
  const { match, creator, opponent } = await createPendingMatch(server);

  const { body } = await requestEdit(server, { user: creator, match, score: OPPONENT_WIN }).expect(
    200,
  );

  assert.deepEqual([body.resultVersion, body.winnerId], [2, opponent.id]);
});

test("returns 409 when a player edits the other player's pending score", async () => {
  const { match, opponent } = await createPendingMatch(server);

  await requestEdit(server, { user: opponent, match, score: OPPONENT_WIN }).expect(409);
});

test('returns 409 for an edit once the match has had five scores', async () => {
  const { match, creator } = await createPendingMatch(server);
  for (const score of ['6-0 6-0', '6-0 6-1', '6-0 6-2', '6-0 6-3']) {
    await requestEdit(server, { user: creator, match, score }).expect(200);
  }

  await requestEdit(server, { user: creator, match, score: '6-0 6-4' }).expect(409);
});
