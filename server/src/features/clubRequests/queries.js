import { queryRow, queryRows } from '../../database/query.js';

const REQUESTS_WITH_REQUESTER_SQL = `
  SELECT r.*, u.display_name AS requester_name, u.locale AS requester_locale,
    u.time_zone AS requester_time_zone, c.country_code
  FROM club_requests r
  JOIN users u ON u.id = r.user_id
  LEFT JOIN cities c ON c.id = r.city_id`;

/** Returns undefined when the user already has a pending request. */
export async function insertClubRequest(db, clubRequest) {
  const [row] = await db('clubRequests').insert(clubRequest).onConflict().ignore().returning('*');
  return row;
}

export async function updateClubRequest(db, { requestId, changes }) {
  await db('clubRequests').where({ id: requestId }).update(changes);
}

export async function deleteUserClubRequests(db, { userId }) {
  await db('clubRequests').where({ userId }).delete();
}

export function lockClubRequest(db, { requestId }) {
  return queryRow(db, `${REQUESTS_WITH_REQUESTER_SQL} WHERE r.id = :requestId FOR UPDATE OF r`, {
    requestId,
  });
}

export function listClubRequestsByState(db, { states }) {
  return queryRows(
    db,
    `${REQUESTS_WITH_REQUESTER_SQL} WHERE r.state = ANY(:states) ORDER BY r.sequence_number`,
    { states },
  );
}

export function listUserClubRequestPage(db, { userId, after, limit }) {
  return queryRows(
    db,
    `SELECT * FROM club_requests
     WHERE user_id = :userId ${after ? 'AND sequence_number < :afterNumber' : ''}
     ORDER BY sequence_number DESC
     LIMIT :limit + 1`,
    { userId, afterNumber: after?.[0], limit },
  );
}
