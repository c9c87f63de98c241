import { queryRow, queryRows } from '../../database/query.js';
import { buildRadiusBindings } from '../../utils/geo.js';
import { NEARBY_CITIES_SQL } from '../cities/queries.js';
import { buildPlayerSummarySql } from '../players/playerSummary.js';

// A scope is a set of groups. A group is a value of users.level or users.city_id, and is one range
// of a ranking index and of ranking_counts.
const SCOPES = {
  all: { column: 'level', groupsSql: `VALUES ('amateur'), ('semi_pro'), ('pro')` },
  level: { column: 'level', groupsSql: 'VALUES (:level)' },
  radius: { column: 'city_id', groupsSql: `SELECT id FROM (${NEARBY_CITIES_SQL}) nearby` },
};

function buildScopeBindings(scope, viewer) {
  return scope === 'radius' ? buildRadiusBindings(viewer) : { level: viewer.level };
}

/** Selects the `:rowCount` players of the scope that follow `start` in the given direction. */
function buildPlayersSql({ scope, hasStart, isAscending }) {
  const direction = isAscending ? 'ASC' : 'DESC';
  const orderSql = `ORDER BY points ${direction}, win_count ${direction}, id ${direction}`;
  const startSql = `(points, win_count, id) ${isAscending ? '>' : '<'}
    (:startPoints, :startWinCount, :startId)`;
  return `
    SELECT candidate.* FROM ranking_groups g, LATERAL (
      SELECT id, points, win_count FROM users
      WHERE status = 'active' AND ${SCOPES[scope].column} = g.value
        ${hasStart ? `AND ${startSql}` : ''}
      ${orderSql} LIMIT :rowCount
    ) candidate
    ${orderSql} LIMIT :rowCount`;
}

function buildStartBindings(start) {
  const [startPoints, startWinCount, startId] = start ?? [];
  return { startPoints, startWinCount, startId };
}

/**
 * Returns up to `limit + 1` ranked players after `after` (`[points, winCount, id]` or null), and
 * one more row with `isViewerRow` for the viewer.
 */
export function listRankedPlayers(db, { viewer, scope, after, limit }) {
  return queryRows(
    db,
    `WITH ranking_groups (value) AS (${SCOPES[scope].groupsSql}),
     entries AS (
       SELECT page.*, false AS is_viewer_row
       FROM (${buildPlayersSql({ scope, hasStart: after !== null, isAscending: false })}) page
       UNION ALL
       SELECT id, points, win_count, true FROM users WHERE id = :viewerId
     ),
     totals AS (
       SELECT c.points, c.win_count, sum(c.player_count) AS player_count
       FROM ranking_counts c
       WHERE c.ranking_group = ANY (ARRAY(SELECT CAST(value AS text) FROM ranking_groups))
         AND c.points >= (SELECT min(points) FROM entries)
         AND c.player_count > 0
       GROUP BY c.points, c.win_count
     ),
     standings AS (
       SELECT points, win_count,
         sum(player_count) OVER best_first - player_count + 1 AS rank,
         lag(points) OVER best_first AS next_points,
         lag(player_count) OVER best_first AS next_player_count
       FROM totals
       WINDOW best_first AS (ORDER BY points DESC, win_count DESC)
     )
     SELECT e.is_viewer_row, e.points, e.win_count, s.rank,
       s.rank - s.next_player_count AS next_rank,
       s.next_points - e.points AS points_to_next_rank,
       (SELECT ${buildPlayerSummarySql('u')} FROM users u WHERE u.id = e.id) AS player
     FROM entries e
     JOIN standings s USING (points, win_count)
     ORDER BY e.points DESC, e.win_count DESC, e.id DESC`,
    {
      viewerId: viewer.id,
      rowCount: limit + 1,
      ...buildScopeBindings(scope, viewer),
      ...buildStartBindings(after),
    },
  );
}

/** Lists the `rowCount` players that precede the viewer in the ranking, nearest first. */
export function listPrecedingPlayers(db, { viewer, scope, rowCount }) {
  return queryRows(
    db,
    `WITH ranking_groups (value) AS (${SCOPES[scope].groupsSql})
     ${buildPlayersSql({ scope, hasStart: true, isAscending: true })}`,
    {
      rowCount,
      ...buildScopeBindings(scope, viewer),
      ...buildStartBindings([viewer.points, viewer.winCount, viewer.id]),
    },
  );
}

/** Returns the rank of `player` in the viewer's `scope`. */
export async function calculateRank(db, { player, viewer, scope }) {
  const { rank } = await queryRow(
    db,
    `WITH ranking_groups (value) AS (${SCOPES[scope].groupsSql})
     SELECT coalesce(sum(player_count), 0) + 1 AS rank
     FROM ranking_counts
     WHERE ranking_group = ANY (ARRAY(SELECT CAST(value AS text) FROM ranking_groups))
       AND points >= :points
       AND (points > :points OR win_count > :winCount)`,
    { points: player.points, winCount: player.winCount, ...buildScopeBindings(scope, viewer) },
  );
  return rank;
}

/** Adds the player_results rows of `matchId` to the totals of its two players. */
export async function updatePlayerTotals(db, { matchId }) {
  // Lock in id order, so that concurrent validations that share players cannot deadlock.
  await queryRows(
    db,
    `SELECT id FROM users
     WHERE id IN (SELECT user_id FROM player_results WHERE match_id = :matchId)
     ORDER BY id FOR NO KEY UPDATE`,
    { matchId },
  );
  // One statement for both players, so that the ranking_counts trigger does one sorted upsert.
  await queryRows(
    db,
    `UPDATE users u
     SET points = u.points + p.points,
       match_count = u.match_count + 1,
       win_count = u.win_count + CAST(p.is_win AS integer)
     FROM player_results p
     WHERE p.match_id = :matchId AND p.user_id = u.id`,
    { matchId },
  );
}
