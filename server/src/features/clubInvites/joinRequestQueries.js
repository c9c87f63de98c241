import { queryRow, queryRows } from '../../database/query.js';
import { buildNameBindings, buildNameCondition } from '../players/nameSearch.js';
import { buildPlayerSummarySql } from '../players/playerSummary.js';

const JOIN_REQUESTS_SQL = `
  SELECT r.id, r.created_at, u.city, ${buildPlayerSummarySql('u')} AS player,
    ARRAY(
      SELECT json_build_object(
        'id', i.id, 'listedName', i.listed_name, 'memberNumber', i.member_number)
      FROM join_request_invitations link
      JOIN club_invitations i ON i.id = link.invitation_id AND i.state = 'pending'
      WHERE link.join_request_id = r.id
      ORDER BY i.listed_search_text
    ) AS matching_invitations
  FROM join_requests r
  JOIN users u ON u.id = r.user_id
  WHERE r.club_id = :clubId`;

/** Returns `{ id, isOnlyRequest }`. The subquery does not see the inserted row. */
export function insertJoinRequest(db, { clubId, userId, now }) {
  return queryRow(
    db,
    `INSERT INTO join_requests (club_id, user_id, created_at) VALUES (:clubId, :userId, :now)
     RETURNING id, NOT EXISTS (SELECT FROM join_requests WHERE club_id = :clubId) AS is_only_request`,
    { clubId, userId, now },
  );
}

/** A link is `{ joinRequestId, invitationId }`. */
export async function insertInvitationLinks(db, { links }) {
  await queryRows(
    db,
    `INSERT INTO join_request_invitations (join_request_id, invitation_id)
     SELECT * FROM jsonb_to_recordset(:links) AS link("joinRequestId" uuid, "invitationId" uuid)`,
    { links: JSON.stringify(links) },
  );
}

export async function deleteJoinRequests(db, { clubId, userIds }) {
  await db('joinRequests').where({ clubId }).whereIn('userId', userIds).delete();
}

export async function deleteUserJoinRequests(db, { userId }) {
  await db('joinRequests').where({ userId }).delete();
}

export function findJoinRequest(db, { clubId, requestId }) {
  return queryRow(db, `${JOIN_REQUESTS_SQL} AND r.id = :requestId`, { clubId, requestId });
}

export function listAllJoinRequests(db, { clubId }) {
  return queryRows(db, JOIN_REQUESTS_SQL, { clubId });
}

export function listJoinRequestPage(db, { clubId, name, after, limit }) {
  return queryRows(
    db,
    `${JOIN_REQUESTS_SQL}
       ${name ? `AND ${buildNameCondition('u.search_name')}` : ''}
       ${after ? 'AND (r.created_at, r.id) < (:afterTime, :afterId)' : ''}
     ORDER BY r.created_at DESC, r.id DESC
     LIMIT :limit + 1`,
    { clubId, ...buildNameBindings(name ?? ''), afterTime: after?.[0], afterId: after?.[1], limit },
  );
}

export function listUserJoinRequestPage(db, { userId, after, limit }) {
  return queryRows(
    db,
    `SELECT r.id, r.created_at, c.name AS club_name
     FROM join_requests r
     JOIN clubs c ON c.id = r.club_id
     WHERE r.user_id = :userId ${after ? 'AND (r.created_at, r.id) < (:afterTime, :afterId)' : ''}
     ORDER BY r.created_at DESC, r.id DESC
     LIMIT :limit + 1`,
    { userId, afterTime: after?.[0], afterId: after?.[1], limit },
  );
}
