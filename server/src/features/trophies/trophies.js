import { getCurrentStreak, getLongestWinStreak } from '../stats/streaks.js';

export const TROPHIES = [
  { code: 'first_match', title: 'First match', rule: 'matches_played', threshold: 1 },
  { code: 'played_10', title: '10 played', rule: 'matches_played', threshold: 10 },
  { code: 'played_50', title: '50 played', rule: 'matches_played', threshold: 50 },
  { code: 'played_100', title: '100 played', rule: 'matches_played', threshold: 100 },
  { code: 'wins_10', title: '10 wins', rule: 'wins', threshold: 10 },
  { code: 'wins_25', title: '25 wins', rule: 'wins', threshold: 25 },
  { code: 'streak_5', title: '5-win streak', rule: 'streak', threshold: 5 },
];

/** Returns the value of each trophy rule. Only the current streak can still grow. */
export function calculateTrophyProgress(outcomes) {
  const streak = getCurrentStreak(outcomes);
  return {
    matches_played: outcomes.length,
    wins: outcomes.filter(Boolean).length,
    streak: streak?.isWin ? streak.matchCount : 0,
  };
}

export function listEarnedTrophyCodes(outcomes) {
  // A match that is validated late can complete a streak that a later match has already ended.
  const values = { ...calculateTrophyProgress(outcomes), streak: getLongestWinStreak(outcomes) };
  return TROPHIES.filter(({ rule, threshold }) => values[rule] >= threshold).map(
    ({ code }) => code,
  );
}
