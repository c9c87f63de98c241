// A set is { a, b, tbA?, tbB? }: the games and tiebreak points of side a and side b.
// In a stored score, side a is the creator of the match.

const MAX_SET_COUNTS = { bo3: 3, bo5: 5 };
const SET_TIEBREAK_POINTS = 7;
const MATCH_TIEBREAK_POINTS = 10;

function getSetWinner(set) {
  return set.a > set.b ? 'a' : 'b';
}

function isTiebreakSet({ a, b }) {
  return Math.max(a, b) === 7 && Math.min(a, b) === 6;
}

function hasValidGames({ a, b }) {
  const winnerGames = Math.max(a, b);
  const loserGames = Math.min(a, b);
  return (
    (winnerGames === 6 && loserGames <= 4) ||
    (winnerGames === 7 && (loserGames === 5 || loserGames === 6))
  );
}

function findTiebreakError(set, isLastPossibleSet) {
  if (set.tbA === undefined || set.tbB === undefined) {
    return 'missingTiebreak';
  }
  const [winnerPoints, loserPoints] = set.a > set.b ? [set.tbA, set.tbB] : [set.tbB, set.tbA];
  if (winnerPoints < loserPoints) {
    return 'wrongTiebreakWinner';
  }
  const targets = isLastPossibleSet
    ? [SET_TIEBREAK_POINTS, MATCH_TIEBREAK_POINTS]
    : [SET_TIEBREAK_POINTS];
  const isFinished = targets.some((target) => winnerPoints === Math.max(target, loserPoints + 2));
  return isFinished ? null : 'invalidTiebreak';
}

function findSetError(set, isLastPossibleSet) {
  if (!hasValidGames(set)) {
    return 'invalidGames';
  }
  if (isTiebreakSet(set)) {
    return findTiebreakError(set, isLastPossibleSet);
  }
  return set.tbA === undefined && set.tbB === undefined ? null : 'unexpectedTiebreak';
}

/** Returns `{ setIndex, reason }` for the first error in `sets`, or null for a valid score. */
export function findScoreError(sets, format) {
  const maxSetCount = MAX_SET_COUNTS[format];
  const setWinCounts = { a: 0, b: 0 };
  let isDecided = false;

  for (const [setIndex, set] of sets.entries()) {
    const reason = isDecided ? 'setAfterDecider' : findSetError(set, setIndex === maxSetCount - 1);
    if (reason) {
      return { setIndex, reason };
    }
    const side = getSetWinner(set);
    setWinCounts[side] += 1;
    isDecided = setWinCounts[side] > maxSetCount / 2;
  }
  return isDecided ? null : { setIndex: sets.length, reason: 'incompleteMatch' };
}

/** `sets` must be a valid score, so the winner of the last set is the winner of `match`. */
export function getWinnerId(match, sets) {
  return getSetWinner(sets.at(-1)) === 'a' ? match.creatorId : match.opponentId;
}

export function swapSides(sets) {
  return sets.map((set) =>
    isTiebreakSet(set)
      ? { a: set.b, b: set.a, tbA: set.tbB, tbB: set.tbA }
      : { a: set.b, b: set.a },
  );
}

/** Returns the stored `sets` of `match` with `userId` as side a. */
export function orientSets(sets, match, userId) {
  return match.creatorId === userId ? sets : swapSides(sets);
}

/** Returns the statistics of a valid score for side a. */
export function summarizeSets(sets, format) {
  const wonSets = sets.filter((set) => getSetWinner(set) === 'a');
  const lostSets = sets.filter((set) => getSetWinner(set) === 'b');
  return {
    setWinCount: wonSets.length,
    setLossCount: lostSets.length,
    tiebreakWinCount: wonSets.filter(isTiebreakSet).length,
    tiebreakLossCount: lostSets.filter(isTiebreakSet).length,
    hasDecidingSet: sets.length === MAX_SET_COUNTS[format],
    hasLostFirstSet: getSetWinner(sets[0]) === 'b',
  };
}
