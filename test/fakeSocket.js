import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';

/** `receive` delivers an event from the server; `emit` records what the app sends. */
export function createFakeSocket() {
  const serverEvents = new EventEmitter();
  const socket = {
    active: true,
    connected: true,
    emit: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    on(eventName, listener) {
      serverEvents.on(eventName, listener);
      return socket;
    },
    off(eventName, listener) {
      serverEvents.off(eventName, listener);
      return socket;
    },
    receive: (eventName, payload) => act(async () => serverEvents.emit(eventName, payload)),
  };
  return socket;
}
