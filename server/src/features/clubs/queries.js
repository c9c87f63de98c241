import { queryRow, queryRows } from '../../database/query.js';

const MEMBER_CLUBS_SQL = `
  SELECT c.id, c.name, c.address, c.city, c.lat, c.lon, c.time_zone, c.created_at,
    m.is_admin, m.member_number, m.added_at AS member_since,
    ARRAY(SELECT a.user_id FROM memberships a WHERE a.club_id = c.id AND a.is_admin) AS admin_ids
  FROM memberships m
  JOIN clubs c ON c.id = m.club_id
  WHERE m.user_id = :userId`;

export async function insertClub(db, club) {
  const [insertedClub] = await db('clubs').insert(club).returning('*');
  return insertedClub;
}

export async function updateClubRow(db, { clubId, changes }) {
  await db('clubs').where({ id: clubId }).update(changes);
}

/** Serializes a club's registration writes. NO KEY lets bookings and events still reference it. */
export function lockClub(db, { clubId }) {
  return queryRow(db, 'SELECT * FROM clubs WHERE id = :clubId FOR NO KEY UPDATE', { clubId });
}

/** Returns the clubs row with `isAdmin`, which is null when `userId` is not a member. */
export function findClubWithRole(db, { clubId, userId }) {
  return queryRow(
    db,
    `SELECT c.*, m.is_admin
     FROM clubs c
     LEFT JOIN memberships m ON m.club_id = c.id AND m.user_id = :userId
     WHERE c.id = :clubId`,
    { clubId, userId },
  );
}

export function findMemberClub(db, { clubId, userId }) {
  return queryRow(db, `${MEMBER_CLUBS_SQL} AND c.id = :clubId`, { clubId, userId });
}

export function listMemberClubs(db, { userId, after, limit }) {
  return queryRows(
    db,
    `${MEMBER_CLUBS_SQL} ${after ? 'AND (c.name, c.id) > (:afterName, :afterId)' : ''}
     ORDER BY c.name, c.id
     LIMIT :limit + 1`,
    { userId, afterName: after?.[0], afterId: after?.[1], limit },
  );
}

export function countRegistrations(db, { clubId, now }) {
  return queryRow(
    db,
    `SELECT (SELECT count(*) FROM memberships WHERE club_id = :clubId) AS member_count,
       (SELECT count(*) FROM join_requests WHERE club_id = :clubId) AS join_request_count,
       count(*) AS invitation_count,
       count(*) FILTER (WHERE expires_at <= :now) AS expired_invitation_count
     FROM club_invitations
     WHERE club_id = :clubId AND state = 'pending'`,
    { clubId, now },
  );
}

export function listClubsWithAdmins(db) {
  return queryRows(
    db,
    `SELECT c.id, c.name, c.city,
       (SELECT count(*) FROM memberships WHERE club_id = c.id) AS member_count,
       ARRAY(
         SELECT json_build_object('id', u.id, 'displayName', u.display_name)
         FROM memberships m
         JOIN users u ON u.id = m.user_id
         WHERE m.club_id = c.id AND m.is_admin
       ) AS admins
     FROM clubs c
     ORDER BY c.name, c.id`,
    {},
  );
}
