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

// Each `totalsSql` below is a `(points, win_count)` row value.
const PLAYER_TOTALS_SQL = '(:points, :winCount)';

function buildBetterTotalsSql(totalsSql) {
  return `ranking_counts
    WHERE ranking_group = scope_groups.name AND (points, win_count) > ${totalsSql}`;
}

function buildRankSql(totalsSql) {
  return `SELECT coalesce(sum(ahead.player_count), 0) + 1 AS rank
    FROM scope_groups,
      LATERAL (SELECT sum(player_count) AS player_count FROM ${buildBetterTotalsSql(totalsSql)}) ahead`;
}

const NEXT_TOTAL_SQL = `
  SELECT json_build_object('points', points, 'playerCount', sum(player_count))
  FROM scope_groups, LATERAL (
    SELECT points, win_count, player_count
    FROM ${buildBetterTotalsSql(PLAYER_TOTALS_SQL)} AND player_count > 0
    ORDER BY points, win_count LIMIT 1
  ) next_totals
  GROUP BY points, win_count
  ORDER BY points, win_count LIMIT 1`;

const FIRST_STANDING_SQL = `
  SELECT json_build_object(
    'rank', (${buildRankSql('(head.points, head.win_count)')}),
    'tiedCount', (
      SELECT sum(player_count) FROM scope_groups
      JOIN ranking_counts ON ranking_group = scope_groups.name
      WHERE points = head.points AND win_count = head.win_count))
  FROM (SELECT points, win_count FROM page ORDER BY points DESC, win_count DESC LIMIT 1) head`;

function buildScopeBindings(scope, viewer) {
  return scope === 'radius' ? buildRadiusBindings(viewer) : { level: viewer.level };
}

/** Selects the `:rowCount` players of `scope` in `direction`, after the sort key if there is one. */
function buildScopePlayersSql({ scope, hasSortKey, direction }) {
  const operator = direction === 'ASC' ? '>' : '<';
  const afterSql = `(points, win_count, id) ${operator} (:afterPoints, :afterWinCount, :afterId)`;
  // With a plain `LIMIT :rowCount`, PostgreSQL plans the prepared statement again on every call.
  const orderAndLimitSql = `ORDER BY points ${direction}, win_count ${direction}, id ${direction}
    LIMIT (SELECT CAST(:rowCount AS integer))`;
  return `SELECT candidates.* FROM (${SCOPES[scope].valuesSql}) scope_values (value), LATERAL (
      SELECT id, points, win_count FROM users
      WHERE status = 'active' AND ${SCOPES[scope].column} = scope_values.value
        ${hasSortKey ? `AND ${afterSql}` : ''}
      ${orderAndLimitSql}
    ) candidates
    ${orderAndLimitSql}`;
}

function buildPageBindings({ viewer, scope, after, rowCount }) {
  const [afterPoints, afterWinCount, afterId] = after ?? [];
  return { afterPoints, afterWinCount, afterId, rowCount, ...buildScopeBindings(scope, viewer) };
}

/** Lists `{ id, points, winCount }` of the players just above the sort key `after`, nearest first. */
export function listPrecedingPlayers(db, { viewer, scope, after, rowCount }) {
  return queryRows(
    db,
    buildScopePlayersSql({ scope, hasSortKey: true, direction: 'ASC' }),
    buildPageBindings({ viewer, scope, after, rowCount }),
  );
}

/**
 * Reads a page of the viewer's `scope` in one round trip. `after` is `[points, winCount, id]` or null.
 *
 * @returns The `players` that follow `after`; the `viewerRank`; the next better total as
 *   `nextTotal: { points, playerCount }`, null at rank 1; and, unless the page is the first or is
 *   empty, the `firstStanding: { rank, tiedCount }` of its first player.
 */
export function getRankingPage(db, { viewer, scope, after, rowCount }) {
  return queryRow(
    db,
    `WITH scope_groups (name) AS (${SCOPES[scope].groupsSql}),
     page AS (${buildScopePlayersSql({ scope, hasSortKey: after !== null, direction: 'DESC' })})
     SELECT
       (
         SELECT coalesce(json_agg(
           json_build_object('id', id, 'points', points, 'winCount', win_count,
             'displayName', display_name, 'level', level, 'status', status)
           ORDER BY points DESC, win_count DESC, id DESC), '[]')
         FROM users WHERE id = ANY (ARRAY(SELECT id FROM page))
       ) AS players,
       (${buildRankSql(PLAYER_TOTALS_SQL)}) AS viewer_rank,
       (${NEXT_TOTAL_SQL}) AS next_total,
       (${after ? FIRST_STANDING_SQL : 'NULL'}) AS first_standing`,
    {
      points: viewer.points,
      winCount: viewer.winCount,
      ...buildPageBindings({ viewer, scope, after, rowCount }),
    },
  );
}

/** Returns the rank of `player` in the viewer's `scope`. */
export async function calculateRank(db, { player, viewer, scope }) {
  const { rank } = await queryRow(
    db,
    `WITH scope_groups (name) AS (${SCOPES[scope].groupsSql}) ${buildRankSql(PLAYER_TOTALS_SQL)}`,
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
