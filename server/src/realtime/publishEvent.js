import { runAfterCommit } from '../database/transaction.js';
import { getSessionRoom, getUserRoom } from './rooms.js';

// Each function takes effect after the open transaction commits, in every server process.

/** Emits `event` to the sockets of `userIds`, and of `room`, once to each. */
export async function publishEvent(context, { userIds = [], room, event, payload = {} }) {
  const rooms = userIds
    .filter(Boolean)
    .map(getUserRoom)
    .concat(room ?? []);
  // Socket.IO reads an empty list of rooms as every socket.
  if (rooms.length > 0) {
    await runAfterCommit(context, () => context.realtime.emit({ rooms, event, payload }));
  }
}

export function disconnectUser(context, { userId }) {
  return runAfterCommit(context, () => context.realtime.disconnect({ room: getUserRoom(userId) }));
}

export function disconnectSession(context, { sessionId }) {
  const room = getSessionRoom(sessionId);
  return runAfterCommit(context, () => context.realtime.disconnect({ room }));
}

export function removeUserFromRoom(context, { userId, room }) {
  return runAfterCommit(context, () => context.realtime.leaveRoom({ userId, room }));
}
