import { useEffect } from 'react';

import { useSocket, useSocketEvent } from '../../hooks';

// Stacked screens watch the same club, so only the last one to unmount leaves its room.
const watcherCountByClubId = new Map();

function changeWatcherCount(clubId, delta) {
  const watcherCount = (watcherCountByClubId.get(clubId) ?? 0) + delta;
  watcherCountByClubId.set(clubId, watcherCount);
  return watcherCount;
}

/** Subscribes to the club's `slot:update` and `court:update` events while mounted. */
export function useClubUpdates(clubId) {
  const socket = useSocket();

  useEffect(() => {
    changeWatcherCount(clubId, 1);
    socket?.emit('club:watch', clubId);
    return () => {
      if (changeWatcherCount(clubId, -1) === 0) {
        socket?.emit('club:unwatch', clubId);
      }
    };
  }, [socket, clubId]);

  // A socket loses its rooms when it reconnects.
  useSocketEvent('connect', () => socket.emit('club:watch', clubId));
}
