import { queryRow, queryRows } from '../../database/query.js';

export const COURT_COLUMNS = `courts.id, courts.club_id, courts.name, courts.surface, courts.active,
  courts.open_from, courts.open_to, courts.slot_minutes`;

export function listClubCourts(db, { clubId }) {
  return queryRows(
    db,
    `SELECT ${COURT_COLUMNS} FROM courts WHERE club_id = :clubId ORDER BY sort_order`,
    { clubId },
  );
}

export function findCourt(db, { courtId }) {
  return queryRow(db, `SELECT ${COURT_COLUMNS} FROM courts WHERE id = :courtId`, { courtId });
}

/** Takes a shared lock: bookings run concurrently with each other, but not with `lockCourts`. */
export function lockCourtForBooking(db, { courtId }) {
  return queryRow(
    db,
    `SELECT ${COURT_COLUMNS}, clubs.time_zone
     FROM courts JOIN clubs ON clubs.id = courts.club_id
     WHERE courts.id = :courtId
     FOR SHARE OF courts`,
    { courtId },
  );
}

export function lockCourts(db, { clubId, courtIds }) {
  return queryRows(
    db,
    `SELECT ${COURT_COLUMNS} FROM courts
     WHERE club_id = :clubId AND id = ANY(:courtIds)
     ORDER BY sort_order
     FOR NO KEY UPDATE`,
    { clubId, courtIds },
  );
}

export function insertCourt(db, court) {
  return queryRow(
    db,
    `INSERT INTO courts (club_id, name, surface, active, open_from, open_to, slot_minutes, created_at)
     VALUES (:clubId, :name, :surface, :active, :openFrom, :openTo, :slotMinutes, :createdAt)
     RETURNING ${COURT_COLUMNS}`,
    court,
  );
}

export function updateCourtRow(db, court) {
  return queryRow(
    db,
    `UPDATE courts
     SET name = :name, surface = :surface, active = :active, open_from = :openFrom,
       open_to = :openTo, slot_minutes = :slotMinutes
     WHERE id = :id
     RETURNING ${COURT_COLUMNS}`,
    court,
  );
}

export function listFutureBookingPeriods(db, { clubId, courtIds, now }) {
  return queryRows(
    db,
    `SELECT bookings.id, starts_at AS start, ends_at AS "end"
     FROM courts JOIN bookings ON bookings.court_id = courts.id
     WHERE courts.club_id = :clubId AND courts.id = ANY(:courtIds) AND state = 'booked'
       AND tstzrange(starts_at, ends_at) >> tstzrange(NULL, :now, '(]')`,
    { clubId, courtIds, now },
  );
}
