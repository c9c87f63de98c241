import { createSocketPushGateway } from '../src/services/socketPushGateway';

/** Logs each push, and has a token as a vendor's gateway would. */
export function createFakePushGateway() {
  const socketGateway = createSocketPushGateway();
  socketGateway.onMessage(({ id, type }) => console.info(`Push received: type=${type} id=${id}`));
  return {
    onMessage: socketGateway.onMessage,
    async register(socket) {
      await socketGateway.register(socket);
      return 'fake-push-token';
    },
  };
}
