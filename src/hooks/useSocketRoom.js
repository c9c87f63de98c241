import { useEffect } from 'react';
import { useSocket, useSocketEvent } from './useSocket';

// Stacked screens watch the same room, so only the last one to unmount leaves it.
const watcherCountById = new Map();

function changeWatcherCount(id, delta) {
  const watcherCount = (watcherCountById.get(id) ?? 0) + delta;
  watcherCountById.set(id, watcherCount);
  return watcherCount;
}

/**
 * Receives the events of one club or match while mounted.
 * @param {'club' | 'match'} roomType
 */
export function useSocketRoom(roomType, id) {
  const socket = useSocket();

  useEffect(() => {
    changeWatcherCount(id, 1);
    socket?.emit(`${roomType}:watch`, id);
    return () => {
      if (changeWatcherCount(id, -1) === 0) {
        socket?.emit(`${roomType}:unwatch`, id);
      }
    };
  }, [socket, roomType, id]);

  // A socket loses its rooms when it reconnects.
  useSocketEvent('connect', () => socket.emit(`${roomType}:watch`, id));
}
