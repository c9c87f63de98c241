// Each function returns a SQL condition. Its arguments are SQL too: a column or a `:binding`.

/** The viewer's blocks are read once for the statement, not once for each row. */
export function buildNotBlockedCondition(userIdSql, viewerIdSql) {
  return `((${userIdSql} = ANY (ARRAY(
    SELECT own_block.blocked_id FROM blocks own_block WHERE own_block.blocker_id = ${viewerIdSql}
    UNION ALL
    SELECT other_block.blocker_id FROM blocks other_block
    WHERE other_block.blocked_id = ${viewerIdSql}))) IS NOT TRUE)`;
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
