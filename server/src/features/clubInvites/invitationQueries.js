import { queryRow, queryRows } from '../../database/query.js';
import { serializeListedEntries } from '../members/listedIdentity.js';
import { buildNameBindings, buildNameCondition } from '../players/nameSearch.js';

const PENDING_CONDITION = "club_id = :clubId AND state = 'pending'";

const ENTRIES_SQL = `jsonb_to_recordset(:entries)
  AS e(id uuid, code text, "listedName" text, "memberNumber" text, "searchText" text)`;

/** An entry is `{ code, listedName, memberNumber }`. */
export function insertInvitations(db, { clubId, adminId, entries, expiresAt, now }) {
  return queryRows(
    db,
    `INSERT INTO club_invitations (club_id, code, listed_name, member_number, listed_search_text,
       invited_by, expires_at, created_at)
     SELECT :clubId, e.code, e."listedName", e."memberNumber", e."searchText",
       :adminId, :expiresAt, :now
     FROM ${ENTRIES_SQL}
     RETURNING *`,
    { clubId, adminId, entries: serializeListedEntries(entries), expiresAt, now },
  );
}

/** An entry is `{ id, listedName, memberNumber }`. */
export async function updateInvitationNumbers(db, { entries }) {
  await queryRows(
    db,
    `UPDATE club_invitations i
     SET member_number = e."memberNumber", listed_search_text = e."searchText"
     FROM ${ENTRIES_SQL}
     WHERE i.id = e.id`,
    { entries: serializeListedEntries(entries) },
  );
}

export function updateInvitationExpiry(db, { clubId, invitationIds, expiresAt }) {
  return queryRows(
    db,
    `UPDATE club_invitations SET expires_at = :expiresAt
     WHERE ${PENDING_CONDITION} AND id = ANY(:invitationIds)
     RETURNING *`,
    { clubId, invitationIds, expiresAt },
  );
}

/** Sets `state` (used or revoked) and erases the personal data. Returns the closed rows. */
export function closeInvitations(db, { clubId, invitationIds, state }) {
  return queryRows(
    db,
    `UPDATE club_invitations
     SET state = :state, listed_name = '', member_number = NULL, listed_search_text = ''
     WHERE ${PENDING_CONDITION} AND id = ANY(:invitationIds)
     RETURNING id`,
    { clubId, invitationIds, state },
  );
}

export function findPendingInvitation(db, { clubId, invitationId }) {
  return queryRow(
    db,
    `SELECT * FROM club_invitations WHERE ${PENDING_CONDITION} AND id = :invitationId`,
    { clubId, invitationId },
  );
}

export function listInvitationPage(db, { clubId, name, after, limit }) {
  return queryRows(
    db,
    `SELECT id, code, listed_name, member_number, listed_search_text, expires_at
     FROM club_invitations
     WHERE ${PENDING_CONDITION}
       ${name ? `AND ${buildNameCondition('listed_search_text')}` : ''}
       ${after ? 'AND (listed_search_text, id) > (:afterName, :afterId)' : ''}
     ORDER BY listed_search_text, id
     LIMIT :limit + 1`,
    { clubId, ...buildNameBindings(name ?? ''), afterName: after?.[0], afterId: after?.[1], limit },
  );
}

export function listAllInvitations(db, { clubId }) {
  return queryRows(
    db,
    `SELECT id, code, listed_name, member_number, expires_at, created_at
     FROM club_invitations
     WHERE ${PENDING_CONDITION}
     ORDER BY listed_search_text, id`,
    { clubId },
  );
}

/**
 * Finds a personal invitation or a club's join code, with the standing of `viewerId` (nullable)
 * in that club. The invitation's columns are null for a join code.
 */
export function findInviteByCode(db, { code, viewerId }) {
  return queryRow(
    db,
    `SELECT c.id AS club_id, c.name AS club_name, c.city, c.time_zone,
       i.id AS invitation_id, i.state, i.listed_name, i.member_number, i.invited_by, i.expires_at,
       CASE
         WHEN EXISTS (SELECT FROM memberships WHERE club_id = c.id AND user_id = :viewerId)
           THEN 'member'
         WHEN EXISTS (SELECT FROM join_requests WHERE club_id = c.id AND user_id = :viewerId)
           THEN 'requested'
         ELSE 'none'
       END AS membership
     FROM (
       SELECT club_id, id AS invitation_id FROM club_invitations WHERE code = :code
       UNION ALL
       SELECT id, NULL FROM clubs WHERE join_code = :code
     ) found
     JOIN clubs c ON c.id = found.club_id
     LEFT JOIN club_invitations i ON i.id = found.invitation_id`,
    { code, viewerId },
  );
}
