const LEVELS = ['amateur', 'semi_pro', 'pro'];
const WIN_POINTS = 10;
const LOSS_POINTS = 3;
const HIGHER_LEVEL_BONUS_POINTS = 5;

/** Returns `{ winner, loser }`, using the levels that `match` stored at acceptance. */
export function calculateMatchPoints(match, winnerId) {
  const [winnerLevel, loserLevel] =
    winnerId === match.creatorId
      ? [match.creatorLevel, match.opponentLevel]
      : [match.opponentLevel, match.creatorLevel];
  const hasBeatenHigherLevel = LEVELS.indexOf(loserLevel) > LEVELS.indexOf(winnerLevel);
  return {
    winner: WIN_POINTS + (hasBeatenHigherLevel ? HIGHER_LEVEL_BONUS_POINTS : 0),
    loser: LOSS_POINTS,
  };
}
