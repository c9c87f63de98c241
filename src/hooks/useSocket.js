import { createContext, useContext, useEffect, useEffectEvent } from 'react';

export const SocketContext = createContext(null);

/** Returns the session's Socket.IO socket, or null until it is created. */
export function useSocket() {
  return useContext(SocketContext);
}

export function useSocketEvent(eventName, listener) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardEvent = (payload) => handleEvent(payload);
    socket?.on(eventName, forwardEvent);
    return () => {
      socket?.off(eventName, forwardEvent);
    };
  }, [socket, eventName]);
}
