import { queryRow, queryRows } from '../../database/query.js';

const PAIR_CONDITION = '(user_id, friend_id) IN ((:userId, :playerId), (:playerId, :userId))';

/** Serializes the friendship and block changes of two players until the transaction ends. */
export async function acquirePairLock(db, { userId, playerId }) {
  const [firstId, secondId] = [userId, playerId].sort();
  await queryRow(db, 'SELECT pg_advisory_xact_lock(hashtext(:firstId), hashtext(:secondId))', {
    firstId,
    secondId,
  });
}

export async function insertFriendRequest(db, { userId, playerId, now }) {
  await queryRows(
    db,
    `INSERT INTO friendships (user_id, friend_id, friend_search_name, requested_by, state, created_at)
     SELECT owner.id, friend.id, friend.search_name, :userId, 'pending', :now
     FROM users owner JOIN users friend ON friend.id <> owner.id
     WHERE owner.id IN (:userId, :playerId) AND friend.id IN (:userId, :playerId)`,
    { userId, playerId, now },
  );
}

export async function markFriendshipAccepted(db, { userId, playerId }) {
  await queryRows(db, `UPDATE friendships SET state = 'accepted' WHERE ${PAIR_CONDITION}`, {
    userId,
    playerId,
  });
}

/** Deletes both directions. Returns the requester's row, or undefined when there was none. */
export async function deleteFriendship(db, { userId, playerId }) {
  const rows = await queryRows(db, `DELETE FROM friendships WHERE ${PAIR_CONDITION} RETURNING *`, {
    userId,
    playerId,
  });
  return rows.find((row) => !row.isReceived);
}

/** Returns the ids of the other players. */
export async function deleteUserFriendships(db, { userId }) {
  await db('friendships').where({ friendId: userId }).delete();
  const rows = await db('friendships').where({ userId }).delete(['friendId']);
  return rows.map((row) => row.friendId);
}

export async function insertClosedRequest(db, { requesterId, recipientId, now }) {
  await db('closedFriendRequests').insert({ requesterId, recipientId, closedAt: now });
}

export async function countClosedRequests(db, { requesterId, recipientId, since }) {
  const { count } = await queryRow(
    db,
    `SELECT count(*) FROM closed_friend_requests
     WHERE requester_id = :requesterId AND recipient_id = :recipientId AND closed_at > :since`,
    { requesterId, recipientId, since },
  );
  return count;
}

export async function deleteRequestsClosedBefore(db, { cutoff }) {
  await db('closedFriendRequests').where('closedAt', '<', cutoff).delete();
}

export async function deleteUserClosedRequests(db, { userId }) {
  await db('closedFriendRequests')
    .where({ requesterId: userId })
    .orWhere({ recipientId: userId })
    .delete();
}
