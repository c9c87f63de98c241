import { toPlayerSummary } from '../players/playerSummary.js';
import { getVisibleUser } from '../players/service.js';
import { getPlayerRank } from '../ranking/service.js';
import { listOpponents } from '../results/historyService.js';
import { aggregatePlayerResults } from './queries.js';
import { getCurrentStreak, getLongestWinStreak } from './streaks.js';

const MAX_FREQUENT_OPPONENT_COUNT = 10;
const MIN_FREQUENT_OPPONENT_MATCH_COUNT = 2;

export async function getPlayerStats(context, { playerId, viewer }) {
  const isOwnStats = playerId === viewer.id;
  const player = isOwnStats
    ? viewer
    : await getVisibleUser(context, { userId: playerId, viewerId: viewer.id });
  const [{ outcomes, againstViewer, ...records }, opponents, rank] = await Promise.all([
    aggregatePlayerResults(context.db, { playerId, viewerId: viewer.id }),
    listOpponents(context, { userId: playerId, limit: MAX_FREQUENT_OPPONENT_COUNT }),
    getPlayerRank(context, { player, viewer }),
  ]);

  const { points, matchCount, winCount } = player;
  return {
    player: toPlayerSummary(player),
    rank,
    points,
    matchCount,
    winCount,
    lossCount: matchCount - winCount,
    winPercent: matchCount === 0 ? 0 : Math.round((100 * winCount) / matchCount),
    currentStreak: getCurrentStreak(outcomes),
    longestWinStreak: getLongestWinStreak(outcomes),
    ...records,
    frequentOpponents: opponents.items.filter(
      (opponent) => opponent.matchCount >= MIN_FREQUENT_OPPONENT_MATCH_COUNT,
    ),
    headToHead: isOwnStats
      ? null
      : { viewerWinCount: againstViewer.lossCount, playerWinCount: againstViewer.winCount },
  };
}
