import { queryRow, queryRows } from '../../database/query.js';

export async function insertMatch(db, fields) {
  const [match] = await db('matches').insert(fields).returning('*');
  return match;
}

export async function updateMatch(db, { matchId, ...fields }) {
  const [match] = await db('matches').where({ id: matchId }).update(fields).returning('*');
  return match;
}

export function findMatchForUpdate(db, { matchId }) {
  return queryRow(db, 'SELECT * FROM matches WHERE id = :matchId FOR UPDATE', { matchId });
}

export function findMatchByIdempotencyKey(db, { creatorId, idempotencyKey }) {
  return queryRow(
    db,
    'SELECT * FROM matches WHERE creator_id = :creatorId AND idempotency_key = :idempotencyKey',
    { creatorId, idempotencyKey },
  );
}

/** Takes an advisory lock that is held until the transaction ends. */
export async function acquireInvitationLock(db, { creatorId }) {
  await queryRow(db, 'SELECT pg_advisory_xact_lock(hashtextextended(:lockName, 0))', {
    lockName: `invitations:${creatorId}`,
  });
}

export async function countUnansweredInvitations(db, { creatorId, now }) {
  const { count } = await queryRow(
    db,
    `SELECT count(*) FROM matches
     WHERE creator_id = :creatorId AND state = 'invited' AND expires_at > :now`,
    { creatorId, now },
  );
  return count;
}

/** Counts the invitations to one opponent that were declined or withdrawn after `since`. */
export async function countRefusedInvitations(db, { creatorId, opponentId, since }) {
  const { count } = await queryRow(
    db,
    `SELECT count(*) FROM matches
     WHERE creator_id = :creatorId AND opponent_id = :opponentId
       AND accepted_at IS NULL AND closed_by IS NOT NULL AND closed_at > :since`,
    { creatorId, opponentId, since },
  );
  return count;
}

/** Locks a player's invitations and accepted matches, optionally only those with one player. */
export function listMatchesWithoutResultForUpdate(db, { userId, otherUserId }) {
  return queryRows(
    db,
    `SELECT * FROM matches
     WHERE (creator_id = :userId OR opponent_id = :userId) AND state IN ('invited', 'accepted')
       ${otherUserId ? 'AND (creator_id = :otherUserId OR opponent_id = :otherUserId)' : ''}
     ORDER BY id FOR UPDATE`,
    { userId, ...(otherUserId && { otherUserId }) },
  );
}

export function detachBookings(db, { bookingIds }) {
  return queryRows(
    db,
    `UPDATE matches SET booking_id = NULL, place = NULL
     FROM matches previous
     WHERE previous.id = matches.id AND matches.booking_id = ANY(:bookingIds)
     RETURNING matches.*, previous.place AS previous_place`,
    { bookingIds },
  );
}

export async function deleteMatchNotes(db, { creatorId }) {
  await db('matches').where({ creatorId }).whereNotNull('note').update({ note: null });
}
