import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../api';
import { SocketContext } from '../hooks';
import { useServices } from '../services';
import { refetchActiveQueries } from '../store/refetchListeners';
import { selectCurrentUser, selectToken } from '../store/sessionSlice';

const CONNECTION_LOSS_EVENTS = ['connect_error', 'disconnect'];
const MAX_RECONNECTION_DELAY_MS = 10_000;
const SOCKET_OPTIONS = {
  transports: ['websocket'],
  // A connection that closes silently during the handshake is retried only after this timeout.
  timeout: 8_000,
  reconnectionDelay: 1_000,
  reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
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
  for (const eventName of CONNECTION_LOSS_EVENTS) {
    socket.on(eventName, () => {
      hasMissedEvents = true;
    });
  }
  socket.on('connect', () => {
    if (hasMissedEvents) {
      dispatch(refetchActiveQueries());
    }
  });
}

/**
 * Socket.IO retries by itself unless the server refused or closed the socket. That means a revoked
 * session, which the 401 of `GET /me` then ends, or a temporary fault. Returns a cleanup function.
 */
function retryRefusedConnections({ socket, dispatch }) {
  let retryTimeoutId;
  function handleConnectionLoss() {
    if (!socket.active) {
      dispatch(api.util.invalidateTags(['Me']));
      retryTimeoutId = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    }
  }
  CONNECTION_LOSS_EVENTS.forEach((eventName) => socket.on(eventName, handleConnectionLoss));
  return () => {
    CONNECTION_LOSS_EVENTS.forEach((eventName) => socket.off(eventName, handleConnectionLoss));
    clearTimeout(retryTimeoutId);
  };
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
    const stopRetrying = retryRefusedConnections({ socket: sessionSocket, dispatch });
    setSocket(sessionSocket);
    return () => {
      stopRetrying();
      sessionSocket.disconnect();
      setSocket(null);
    };
  }, [apiUrl, createSocket, dispatch, eventTags, token]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
