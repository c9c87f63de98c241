import { queryRow, queryRows } from '../../database/query.js';

export async function insertPrize(db, prize) {
  const [row] = await db('prizes').insert(prize).returning('*');
  return row;
}

export async function updatePrize(db, { prizeId, changes }) {
  const [row] = await db('prizes').where({ id: prizeId }).update(changes).returning('*');
  return row;
}

export function findPrize(db, { prizeId }) {
  return queryRow(db, 'SELECT * FROM prizes WHERE id = :prizeId', { prizeId });
}

/** Unlocks the prizes that the points of `userId` have reached, and returns their titles. */
export function insertUnlocksForUser(db, { userId, now }) {
  return queryRows(
    db,
    `INSERT INTO user_prizes (user_id, prize_id, unlocked_at)
     SELECT u.id, p.id, :now FROM users u
     JOIN prizes p ON p.points_required <= u.points AND p.retired_at IS NULL
     WHERE u.id = :userId AND u.status <> 'deleted'
     ON CONFLICT DO NOTHING
     RETURNING (SELECT title FROM prizes WHERE id = prize_id)`,
    { userId, now },
  );
}

/** Unlocks `prizeId` for the players who have its points, and returns the ids of the new ones. */
export async function insertUnlocksForPrize(db, { prizeId, now }) {
  // Without the lock, this transaction and a concurrent validation could each miss the other's
  // uncommitted row (the prize, the points), and neither would unlock the prize.
  await db.raw('LOCK TABLE user_prizes IN SHARE ROW EXCLUSIVE MODE');
  const rows = await queryRows(
    db,
    `INSERT INTO user_prizes (user_id, prize_id, unlocked_at)
     SELECT u.id, p.id, :now FROM prizes p
     JOIN users u ON u.points >= p.points_required AND u.status <> 'deleted'
     WHERE p.id = :prizeId AND p.retired_at IS NULL
     ON CONFLICT DO NOTHING
     RETURNING user_id`,
    { prizeId, now },
  );
  return rows.map(({ userId }) => userId);
}

/** Lists the current prizes, and the retired ones that `userId` unlocked. */
export function listPrizesForUser(db, { userId }) {
  return queryRows(
    db,
    `SELECT p.id, p.title, p.description, p.points_required, up.unlocked_at,
       p.retired_at IS NOT NULL AS is_retired,
       CASE WHEN up.unlocked_at IS NOT NULL AND p.retired_at IS NULL
         THEN p.claim_instructions END AS claim_instructions
     FROM prizes p
     LEFT JOIN user_prizes up ON up.prize_id = p.id AND up.user_id = :userId
     WHERE p.retired_at IS NULL OR up.unlocked_at IS NOT NULL
     ORDER BY is_retired, p.points_required, p.id`,
    { userId },
  );
}

export function listAllPrizes(db) {
  return queryRows(
    db,
    `SELECT id, title, points_required, retired_at,
       (SELECT count(*) FROM user_prizes WHERE prize_id = prizes.id) AS unlock_count
     FROM prizes
     ORDER BY points_required, id`,
  );
}

export function listUnlocksOfPrize(db, { prizeId }) {
  return queryRows(
    db,
    `SELECT u.id AS user_id, u.display_name, u.city, up.unlocked_at, u.points, u.match_count,
       (SELECT count(DISTINCT opponent_id) FROM player_results WHERE user_id = u.id)
         AS distinct_opponent_count
     FROM user_prizes up
     JOIN users u ON u.id = up.user_id
     WHERE up.prize_id = :prizeId
     ORDER BY up.unlocked_at, u.id`,
    { prizeId },
  );
}

export async function deleteUserPrizes(db, { userId }) {
  await db('userPrizes').where({ userId }).delete();
}
