import { queryRow, queryRows } from '../../database/query.js';
import { buildViewerBindings, DETAIL_COLUMNS_SQL, IS_VISIBLE_SQL } from './eventSql.js';

const CAN_MANAGE_SQL = `EXISTS (
  SELECT FROM memberships m WHERE m.club_id = e.club_id AND m.user_id = :viewerId AND m.is_admin
)`;

const PERIODS = {
  upcoming: { condition: 'e.listed_until > :now', cursorOperator: '>', direction: 'ASC' },
  past: { condition: 'e.listed_until <= :now', cursorOperator: '<', direction: 'DESC' },
};

export function findEvent(db, { eventId, viewer, isForUpdate = false }) {
  return queryRow(
    db,
    `SELECT ${DETAIL_COLUMNS_SQL}, ${CAN_MANAGE_SQL} AS can_manage
     FROM events e JOIN clubs c ON c.id = e.club_id
     WHERE e.id = :eventId ${isForUpdate ? 'FOR NO KEY UPDATE OF e' : ''}`,
    { eventId, ...buildViewerBindings(viewer) },
  );
}

export function listEventsOfClub(db, { clubId, period, viewer, now, after, limit }) {
  const { condition, cursorOperator, direction } = PERIODS[period];
  const [afterStartsAt, afterId] = after ?? [null, null];
  return queryRows(
    db,
    `SELECT ${DETAIL_COLUMNS_SQL}
     FROM events e JOIN clubs c ON c.id = e.club_id
     WHERE e.club_id = :clubId AND ${condition} AND (${IS_VISIBLE_SQL} OR ${CAN_MANAGE_SQL})
       ${after ? `AND (e.starts_at, e.id) ${cursorOperator} (:afterStartsAt, :afterId)` : ''}
     ORDER BY e.starts_at ${direction}, e.id ${direction}
     LIMIT :limit`,
    { clubId, now, afterStartsAt, afterId, limit, ...buildViewerBindings(viewer) },
  );
}

/** Returns the id of the new event, or of the club's event with the same `idempotencyKey`. */
export async function insertEvent(db, fields) {
  const [{ id }] = await db('events')
    .insert(fields)
    .onConflict(['clubId', 'idempotencyKey'])
    .merge(['idempotencyKey'])
    .returning('id');
  return id;
}

export async function updateEventFields(db, { eventId, fields }) {
  await db('events').where({ id: eventId }).update(fields);
}

export async function deleteEvent(db, { eventId }) {
  await db('events').where({ id: eventId }).delete();
}
