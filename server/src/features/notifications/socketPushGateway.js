import { getUserRoom } from '../../realtime/rooms.js';

/** The production PushGateway. It needs no vendor: the app displays what its socket receives. */
export function createSocketPushGateway({ realtime }) {
  return {
    async send(userId, _type, payload) {
      await realtime.emit({ rooms: [getUserRoom(userId)], event: 'notification', payload });
    },
  };
}
