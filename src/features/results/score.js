export function isTiebreakSet({ a, b }) {
  return Math.max(a, b) === 7 && Math.min(a, b) === 6;
}

/** Returns the players as sides a and b, with the viewer as side a when they play the match. */
export function orientPlayers(match, viewerId) {
  return match.opponentId === viewerId
    ? { a: match.opponent, b: match.creator }
    : { a: match.creator, b: match.opponent };
}

/** Converts `sets` between the API's sides and those of orientPlayers, in either direction. */
export function orientSets(sets, match, viewerId) {
  if (match.opponentId !== viewerId) {
    return sets;
  }
  return sets.map(({ a, b, tbA, tbB }) => ({ a: b, b: a, tbA: tbB, tbB: tbA }));
}

export function formatScore(sets) {
  return sets
    .map((set) => `${set.a}–${set.b}${isTiebreakSet(set) ? ` (${set.tbA}–${set.tbB})` : ''}`)
    .join(', ');
}

/** `points` is the match's pointsAwarded or pendingPoints. */
export function getPlayerPoints(points, match, playerId) {
  return match.winnerId === playerId ? points.winner : points.loser;
}
