// `outcomes` holds one boolean per validated match, true for a win, in scheduledAt order.

/** Returns the run of equal outcomes that ends at the latest match, or null with no matches. */
export function getCurrentStreak(outcomes) {
  if (outcomes.length === 0) {
    return null;
  }
  const isWin = outcomes.at(-1);
  return { isWin, matchCount: outcomes.length - 1 - outcomes.lastIndexOf(!isWin) };
}

export function getLongestWinStreak(outcomes) {
  let longestStreak = 0;
  let streak = 0;
  for (const isWin of outcomes) {
    streak = isWin ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}
