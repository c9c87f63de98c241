import { queryRow } from '../../database/query.js';
import { OUTCOMES_SQL } from '../results/historyQueries.js';

const TREND_MATCH_COUNT = 10;

function buildMatchRecordSql(condition) {
  return `json_build_object(
    'winCount', count(*) FILTER (WHERE is_win AND ${condition}),
    'lossCount', count(*) FILTER (WHERE NOT is_win AND ${condition}))`;
}

function buildSumRecordSql(winColumn, lossColumn) {
  return `json_build_object(
    'winCount', coalesce(sum(${winColumn}), 0), 'lossCount', coalesce(sum(${lossColumn}), 0))`;
}

export function aggregatePlayerResults(db, { playerId, viewerId }) {
  return queryRow(
    db,
    `SELECT
       ${OUTCOMES_SQL} AS outcomes,
       ${buildSumRecordSql('set_win_count', 'set_loss_count')} AS sets,
       ${buildSumRecordSql('tiebreak_win_count', 'tiebreak_loss_count')} AS tiebreaks,
       ${buildMatchRecordSql('has_deciding_set')} AS deciding_sets,
       ${buildMatchRecordSql('has_lost_first_set')} AS after_losing_first_set,
       ${buildMatchRecordSql('opponent_id = :viewerId')} AS against_viewer,
       json_build_object(
         'amateur', ${buildMatchRecordSql("opponent_level = 'amateur'")},
         'semi_pro', ${buildMatchRecordSql("opponent_level = 'semi_pro'")},
         'pro', ${buildMatchRecordSql("opponent_level = 'pro'")}
       ) AS by_opponent_level,
       (
         SELECT coalesce(json_agg(
           json_build_object('matchId', match_id, 'isWin', is_win, 'points', points)
           ORDER BY scheduled_at, match_id), '[]')
         FROM (
           SELECT * FROM player_results WHERE user_id = :playerId
           ORDER BY scheduled_at DESC, match_id DESC
           LIMIT ${TREND_MATCH_COUNT}
         ) latest
       ) AS trend
     FROM player_results
     WHERE user_id = :playerId`,
    { playerId, viewerId },
  );
}
