import { queryRows } from '../../database/query.js';
import { buildFriendCondition, buildVisibleUserCondition } from '../players/visibility.js';

export async function insertSave(db, { eventId, userId }) {
  await db('eventSaves').insert({ eventId, userId }).onConflict().ignore();
}

export async function deleteSave(db, { eventId, userId }) {
  await db('eventSaves').where({ eventId, userId }).delete();
}

export async function deleteSavesOfUser(db, { userId }) {
  await db('eventSaves').where({ userId }).delete();
}

export async function listSaverIds(db, { eventId }) {
  const saves = await db('eventSaves').where({ eventId }).select('userId');
  return saves.map((save) => save.userId);
}

export function listFriendsWhoSaved(db, { eventId, viewerId, limit }) {
  return queryRows(
    db,
    `SELECT u.id, u.display_name, u.level, u.status
     FROM event_saves s JOIN users u ON u.id = s.user_id
     WHERE s.event_id = :eventId
       AND ${buildFriendCondition('s.user_id', ':viewerId')}
       AND ${buildVisibleUserCondition('u', ':viewerId')}
     ORDER BY u.search_name, u.id
     LIMIT :limit`,
    { eventId, viewerId, limit },
  );
}

/** Marks the savers not yet reminded of `startsAt`, and returns their user ids. */
export async function claimReminders(db, { eventId, startsAt }) {
  const saves = await queryRows(
    db,
    `UPDATE event_saves SET reminded_starts_at = :startsAt
     WHERE event_id = :eventId AND reminded_starts_at IS DISTINCT FROM :startsAt
     RETURNING user_id`,
    { eventId, startsAt },
  );
  return saves.map((save) => save.userId);
}
