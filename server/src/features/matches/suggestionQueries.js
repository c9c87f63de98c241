import { queryRows } from '../../database/query.js';
import { buildVisibleUserCondition } from '../players/visibility.js';
import { buildPlayerMatchesSql } from './playerMatchesSql.js';

const RECENT_MATCH_COUNT = 30;

// Matches whose terms the player chose or agreed to.
const IS_AGREED = `m.state NOT IN ('declined', 'cancelled')
  AND (m.state <> 'invited' OR m.creator_id = :userId)`;

function buildRecentMatchesSql(condition) {
  return buildPlayerMatchesSql({ condition, direction: 'DESC', limit: RECENT_MATCH_COUNT });
}

/** Selects the `scheduled_at` values of `listBusyTimes`, and takes the same bindings. */
export const BUSY_TIMES_SQL = `SELECT scheduled_at FROM (${buildPlayerMatchesSql({
  condition: `m.scheduled_at > :since AND m.state = ANY(:states)
    AND (m.state = 'accepted' OR (m.state = 'invited' AND m.expires_at > :now))`,
})}) m`;

/** Lists the start times of a player's invitations and accepted matches after `since`. */
export async function listBusyTimes(db, { userId, since, now, states }) {
  const rows = await queryRows(db, BUSY_TIMES_SQL, { userId, since, now, states });
  return rows.map((row) => row.scheduledAt);
}

const OPPONENT_TIMES_SQL = `SELECT scheduled_at FROM (${buildPlayerMatchesSql({
  playerIdSql: ':opponentId',
  condition: `m.scheduled_at > :since AND m.state = 'accepted'`,
})}) m`;

/** Lists the busy times of the user, and the start times of the opponent's accepted matches. */
export async function listTimesToAvoid(db, { userId, opponentId, since, now }) {
  const rows = await queryRows(
    db,
    opponentId ? `${BUSY_TIMES_SQL} UNION ALL ${OPPONENT_TIMES_SQL}` : BUSY_TIMES_SQL,
    { userId, opponentId, since, now, states: ['invited', 'accepted'] },
  );
  return rows.map((row) => row.scheduledAt);
}

/**
 * Lists recent places and formats: those used with `opponentId` first, then newest first. A booked
 * court counts as its club.
 */
export function listRecentMatchTerms(db, { userId, opponentId = null }) {
  const hasOpponentSql = '(:opponentId IN (m.creator_id, m.opponent_id)) IS TRUE';
  const conditions = opponentId ? [IS_AGREED, `${IS_AGREED} AND ${hasOpponentSql}`] : [IS_AGREED];
  const matchesSql = conditions
    .map((condition) => `(${buildRecentMatchesSql(condition)})`)
    .join(' UNION ALL ');
  return queryRows(
    db,
    `SELECT m.format, COALESCE(club.name, m.place) AS place
     FROM (${matchesSql}) m
     LEFT JOIN bookings booking ON booking.id = m.booking_id
     LEFT JOIN clubs club ON club.id = booking.club_id
     ORDER BY ${hasOpponentSql} DESC, m.created_at DESC, m.scheduled_at DESC`,
    { userId, opponentId },
  );
}

export function listRecentOpponents(db, { userId, limit }) {
  return queryRows(
    db,
    `SELECT u.id, u.display_name, u.level, u.status
     FROM (${buildRecentMatchesSql(IS_AGREED)}) m
     JOIN users u
       ON u.id = CASE WHEN m.creator_id = :userId THEN m.opponent_id ELSE m.creator_id END
     WHERE ${buildVisibleUserCondition('u', ':userId')}
     GROUP BY u.id ORDER BY max(m.scheduled_at) DESC, u.id LIMIT :limit`,
    { userId, limit },
  );
}

export function listFriendsToInvite(db, { userId, limit }) {
  return queryRows(
    db,
    `SELECT u.id, u.display_name, u.level, u.status
     FROM friendships f JOIN users u ON u.id = f.friend_id
     WHERE f.user_id = :userId AND f.state = 'accepted' AND u.status = 'active'
     ORDER BY f.friend_id LIMIT :limit`,
    { userId, limit },
  );
}
