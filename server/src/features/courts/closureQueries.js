import { queryRow, queryRows } from '../../database/query.js';

/** Selects one row per period, with the fields of the API's Closure. */
export const CLOSURE_PERIODS_SQL = `
  SELECT closures.id, periods.id AS "periodId", closures.court_ids AS "courtIds", closures.label,
    periods.starts_at AS start, periods.ends_at AS "end", closures.repeat_until AS "repeatUntil"
  FROM closure_periods periods JOIN closures ON closures.id = periods.closure_id`;

/** Lists each closure that has not ended once, with its current or next period. */
export function listUpcomingClosures(db, { clubId, now }) {
  return queryRows(
    db,
    `SELECT * FROM (
       SELECT DISTINCT ON (id) * FROM (
         ${CLOSURE_PERIODS_SQL}
         WHERE periods.club_id = :clubId AND tstzrange(starts_at, ends_at) && tstzrange(:now, NULL)
       ) upcoming_periods
       ORDER BY id, start
     ) next_periods
     ORDER BY start, id`,
    { clubId, now },
  );
}

export function findClosure(db, { closureId }) {
  return queryRow(db, 'SELECT id, club_id FROM closures WHERE id = :closureId', { closureId });
}

/** Returns the closure with its first period. */
export async function insertClosure(db, { clubId, courtIds, label, repeatUntil, periods, now }) {
  const [{ id }] = await db('closures')
    .insert({ clubId, courtIds, label, repeatUntil, createdAt: now })
    .returning('id');
  const [{ id: periodId }] = await db('closurePeriods')
    .insert(
      periods.map(({ start, end }) => ({ closureId: id, clubId, startsAt: start, endsAt: end })),
    )
    .returning('id');
  return { id, periodId, courtIds, label, ...periods[0], repeatUntil };
}

/** Deletes the periods that have not ended, or only `periodId`. Ended periods stay on record. */
export async function deleteUpcomingPeriods(db, { closureId, periodId, now }) {
  await db('closurePeriods')
    .where({ closureId, ...(periodId && { id: periodId }) })
    .where('endsAt', '>', now)
    .delete();
}
