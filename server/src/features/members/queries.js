import { queryRow, queryRows } from '../../database/query.js';
import { buildNameBindings, buildNameCondition } from '../players/nameSearch.js';
import { buildPlayerSummarySql } from '../players/playerSummary.js';
import { serializeListedEntries } from './listedIdentity.js';

const MEMBERS_SQL = `
  SELECT u.id, u.display_name, u.level, u.status, u.city,
    m.is_admin, m.listed_name, m.member_number, m.added_at, m.player_search_name,
    ${buildPlayerSummarySql('adder')} AS added_by
  FROM memberships m
  JOIN users u ON u.id = m.user_id
  LEFT JOIN users adder ON adder.id = m.added_by
  WHERE m.club_id = :clubId`;

const MEMBER_SEARCH_TEXT_SQL = "(m.player_search_name || ' ' || m.listed_search_text)";

const ENTRIES_SQL = `jsonb_to_recordset(:entries)
  AS e("userId" uuid, "addedBy" uuid, "listedName" text, "memberNumber" text, "searchText" text)`;

/**
 * Inserts the memberships that do not exist yet and returns their user ids.
 * An entry is `{ userId, addedBy?, listedName?, memberNumber? }`.
 */
export async function insertMemberships(db, { clubId, entries, now }) {
  const rows = await queryRows(
    db,
    `INSERT INTO memberships (club_id, user_id, listed_name, member_number, listed_search_text,
       player_search_name, added_by, added_at)
     SELECT :clubId, u.id, e."listedName", e."memberNumber", e."searchText",
       u.search_name, e."addedBy", :now
     FROM ${ENTRIES_SQL}
     JOIN users u ON u.id = e."userId" AND u.status IN ('active', 'suspended')
     ON CONFLICT DO NOTHING
     RETURNING user_id`,
    { clubId, entries: serializeListedEntries(entries), now },
  );
  return rows.map((row) => row.userId);
}

/** An entry is `{ userId, listedName, memberNumber }`. */
export async function updateListedIdentities(db, { clubId, entries }) {
  await queryRows(
    db,
    `UPDATE memberships m
     SET listed_name = e."listedName", member_number = e."memberNumber",
       listed_search_text = e."searchText"
     FROM ${ENTRIES_SQL}
     WHERE m.club_id = :clubId AND m.user_id = e."userId"`,
    { clubId, entries: serializeListedEntries(entries) },
  );
}

/** Returns the number of changed rows: 0 when `isAdmin` already has that value. */
export function updateAdminFlag(db, { clubId, userId, isAdmin }) {
  return db('memberships').where({ clubId, userId, isAdmin: !isAdmin }).update({ isAdmin });
}

export async function deleteMembership(db, { clubId, userId }) {
  await db('memberships').where({ clubId, userId }).delete();
}

export async function insertDeparture(db, { clubId, userId }) {
  await db('clubDepartures').insert({ clubId, userId });
}

export async function deleteDepartures(db, { clubId, userIds }) {
  await db('clubDepartures').where({ clubId }).whereIn('userId', userIds).delete();
}

export async function deleteUserMemberships(db, { userId }) {
  await db('memberships').where({ userId }).delete();
  await db('clubDepartures').where({ userId }).delete();
}

export function findMember(db, { clubId, userId }) {
  return queryRow(db, `${MEMBERS_SQL} AND m.user_id = :userId`, { clubId, userId });
}

/** The subquery selects the page from the name index alone, however many members it passes over. */
export function listMemberPage(db, { clubId, name, after, limit }) {
  return queryRows(
    db,
    `${MEMBERS_SQL} AND m.user_id = ANY (ARRAY(
       SELECT m.user_id FROM memberships m
       WHERE m.club_id = :clubId
         ${name ? `AND ${buildNameCondition(MEMBER_SEARCH_TEXT_SQL)}` : ''}
         ${after ? 'AND (m.player_search_name, m.user_id) > (:afterName, :afterId)' : ''}
       ORDER BY m.player_search_name, m.user_id
       LIMIT :limit + 1))
     ORDER BY m.player_search_name, m.user_id`,
    { clubId, ...buildNameBindings(name ?? ''), afterName: after?.[0], afterId: after?.[1], limit },
  );
}

export function listAllMembers(db, { clubId }) {
  return queryRows(
    db,
    `SELECT m.user_id AS id, u.display_name, u.search_name,
       m.is_admin, m.listed_name, m.member_number, m.added_at
     FROM memberships m
     JOIN users u ON u.id = m.user_id
     WHERE m.club_id = :clubId
     ORDER BY m.player_search_name, m.user_id`,
    { clubId },
  );
}

export async function listAdminIds(db, { clubId }) {
  const rows = await db('memberships').select('userId').where({ clubId, isAdmin: true });
  return rows.map((row) => row.userId);
}
