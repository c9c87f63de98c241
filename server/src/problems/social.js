export const socialProblems = {
  CANNOT_TARGET_SELF: { status: 422, title: 'The operation needs another player' },
  NO_FRIEND_REQUEST: { status: 409, title: 'The player has no friend request to the caller' },
  DAILY_FRIEND_REQUEST_LIMIT_REACHED: {
    status: 429,
    title: 'Too many friend requests to this player',
  },
  COMMENTS_NOT_ALLOWED: {
    status: 403,
    title: 'Only the players and their friends have access to comments',
  },
};
