import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseScore } from '../../src/features/results/scoreText.js';
import { DAY_MS } from '../../src/utils/dates.js';
import { fetchMatch, listDeliveredPushes } from '../support/matchFixtures.js';
import {
  createDisputedMatch,
  createPendingMatch,
  createPlayedMatch,
  createValidatedMatch,
  CREATOR_WIN,
  fetchPoints,
  OPPONENT_WIN,
  requestDispute,
  requestSubmission,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestFriendship, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function createMatchDisputedThreeTimes() {
  const { match, creator, opponent } = await createPlayedMatch(server);
  for (const resultVersion of [1, 2, 3]) {
    await requestSubmission(server, { user: creator, match }).expect(200);
    await requestDispute(server, { user: opponent, match, resultVersion }).expect(200);
  }
  return { match, creator, opponent };
}

test('stores the reason and the corrected score beside the submitted one', async () => {
  const { match, opponent } = await createPendingMatch(server);

  const { body } = await requestDispute(server, {
    user: opponent,
    match,
    reason: '  I won  ',
  }).expect(200);

  assert.equal(body.state, 'disputed');
  assert.equal(body.disputeReason, 'I won');
  assert.deepEqual(body.sets, parseScore(CREATOR_WIN));
  assert.deepEqual(body.correctedSets, parseScore(OPPONENT_WIN));
});

test('notifies the submitter of the dispute', async () => {
  const { creator } = await createDisputedMatch(server);

  const [push] = await listDeliveredPushes(server, creator);

  assert.equal(push.title, 'Bruno Gil disputes the result');
});

test('hides the reason and the corrected score from a friend', async () => {
  const { match, creator } = await createDisputedMatch(server);
  const friend = await createTestUser(server);
  await createTestFriendship(server, friend, creator, 'accepted');

  const { disputeReason, correctedSets } = await fetchMatch(server, { user: friend, match });

  assert.deepEqual([disputeReason, correctedSets], [null, null]);
});

for (const [description, reason] of [
  ['missing', undefined],
  ['blank', '  '],
  ['over 300 code points', 'x'.repeat(301)],
]) {
  test(`returns 400 when the reason is ${description}`, async () => {
    const { match, opponent } = await createPendingMatch(server);

    await requestDispute(server, { user: opponent, match, reason }).expect(400);
  });
}

test('returns 422 INVALID_SCORE for an invalid corrected score', async () => {
  const { match, opponent } = await createPendingMatch(server);

  const { body } = await requestDispute(server, { user: opponent, match, score: '5-6 2-6' }).expect(
    422,
  );

  assert.equal(body.code, 'INVALID_SCORE');
});

for (const [description, score] of [
  ['a corrected score', OPPONENT_WIN],
  ['a not-played report', null],
]) {
  test(`keeps a dispute with ${description} open after 72 h`, async () => {
    const { match, opponent } = await createPendingMatch(server);
    await requestDispute(server, { user: opponent, match, score }).expect(200);

    server.clock.advance(30 * DAY_MS);
    await server.runDueJobs();

    assert.equal((await fetchMatch(server, { user: opponent, match })).state, 'disputed');
  });
}

for (const role of ['creator', 'opponent']) {
  test(`returns the match to pending_validation when the ${role} resubmits`, async () => {
    const { match, ...players } = await createDisputedMatch(server);

    const { body } = await requestSubmission(server, { user: players[role], match }).expect(200);

    assert.deepEqual(
      [body.state, body.resultVersion, body.disputeReason],
      ['pending_validation', 2, null],
    );
  });
}

test('returns 409 OPERATOR_REQUIRED for a submission after the third dispute', async () => {
  const { match, creator } = await createMatchDisputedThreeTimes();

  const { body } = await requestSubmission(server, { user: creator, match }).expect(409);

  assert.equal(body.code, 'OPERATOR_REQUIRED');
});

test('list-disputes prints both scores and who must act', async () => {
  const { match } = await createMatchDisputedThreeTimes();

  const output = await server.runOperator('list-disputes');

  assert.match(output, new RegExp(`${match.id}.*6–4, 6–3 +opponent +4–6, 3–6 +3 +operator +I won`));
});

test('settle-dispute validates the given score', async () => {
  const { match, creator, opponent } = await createMatchDisputedThreeTimes();

  await server.runOperator('settle-dispute', match.id, '4–6, 6–7 (5–7)');

  assert.deepEqual(await fetchPoints(server, [creator, opponent]), [3, 10]);
  assert.doesNotMatch(await server.runOperator('list-disputes'), new RegExp(match.id));
});

test('settle-dispute refuses an invalid score', async () => {
  const { match } = await createDisputedMatch(server);

  await assert.rejects(server.runOperator('settle-dispute', match.id, '6-5 6-2'), {
    code: 'INVALID_SCORE',
  });
});

test('settle-dispute refuses a match that is already validated', async () => {
  const { match } = await createValidatedMatch(server);

  await assert.rejects(server.runOperator('settle-dispute', match.id, OPPONENT_WIN), {
    code: 'INVALID_MATCH_STATE',
  });
});

test('cancel-dispute cancels the match with no score and no reason', async () => {
  const { match, creator } = await createDisputedMatch(server);

  await server.runOperator('cancel-dispute', match.id);

  const { state, sets, disputeReason } = await fetchMatch(server, { user: creator, match });
  assert.deepEqual([state, sets, disputeReason], ['cancelled', [], null]);
});
