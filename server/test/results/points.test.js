import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateMatchPoints } from '../../src/features/results/points.js';

const CASES = [
  ['amateur', 'amateur', 10],
  ['amateur', 'semi_pro', 15],
  ['amateur', 'pro', 15],
  ['semi_pro', 'pro', 15],
  ['pro', 'amateur', 10],
];

for (const [winnerLevel, loserLevel, expectedPoints] of CASES) {
  test(`gives ${expectedPoints} and 3 points when ${winnerLevel} beats ${loserLevel}`, () => {
    const match = { creatorId: 'loser', creatorLevel: loserLevel, opponentLevel: winnerLevel };
    assert.deepEqual(calculateMatchPoints(match, 'winner'), { winner: expectedPoints, loser: 3 });
  });
}
