import { queryRows } from '../../database/query.js';

export function listUserTrophies(db, { userId }) {
  return queryRows(db, 'SELECT * FROM user_trophies WHERE user_id = :userId', { userId });
}

export async function insertMissingTrophies(db, { userId, codes, now }) {
  await queryRows(
    db,
    `INSERT INTO user_trophies (user_id, code, earned_at)
     SELECT id, unnest(CAST(:codes AS text[])), :now
     FROM users WHERE id = :userId AND status <> 'deleted'
     ON CONFLICT DO NOTHING`,
    { userId, codes, now },
  );
}

export async function updateTrophiesSeen(db, { userId, codes, now }) {
  await db('userTrophies')
    .where({ userId, seenAt: null })
    .whereIn('code', codes)
    .update({ seenAt: now });
}

export async function deleteUserTrophies(db, { userId }) {
  await db('userTrophies').where({ userId }).delete();
}
