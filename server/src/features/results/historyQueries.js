import { queryRow, queryRows } from '../../database/query.js';
import { buildNameBindings, buildNameCondition } from '../players/nameSearch.js';
import { buildPlayerSummarySql } from '../players/playerSummary.js';

/** An aggregate over player_results: one boolean per match, true for a win, oldest first. */
export const OUTCOMES_SQL = `coalesce(array_agg(is_win ORDER BY scheduled_at, match_id), '{}')`;

export async function listOutcomes(db, { userId }) {
  const { outcomes } = await queryRow(
    db,
    `SELECT ${OUTCOMES_SQL} AS outcomes FROM player_results WHERE user_id = :userId`,
    { userId },
  );
  return outcomes;
}

/** `after` is the `[scheduledAt, matchId]` of the last row of the previous page, or null. */
export function listPlayerResults(db, { userId, opponentId, after, limit }) {
  const [afterScheduledAt, afterMatchId] = after ?? [];
  return queryRows(
    db,
    `SELECT p.match_id, p.scheduled_at, p.is_win, p.points, r.sets, m.creator_id,
       ${buildPlayerSummarySql('opponent')} AS opponent
     FROM (
       SELECT * FROM player_results
       WHERE user_id = :userId
         ${opponentId ? 'AND opponent_id = :opponentId' : ''}
         ${after ? 'AND (scheduled_at, match_id) < (:afterScheduledAt, :afterMatchId)' : ''}
       ORDER BY scheduled_at DESC, match_id DESC
       LIMIT :limit + 1
     ) p
     JOIN matches m ON m.id = p.match_id
     JOIN match_results r ON r.match_id = p.match_id
     JOIN users opponent ON opponent.id = p.opponent_id
     ORDER BY p.scheduled_at DESC, p.match_id DESC`,
    { userId, opponentId, afterScheduledAt, afterMatchId, limit },
  );
}

/** `after` is the `[matchCount, opponentId]` of the last row of the previous page, or null. */
export function listOpponentRecords(db, { userId, name, after, limit }) {
  const [afterMatchCount, afterOpponentId] = after ?? [];
  return queryRows(
    db,
    `SELECT ${buildPlayerSummarySql('u')} AS player, o.match_count, o.win_count,
       o.match_count - o.win_count AS loss_count
     FROM (
       SELECT opponent_id, count(*) AS match_count, count(*) FILTER (WHERE is_win) AS win_count
       FROM player_results
       WHERE user_id = :userId
       GROUP BY opponent_id
       ${after ? 'HAVING (count(*), opponent_id) < (:afterMatchCount, :afterOpponentId)' : ''}
       ORDER BY match_count DESC, opponent_id DESC
     ) o
     JOIN users u ON u.id = o.opponent_id
     ${name ? `WHERE ${buildNameCondition('u.search_name')}` : ''}
     ORDER BY o.match_count DESC, o.opponent_id DESC
     LIMIT :limit + 1`,
    { userId, afterMatchCount, afterOpponentId, limit, ...(name && buildNameBindings(name)) },
  );
}
