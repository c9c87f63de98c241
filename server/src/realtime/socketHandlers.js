import { queryRow } from '../database/query.js';
import { authenticateToken } from '../features/auth/service.js';
import { isUuid } from '../utils/formats.js';
import { getClubRoom, getSessionRoom, getUserRoom } from './rooms.js';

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

export function handleConnection(context, socket) {
  socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);

  // One message at a time, so that an unwatch cannot overtake the watch before it.
  let queue = Promise.resolve();
  function addClubListener(event, handleClubId) {
    socket.on(event, (clubId, acknowledge) => {
      queue = queue
        .then(async () => {
          if (typeof clubId === 'string' && isUuid(clubId)) {
            await handleClubId(clubId);
          }
          if (typeof acknowledge === 'function') {
            acknowledge();
          }
        })
        .catch((error) => context.logger.warn({ err: error, event }, 'Socket message failed'));
    });
  }

  addClubListener('club:watch', (clubId) => watchClub(context, socket, clubId));
  addClubListener('club:unwatch', (clubId) => socket.leave(getClubRoom(clubId)));
}
