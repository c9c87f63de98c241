import { createSocketPushGateway } from '../src/features/notifications/socketPushGateway.js';

/** Logs each push and delivers it through this process's Socket.IO server. */
export function createFakePushGateway({ realtime, logger }) {
  const socketGateway = createSocketPushGateway({ realtime });
  return {
    async send(userId, type, payload) {
      logger.info({ userId, type, notificationId: payload.id }, 'Push sent');
      await socketGateway.send(userId, type, payload);
    },
  };
}
