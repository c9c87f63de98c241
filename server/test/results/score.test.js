import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findScoreError, summarizeSets, swapSides } from '../../src/features/results/score.js';
import { formatScore, parseScore } from '../../src/features/results/scoreText.js';

const VALID_SCORES = [
  ['bo3', '6-0 6-4'],
  ['bo3', '6-4 5-7 6-3'],
  ['bo3', '7-6(7-0) 7-6(7-5)'],
  ['bo3', '6-7(6-8) 6-7(20-22)'],
  ['bo3', '6-4 4-6 7-6(10-4)'],
  ['bo3', '6-4 4-6 7-6(7-4)'],
  ['bo5', '6-4 6-4 6-4'],
  ['bo5', '6-4 4-6 6-4 4-6 6-7(2-10)'],
];

const INVALID_SCORES = [
  ['bo3', '6-5 6-2', 0, 'invalidGames'],
  ['bo3', '6-2 6-6', 1, 'invalidGames'],
  ['bo3', '7-4 6-2', 0, 'invalidGames'],
  ['bo3', '8-6 6-2', 0, 'invalidGames'],
  ['bo3', '5-3 6-2', 0, 'invalidGames'],
  ['bo3', '7-6 6-2', 0, 'missingTiebreak'],
  ['bo3', '7-5(7-5) 6-2', 0, 'unexpectedTiebreak'],
  ['bo3', '6-7(7-5) 2-6', 0, 'wrongTiebreakWinner'],
  ['bo3', '7-6(9-5) 6-2', 0, 'invalidTiebreak'],
  ['bo3', '7-6(6-4) 6-2', 0, 'invalidTiebreak'],
  ['bo3', '6-2 7-6(10-4)', 1, 'invalidTiebreak'],
  ['bo5', '6-4 4-6 7-6(10-4) 6-0', 2, 'invalidTiebreak'],
  ['bo3', '6-4 6-4 4-6', 2, 'setAfterDecider'],
  ['bo5', '6-4 6-4 6-4 6-4', 3, 'setAfterDecider'],
  ['bo3', '6-4 4-6', 2, 'incompleteMatch'],
  ['bo5', '6-4 6-4', 2, 'incompleteMatch'],
];

for (const [format, score] of VALID_SCORES) {
  test(`findScoreError accepts ${score} in ${format}`, () => {
    assert.equal(findScoreError(parseScore(score), format), null);
  });
}

for (const [format, score, setIndex, reason] of INVALID_SCORES) {
  test(`findScoreError returns ${reason} for ${score} in ${format}`, () => {
    assert.deepEqual(findScoreError(parseScore(score), format), { setIndex, reason });
  });
}

test('findScoreError returns incompleteMatch for no sets', () => {
  assert.deepEqual(findScoreError([], 'bo3'), { setIndex: 0, reason: 'incompleteMatch' });
});

test('swapSides swaps games and tiebreak points', () => {
  assert.deepEqual(swapSides(parseScore('6-4 7-6(7-5)')), parseScore('4-6 6-7(5-7)'));
});

test('summarizeSets counts from side a', () => {
  assert.deepEqual(summarizeSets(parseScore('6-7(3-7) 7-6(7-1) 7-6(10-8)'), 'bo3'), {
    setWinCount: 2,
    setLossCount: 1,
    tiebreakWinCount: 2,
    tiebreakLossCount: 1,
    hasDecidingSet: true,
    hasLostFirstSet: true,
  });
});

test('summarizeSets does not count the third set of five as a deciding set', () => {
  assert.equal(summarizeSets(parseScore('6-1 6-1 6-1'), 'bo5').hasDecidingSet, false);
});

test('parseScore reads the output of formatScore', () => {
  const sets = [
    { a: 6, b: 4 },
    { a: 7, b: 6, tbA: 12, tbB: 10 },
  ];
  assert.deepEqual(parseScore(formatScore(sets)), sets);
});

test('parseScore returns null for text that is not a score', () => {
  assert.equal(parseScore('6-4 retired'), null);
});
