import { queryRows } from '../../database/query.js';
import { CLOSURE_PERIODS_SQL } from '../courts/closureQueries.js';
import { COURT_COLUMNS } from '../courts/queries.js';

const OVERLAPS_PERIODS_SQL = 'tstzrange(starts_at, ends_at) && CAST(:periods AS tstzmultirange)';

function parsePeriod(period) {
  return { ...period, start: new Date(period.start), end: new Date(period.end) };
}

function formatMultirange(periods) {
  const ranges = periods.map(({ start, end }) => `[${start.toISOString()},${end.toISOString()})`);
  return `{${ranges.join(',')}}`;
}

/** Lists the club's courts, each with the active `bookings` and the `closures` within `periods`. */
export async function listCourtSchedules(db, { clubId, periods }) {
  const courts = await queryRows(
    db,
    `WITH club_closures AS MATERIALIZED (
       ${CLOSURE_PERIODS_SQL}
       WHERE periods.club_id = :clubId AND ${OVERLAPS_PERIODS_SQL}
     )
     SELECT ${COURT_COLUMNS},
       (SELECT coalesce(json_agg(booking ORDER BY start), '[]') FROM (
          SELECT id, user_id AS "userId", date_part('epoch', starts_at) * 1000 AS start,
            date_part('epoch', ends_at) * 1000 AS "end"
          FROM bookings
          WHERE court_id = courts.id AND state = 'booked'
            AND ${OVERLAPS_PERIODS_SQL}
        ) booking) AS bookings,
       (SELECT coalesce(json_agg(closure ORDER BY start), '[]') FROM club_closures closure
        WHERE courts.id = ANY("courtIds")) AS closures
     FROM courts
     WHERE club_id = :clubId
     ORDER BY sort_order`,
    { clubId, periods: formatMultirange(periods) },
  );
  return courts.map((court) => ({
    ...court,
    bookings: court.bookings.map(parsePeriod),
    closures: court.closures.map(parsePeriod),
  }));
}

export function listMemberClubs(db, { userId }) {
  return queryRows(
    db,
    `SELECT clubs.id, clubs.name, clubs.time_zone
     FROM memberships JOIN clubs ON clubs.id = memberships.club_id
     WHERE memberships.user_id = :userId
     ORDER BY memberships.added_at, clubs.id`,
    { userId },
  );
}

export function listDisplayNames(db, { userIds }) {
  return queryRows(db, 'SELECT id, display_name FROM users WHERE id = ANY(:userIds)', { userIds });
}
