import { queryRows } from '../../database/query.js';
import { buildNameBindings, buildNameCondition } from '../players/nameSearch.js';
import { buildListedUserJoin } from '../players/playerSummary.js';

const LISTED_FRIENDSHIPS_SQL = `
  SELECT u.id, u.status, u.display_name, u.level, u.city,
    f.state, f.is_received, f.friend_search_name, f.created_at
  FROM friendships f ${buildListedUserJoin('f.friend_id')}
  WHERE f.user_id = :userId AND u.status = 'active'`;

export function listFriendRows(db, { userId, name, after, rowCount }) {
  const [afterName, afterId] = after ?? [null, null];
  return queryRows(
    db,
    `${LISTED_FRIENDSHIPS_SQL} AND f.state = 'accepted'
       ${name ? `AND ${buildNameCondition('f.friend_search_name')}` : ''}
       ${after ? 'AND (f.friend_search_name, f.friend_id) > (:afterName, :afterId)' : ''}
     ORDER BY f.friend_search_name, f.friend_id LIMIT :rowCount`,
    { userId, afterName, afterId, rowCount, ...(name && buildNameBindings(name)) },
  );
}

/** Received requests come before sent ones, each newest first. */
export function listRequestRows(db, { userId, after, rowCount }) {
  const [afterIsReceived, afterCreatedAt, afterId] = after ?? [null, null, null];
  const afterCondition = `AND (f.is_received, f.created_at, f.friend_id)
    < (:afterIsReceived, :afterCreatedAt, :afterId)`;
  return queryRows(
    db,
    `${LISTED_FRIENDSHIPS_SQL} AND f.state = 'pending' ${after ? afterCondition : ''}
     ORDER BY f.is_received DESC, f.created_at DESC, f.friend_id DESC LIMIT :rowCount`,
    { userId, afterIsReceived, afterCreatedAt, afterId, rowCount },
  );
}

/** The given players in their order, each with the user's friendship columns or nulls. */
export function listPlayerRows(db, { userId, playerIds }) {
  return queryRows(
    db,
    `SELECT u.id, u.status, u.display_name, u.level, u.city, f.state, f.is_received
     FROM unnest(CAST(:playerIds AS uuid[])) WITH ORDINALITY listed (player_id, sort_order)
     ${buildListedUserJoin('listed.player_id')}
     LEFT JOIN LATERAL (
       SELECT state, is_received FROM friendships
       WHERE user_id = :userId AND friend_id = u.id LIMIT 1) f ON true
     ORDER BY listed.sort_order`,
    { userId, playerIds },
  );
}
