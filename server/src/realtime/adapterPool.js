import { createPool } from '../database/createPool.js';

const ADAPTER_POOL_SIZE = 3;

/**
 * The pool for @socket.io/postgres-adapter, which holds one LISTEN connection and replaces it when
 * it drops. `onReconnect` is called each time a replacement is listening.
 */
export function createAdapterPool(context, { onReconnect }) {
  const pool = createPool(context, { size: ADAPTER_POOL_SIZE });
  const listenClients = new Set();
  let hasConnected = false;

  function discardListenClient(client) {
    if (listenClients.has(client)) {
      // With its `end` listener, the adapter would open yet another connection.
      client.removeAllListeners('end').release(true);
    }
  }

  function addListenClient(client) {
    // A connection that drops during LISTEN is replaced twice, which would duplicate every event.
    listenClients.forEach(discardListenClient);
    listenClients.add(client);
    // The adapter never releases a dropped connection, which would fill the pool.
    client.on('end', () => discardListenClient(client));
    if (hasConnected) {
      client.once('drain', onReconnect);
    }
    hasConnected = true;
  }

  pool.on('release', (_error, client) => listenClients.delete(client));
  pool.on('connect', (client) =>
    client.on('newListener', (event) => {
      // The adapter subscribes to `notification` right before it sends LISTEN.
      if (event === 'notification') {
        addListenClient(client);
      }
    }),
  );
  return pool;
}
