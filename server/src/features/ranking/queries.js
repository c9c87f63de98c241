import { queryRow, queryRows } from '../../database/query.js';
import { buildRadiusBindings } from '../../utils/geo.js';
import { NEARBY_CITIES_SQL } from '../cities/queries.js';

// A scope is a set of values of one users column; each value is one range of a ranking index.
// `groupsSql` selects the ranking_counts groups that hold the same players.
const SCOPES = {
  all: {
    column: 'level',
    valuesSql: `VALUES ('amateur'), ('semi_pro'), ('pro')`,
    groupsSql: `VALUES ('all')`,
  },
  level: { column: 'level', valuesSql: 'VALUES (:level)', groupsSql: 'VALUES (:level)' },
  radius: {
    column: 'city_id',
    valuesSql: `SELECT id FROM (${NEARBY_CITIES_SQL}) nearby`,
    groupsSql: `SELECT CAST(id AS text) FROM (${NEARBY_CITIES_SQL}) nearby`,
  },
};

const BETTER_TOTALS_SQL = `ranking_counts
  WHERE ranking_group = scope_groups.name AND (points, win_count) > (:points, :winCount)`;

const RANK_SQL = `
  SELECT coalesce(sum(ahead.player_count), 0) + 1 AS rank
  FROM scope_groups,
    LATERAL (SELECT sum(player_count) AS player_count FROM ${BETTER_TOTALS_SQL}) ahead`;

function buildScopeBindings(scope, viewer) {
  return scope === 'radius' ? buildRadiusBindings(viewer) : { level: viewer.level };
}

/**
 * Lists the `rowCount` players of the viewer's `scope` that follow `after`, which is
 * `[points, winCount, id]` or null. With `isAscending`, lists those that precede it, nearest first.
 */
export function listScopePlayers(db, { viewer, scope, after, rowCount, isAscending = false }) {
  const [afterPoints, afterWinCount, afterId] = after ?? [];
  const [direction, operator] = isAscending ? ['ASC', '>'] : ['DESC', '<'];
  const orderSql = `ORDER BY points ${direction}, win_count ${direction}, id ${direction}`;
  const afterSql = `(points, win_count, id) ${operator} (:afterPoints, :afterWinCount, :afterId)`;
  // With a plain `LIMIT :rowCount`, PostgreSQL plans the prepared statement again on every call.
  const limitSql = 'LIMIT (SELECT CAST(:rowCount AS integer))';
  return queryRows(
    db,
    `SELECT id, points, win_count, display_name, level, status
     FROM users
     WHERE id = ANY (ARRAY(
       SELECT id FROM (${SCOPES[scope].valuesSql}) scope_values (value), LATERAL (
         SELECT id, points, win_count FROM users
         WHERE status = 'active' AND ${SCOPES[scope].column} = scope_values.value
           ${after ? `AND ${afterSql}` : ''}
         ${orderSql} ${limitSql}
       ) candidates
       ${orderSql} ${limitSql}
     ))
     ${orderSql}`,
    { afterPoints, afterWinCount, afterId, rowCount, ...buildScopeBindings(scope, viewer) },
  );
}

function queryScopeCounts(db, sql, { player, viewer, scope }) {
  return queryRow(db, `WITH scope_groups (name) AS (${SCOPES[scope].groupsSql}) ${sql}`, {
    points: player.points,
    winCount: player.winCount,
    ...buildScopeBindings(scope, viewer),
  });
}

/** Returns the rank of `player` in the viewer's `scope`. */
export async function calculateRank(db, { player, viewer, scope }) {
  const { rank } = await queryScopeCounts(db, RANK_SQL, { player, viewer, scope });
  return rank;
}

/**
 * Returns the `rank` of `player`, the `tiedCount` of players who have it, and the next better total
 * as `nextTotal: { points, playerCount }`, which is null at rank 1.
 */
export function calculateStanding(db, { player, viewer, scope }) {
  return queryScopeCounts(
    db,
    `SELECT
       (${RANK_SQL}) AS rank,
       (
         SELECT coalesce(sum(player_count), 0) FROM scope_groups
         JOIN ranking_counts ON ranking_group = scope_groups.name
         WHERE points = :points AND win_count = :winCount
       ) AS tied_count,
       (
         SELECT json_build_object('points', points, 'playerCount', sum(player_count))
         FROM scope_groups, LATERAL (
           SELECT points, win_count, player_count FROM ${BETTER_TOTALS_SQL} AND player_count > 0
           ORDER BY points, win_count LIMIT 1
         ) next_totals
         GROUP BY points, win_count
         ORDER BY points, win_count LIMIT 1
       ) AS next_total`,
    { player, viewer, scope },
  );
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
