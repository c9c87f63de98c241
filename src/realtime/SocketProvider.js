import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../api';
import { SocketContext } from '../hooks';
import { useServices } from '../services';
import { refetchActiveQueries } from '../store/refetchListeners';
import { selectCurrentUser, selectToken } from '../store/sessionSlice';

const SOCKET_OPTIONS = {
  transports: ['websocket'],
  reconnectionDelay: 1_000,
  reconnectionDelayMax: 30_000,
};

function selectSocketToken(state) {
  return selectCurrentUser(state)?.hasProfile ? selectToken(state) : null;
}

function addCacheListeners({ socket, eventTags, dispatch }) {
  for (const [eventName, tags] of eventTags) {
    socket.on(eventName, () => dispatch(api.util.invalidateTags(tags)));
  }

  // Events emitted while the socket was disconnected are lost.
  let hasMissedEvents = false;
  socket.on('connect_error', () => {
    hasMissedEvents = true;
  });
  socket.on('disconnect', (reason) => {
    hasMissedEvents = true;
    if (reason === 'io server disconnect') {
      // The server closes the sockets of a revoked session. The refetch's 401 signs the player out.
      dispatch(api.util.invalidateTags(['Me']));
    }
  });
  socket.on('connect', () => {
    if (hasMissedEvents) {
      dispatch(refetchActiveQueries());
    }
  });
}

/**
 * Keeps one socket open while a player with a profile is signed in. `eventTags` lists
 * `[eventName, cacheTags]` pairs: each event invalidates its tags.
 */
export function SocketProvider({ eventTags, children }) {
  const { apiUrl, createSocket } = useServices();
  const dispatch = useDispatch();
  const token = useSelector(selectSocketToken);
  const [socket, setSocket] = useState(null);

  useEffect(() => {
    if (!token) {
      return undefined;
    }
    const sessionSocket = createSocket(apiUrl, { ...SOCKET_OPTIONS, auth: { token } });
    addCacheListeners({ socket: sessionSocket, eventTags, dispatch });
    setSocket(sessionSocket);
    return () => {
      sessionSocket.disconnect();
      setSocket(null);
    };
  }, [apiUrl, createSocket, dispatch, eventTags, token]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
