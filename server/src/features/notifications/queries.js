import { queryRows } from '../../database/query.js';
import { buildPlayerSummarySql } from '../players/playerSummary.js';

// A badge shows "99+" from here on, so counting further is wasted work.
const MAX_UNREAD_COUNT = 100;

const NOTIFICATION_COLUMNS = `n.id, n.type, n.data, n.created_at, n.is_answered,
  n.read_at IS NOT NULL AS is_read,
  (SELECT ${buildPlayerSummarySql('a')} FROM users a WHERE a.id = n.actor_id) AS actor`;

/** Inserts one row for each of `userIds` that is active, and returns the ids. */
export async function insertNotifications(db, { id, userIds, type, actorId, data, now }) {
  const rows = await queryRows(
    db,
    `INSERT INTO notifications (id, user_id, type, actor_id, data, created_at)
     SELECT coalesce(:id, gen_random_uuid()), u.id, :type, :actorId, :data, :now
     FROM users u WHERE u.id = ANY (:userIds) AND u.status = 'active'
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    { id, userIds, type, actorId, data: JSON.stringify(data), now },
  );
  return rows.map((row) => row.id);
}

export function listInboxRows(db, { userId, after, rowCount }) {
  const [afterCreatedAt, afterId] = after ?? [null, null];
  return queryRows(
    db,
    `SELECT ${NOTIFICATION_COLUMNS} FROM notifications n
     WHERE n.user_id = :userId ${after ? 'AND (n.created_at, n.id) < (:afterCreatedAt, :afterId)' : ''}
     ORDER BY n.created_at DESC, n.id DESC LIMIT :rowCount`,
    { userId, afterCreatedAt, afterId, rowCount },
  );
}

/** Each row also has its recipient's id and settings. */
export function listUndeliveredRows(db, { notificationIds }) {
  return queryRows(
    db,
    `SELECT ${NOTIFICATION_COLUMNS}, n.user_id, u.locale, u.time_zone, u.muted_notification_categories
     FROM notifications n JOIN users u ON u.id = n.user_id
     WHERE n.id = ANY (:notificationIds) AND n.delivered_at IS NULL`,
    { notificationIds },
  );
}

export async function markDelivered(db, { notificationId, now }) {
  await queryRows(db, 'UPDATE notifications SET delivered_at = :now WHERE id = :notificationId', {
    notificationId,
    now,
  });
}

export function countUnreadByType(db, { userId }) {
  return queryRows(
    db,
    `SELECT type, count(*) AS unread_count
     FROM (
       SELECT type FROM notifications WHERE user_id = :userId AND read_at IS NULL
       ORDER BY created_at DESC LIMIT ${MAX_UNREAD_COUNT}
     ) unread
     GROUP BY type`,
    { userId },
  );
}

/** `ids` and `types` are optional filters. Returns the number of changed rows. */
export function markRead(db, { userId, ids, types, now }) {
  const query = db('notifications').where({ userId, readAt: null });
  if (ids) {
    query.whereIn('id', ids);
  }
  if (types) {
    query.whereIn('type', types);
  }
  return query.update({ readAt: now });
}

/** Returns the ids of the users whose rows changed. */
export async function markAnswered(db, { userIds, data, now }) {
  const rows = await queryRows(
    db,
    `UPDATE notifications SET is_answered = true, read_at = coalesce(read_at, :now)
     WHERE user_id = ANY (:userIds) AND NOT is_answered AND data @> :data
     RETURNING user_id`,
    { userIds, data: JSON.stringify(data), now },
  );
  return rows.map((row) => row.userId);
}

export async function deleteByData(db, { data }) {
  await db('notifications').where('data', '@>', JSON.stringify(data)).delete();
}

/** `userId` and `data` are optional filters. Returns the ids of the users who lost a row. */
export async function deleteByActor(db, { actorId, type, userId, data = {} }) {
  const rows = await db('notifications')
    .where({ actorId, type, ...(userId && { userId }) })
    .where('data', '@>', JSON.stringify(data))
    .delete(['userId']);
  return [...new Set(rows.map((row) => row.userId))];
}

export async function deleteByUser(db, { userId }) {
  await db('notifications').where({ userId }).delete();
}

export async function deleteCreatedBefore(db, { cutoff }) {
  await db('notifications').where('createdAt', '<', cutoff).delete();
}
