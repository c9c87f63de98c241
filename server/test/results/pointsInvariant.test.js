import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseScore } from '../../src/features/results/scoreText.js';
import { HOUR_MS } from '../../src/utils/dates.js';
import { cancelDispute, reportNotPlayed } from '../../src/workflows/cancelUnplayedMatch.js';
import { submitResult } from '../../src/workflows/submitResult.js';
import { confirmResult, disputeResult, settleDispute } from '../../src/workflows/validateResult.js';
import { fetchMatch } from '../support/matchFixtures.js';
import {
  createPlayedMatch,
  CREATOR_WIN,
  fetchPoints,
  OPPONENT_WIN,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

const SEED = 20300107;
const LEVELS = ['amateur', 'semi_pro', 'pro'];
const PLAYER_INDEX_PAIRS = [
  [0, 1],
  [1, 0],
  [1, 2],
  [2, 0],
];

const ACTIONS = {
  submit: (params) => submitResult(server.context, params),
  edit: (params) => submitResult(server.context, { ...params, isEdit: true }),
  confirm: (params) => confirmResult(server.context, params),
  dispute: (params) =>
    disputeResult(server.context, { ...params, reason: 'No', correctedSets: params.sets }),
  disputeAsNotPlayed: (params) =>
    disputeResult(server.context, { ...params, reason: 'No', correctedSets: null }),
  reportNotPlayed: (params) => reportNotPlayed(server.context, params),
  settle: (params) => settleDispute(server.context, params),
  cancel: (params) => cancelDispute(server.context, params),
  runJobs: () => {
    server.clock.advance(40 * HOUR_MS);
    return server.runDueJobs();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('submit', 'submit', 'confirm', ...Object.keys(ACTIONS)),
  matchIndex: fc.nat(PLAYER_INDEX_PAIRS.length - 1),
  role: fc.constantFrom('creator', 'opponent'),
  score: fc.constantFrom(CREATOR_WIN, OPPONENT_WIN, '4-6 7-6(7-5) 7-5', '6-5 6-2'),
  resultVersion: fc.constantFrom(1, 1, 2, 3),
});

// The steps of one batch run concurrently.
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 8,
  maxLength: 20,
});

async function runStep(fixtures, { action, matchIndex, role, score, resultVersion }) {
  const { match, ...players } = fixtures[matchIndex];
  try {
    await ACTIONS[action]({
      matchId: match.id,
      userId: players[role].id,
      sets: parseScore(score),
      resultVersion,
    });
  } catch (error) {
    assert.ok([403, 409, 422].includes(error.status), error);
  }
}

/** Calculates the points of `user` from the sets and levels alone. */
function calculateExpectedPoints(user, { creator, opponent, sets }) {
  const creatorSetCount = sets.filter(({ a, b }) => a > b).length;
  const [winner, loser] = creatorSetCount === 2 ? [creator, opponent] : [opponent, creator];
  if (user.id === winner.id) {
    return LEVELS.indexOf(winner.level) < LEVELS.indexOf(loser.level) ? 15 : 10;
  }
  return user.id === loser.id ? 3 : 0;
}

test("keeps each player's points equal to the sum over their validated matches", async () => {
  let validatedMatchCount = 0;

  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const users = await Promise.all(LEVELS.map((level) => createTestUser(server, { level })));
    const fixtures = await Promise.all(
      PLAYER_INDEX_PAIRS.map(([creatorIndex, opponentIndex]) =>
        createPlayedMatch(server, { creator: users[creatorIndex], opponent: users[opponentIndex] }),
      ),
    );

    for (const steps of batches) {
      await Promise.all(steps.map((step) => runStep(fixtures, step)));
    }

    const matches = await Promise.all(
      fixtures.map(({ match, creator }) => fetchMatch(server, { user: creator, match })),
    );
    const validatedMatches = matches.filter(({ state }) => state === 'validated');
    const expectedPoints = users.map((user) =>
      validatedMatches.reduce((sum, match) => sum + calculateExpectedPoints(user, match), 0),
    );
    assert.deepEqual(await fetchPoints(server, users), expectedPoints);
    validatedMatchCount += validatedMatches.length;
  });

  await fc.assert(property, { seed: SEED, numRuns: 25 });
  assert.ok(validatedMatchCount >= 20, `only ${validatedMatchCount} matches were validated`);
});
