// Each function returns a SQL condition. Its arguments are SQL too: a column or a `:binding`.

export function buildNotBlockedCondition(userIdSql, viewerIdSql) {
  return `(NOT EXISTS (SELECT FROM blocks own_block
      WHERE own_block.blocker_id = ${viewerIdSql} AND own_block.blocked_id = ${userIdSql})
    AND NOT EXISTS (SELECT FROM blocks other_block
      WHERE other_block.blocked_id = ${viewerIdSql} AND other_block.blocker_id = ${userIdSql}))`;
}

/** The users row `alias` has a profile, is not suspended or deleted, and no block separates them. */
export function buildVisibleUserCondition(alias, viewerIdSql) {
  return `(${alias}.status = 'active' AND ${buildNotBlockedCondition(`${alias}.id`, viewerIdSql)})`;
}

export function buildFriendCondition(userIdSql, viewerIdSql) {
  return `EXISTS (SELECT FROM friendships own_friendship
    WHERE own_friendship.user_id = ${viewerIdSql} AND own_friendship.friend_id = ${userIdSql}
      AND own_friendship.state = 'accepted')`;
}
