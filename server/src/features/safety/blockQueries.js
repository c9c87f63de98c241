import { queryRows } from '../../database/query.js';
import { buildListedUserJoin } from '../players/playerSummary.js';

export async function insertBlock(db, { blockerId, blockedId, now }) {
  await db('blocks').insert({ blockerId, blockedId, createdAt: now }).onConflict().ignore();
}

export async function deleteBlock(db, { blockerId, blockedId }) {
  await db('blocks').where({ blockerId, blockedId }).delete();
}

export function listBlockedPlayerRows(db, { blockerId, after, rowCount }) {
  const [afterBlockedAt, afterId] = after ?? [null, null];
  return queryRows(
    db,
    `SELECT u.id, u.status, u.display_name, u.level, b.created_at AS blocked_at
     FROM blocks b ${buildListedUserJoin('b.blocked_id')}
     WHERE b.blocker_id = :blockerId
       ${after ? 'AND (b.created_at, b.blocked_id) < (:afterBlockedAt, :afterId)' : ''}
     ORDER BY b.created_at DESC, b.blocked_id DESC LIMIT :rowCount`,
    { blockerId, afterBlockedAt, afterId, rowCount },
  );
}

export async function deleteUserBlocks(db, { userId }) {
  await db('blocks').where({ blockerId: userId }).orWhere({ blockedId: userId }).delete();
}
