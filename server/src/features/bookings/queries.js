import { queryRow, queryRows } from '../../database/query.js';

const BOOKINGS_SQL = `
  SELECT b.id, b.user_id, b.club_id, clubs.name AS club_name, clubs.time_zone, b.court_id,
    courts.name AS court_name, courts.surface, b.starts_at AS start, b.ends_at AS "end", b.state,
    b.is_made_with_match, b.cancellation_reason, b.created_at, matches.id AS match_id,
    opponent.display_name AS opponent_name
  FROM bookings b
  JOIN clubs ON clubs.id = b.club_id
  JOIN courts ON courts.id = b.court_id
  LEFT JOIN matches ON matches.booking_id = b.id
  LEFT JOIN users opponent ON opponent.id = matches.opponent_id`;

export function findBooking(db, { bookingId }) {
  return queryRow(db, `${BOOKINGS_SQL} WHERE b.id = :bookingId`, { bookingId });
}

export function listBookingsByIds(db, { bookingIds }) {
  return queryRows(db, `${BOOKINGS_SQL} WHERE b.id = ANY(:bookingIds) ORDER BY b.starts_at`, {
    bookingIds,
  });
}

/** Lists the active bookings that have not started, at one club or at every club. */
export function listFutureBookings(db, { userId, clubId, now }) {
  return queryRows(
    db,
    `${BOOKINGS_SQL}
     WHERE b.user_id = :userId AND b.state = 'booked' AND b.starts_at > :now
       ${clubId ? 'AND b.club_id = :clubId' : ''}
     ORDER BY b.starts_at, b.id`,
    { userId, clubId, now },
  );
}

export function listUpcomingBookings(db, { userId, now, after, limit }) {
  const [afterStart, afterId] = after ?? [];
  // A slot lasts at most 2 hours, so the bound on starts_at limits the index scan and drops no row.
  return queryRows(
    db,
    `${BOOKINGS_SQL}
     WHERE b.user_id = :userId AND b.state = 'booked' AND b.ends_at > :now
       AND b.starts_at > CAST(:now AS timestamptz) - interval '2 hours'
       ${after ? 'AND (b.starts_at, b.id) > (:afterStart, :afterId)' : ''}
     ORDER BY b.starts_at, b.id
     LIMIT :limit + 1`,
    { userId, now, afterStart, afterId, limit },
  );
}

export function listPastBookings(db, { userId, now, after, limit }) {
  const [afterStart, afterId] = after ?? [];
  return queryRows(
    db,
    `${BOOKINGS_SQL}
     WHERE b.user_id = :userId AND (b.state = 'cancelled' OR b.ends_at <= :now)
       ${after ? 'AND (b.starts_at, b.id) < (:afterStart, :afterId)' : ''}
     ORDER BY b.starts_at DESC, b.id DESC
     LIMIT :limit + 1`,
    { userId, now, afterStart, afterId, limit },
  );
}

export function lockMembership(db, { clubId, userId }) {
  return queryRow(
    db,
    'SELECT user_id FROM memberships WHERE club_id = :clubId AND user_id = :userId FOR NO KEY UPDATE',
    { clubId, userId },
  );
}

export async function lockBooking(db, { bookingId }) {
  await queryRow(db, 'SELECT id FROM bookings WHERE id = :bookingId FOR NO KEY UPDATE', {
    bookingId,
  });
}

export async function lockBookingMatches(db, { bookingIds }) {
  await queryRows(
    db,
    'SELECT id FROM matches WHERE booking_id = ANY(:bookingIds) ORDER BY id FOR UPDATE',
    { bookingIds },
  );
}

/**
 * Returns `{ id }`, or null when an active booking overlaps. Without ON CONFLICT, concurrent
 * inserts can deadlock on the exclusion constraint.
 */
export function insertBooking(db, booking) {
  return queryRow(
    db,
    `INSERT INTO bookings
       (club_id, court_id, user_id, starts_at, ends_at, is_made_with_match, created_at)
     VALUES (:clubId, :courtId, :userId, :start, :end, :isMadeWithMatch, :now)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    booking,
  );
}

/** Returns the ids of the bookings that were still active. */
export async function markBookingsCancelled(db, { bookingIds, cancellationReason }) {
  const rows = await queryRows(
    db,
    `UPDATE bookings SET state = 'cancelled', cancellation_reason = :cancellationReason
     WHERE id = ANY(:bookingIds) AND state = 'booked'
     RETURNING id`,
    { bookingIds, cancellationReason },
  );
  return rows.map((row) => row.id);
}

/** Returns whether the booking is active, has not started and had no reminder before this call. */
export async function markBookingReminded(db, { bookingId, now }) {
  const row = await queryRow(
    db,
    `UPDATE bookings SET reminded_at = :now
     WHERE id = :bookingId AND state = 'booked' AND starts_at > :now AND reminded_at IS NULL
     RETURNING id`,
    { bookingId, now },
  );
  return row !== null;
}

/** Returns one `{ clubId }` row for each club at which the user had a booking. */
export function deleteBookingsOfUser(db, { userId }) {
  return queryRows(
    db,
    `WITH deleted AS (DELETE FROM bookings WHERE user_id = :userId RETURNING club_id)
     SELECT DISTINCT club_id FROM deleted`,
    { userId },
  );
}
