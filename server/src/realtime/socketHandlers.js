import { queryRow } from '../database/query.js';
import { authenticateToken } from '../features/auth/service.js';
import { hasCommentAccess } from '../features/comments/service.js';
import { isUuid } from '../utils/formats.js';
import { getClubRoom, getMatchRoom, getSessionRoom, getUserRoom } from './rooms.js';

/** Socket.IO middleware. The client's `connect_error` message is a problem code. */
export async function authenticateSocket(context, socket, next) {
  const { token } = socket.handshake.auth;
  try {
    const user = typeof token === 'string' ? await authenticateToken(context, { token }) : null;
    socket.data = { userId: user?.id, sessionId: user?.sessionId };
    next(user ? undefined : new Error('UNAUTHENTICATED'));
  } catch (error) {
    context.logger.warn({ err: error }, 'Socket authentication failed');
    next(new Error('SERVICE_UNAVAILABLE'));
  }
}

async function watchClub({ db }, socket, clubId) {
  const membership = await queryRow(
    db,
    'SELECT club_id FROM memberships WHERE club_id = :clubId AND user_id = :userId',
    { clubId, userId: socket.data.userId },
  );
  if (membership) {
    socket.join(getClubRoom(clubId));
  }
}

async function watchMatch(context, socket, matchId) {
  if (await hasCommentAccess(context, { matchId, userId: socket.data.userId })) {
    socket.join(getMatchRoom(matchId));
  }
}

export function handleConnection(context, socket) {
  socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);

  // One message at a time, so that an unwatch cannot overtake the watch before it.
  let queue = Promise.resolve();
  function addIdListener(event, handleId) {
    socket.on(event, (id, acknowledge) => {
      queue = queue
        .then(async () => {
          if (typeof id === 'string' && isUuid(id)) {
            await handleId(id);
          }
          if (typeof acknowledge === 'function') {
            acknowledge();
          }
        })
        .catch((error) => context.logger.warn({ err: error, event }, 'Socket message failed'));
    });
  }

  addIdListener('club:watch', (clubId) => watchClub(context, socket, clubId));
  addIdListener('club:unwatch', (clubId) => socket.leave(getClubRoom(clubId)));
  addIdListener('match:watch', (matchId) => watchMatch(context, socket, matchId));
  addIdListener('match:unwatch', (matchId) => socket.leave(getMatchRoom(matchId)));
}
