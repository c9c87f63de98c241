export const getUserRoom = (userId) => `user:${userId}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;
export const getClubRoom = (clubId) => `club:${clubId}`;
export const getMatchRoom = (matchId) => `match:${matchId}`;
