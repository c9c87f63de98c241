/**
 * @typedef {object} PushGateway
 * @property {(socket: object) => Promise<string | null>} register Starts receiving pushes, and
 *   resolves to this device's push token, if the transport has one.
 * @property {(listener: (notification: import('../api/apiTypes').Notification) => void) => () => void} onMessage
 */

/**
 * Receives pushes over the session's socket, so it needs no vendor and has no token.
 *
 * @returns {PushGateway}
 */
export function createSocketPushGateway() {
  const listeners = new Set();

  function deliverMessage(notification) {
    listeners.forEach((listener) => listener(notification));
  }

  return {
    async register(socket) {
      socket.off('notification', deliverMessage).on('notification', deliverMessage);
      return null;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
