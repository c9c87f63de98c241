import { EventEmitter, on, once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;
const QUERY_TIMEOUT_MS = 20_000;

/** A loopback TCP proxy to `databaseUrl`, so that a test can cut the connections of one process. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set();
  const traffic = new EventEmitter();
  let isOnline = true;

  const listener = net.createServer({ noDelay: true }, (client) => {
    if (!isOnline) {
      client.resetAndDestroy();
      return;
    }
    clients.add(client);
    client.on('data', (chunk) => traffic.emit('data', chunk));
    const upstream = net.connect(port || DEFAULT_POSTGRES_PORT, hostname).setNoDelay();
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${listener.address().port}`;
  const resetConnections = () => clients.forEach((client) => client.resetAndDestroy());

  return {
    databaseUrl: proxyUrl.href,
    resetConnections,
    /** Calls `run` while every connection, open or new, is reset. */
    async runOffline(run) {
      isOnline = false;
      resetConnections();
      try {
        return await run();
      } finally {
        isOnline = true;
      }
    },
    /** Resolves when clients have sent `sql` `expectedCount` times, before the database answers. */
    async waitForQuery(sql, expectedCount = 1) {
      let count = 0;
      const signal = AbortSignal.timeout(QUERY_TIMEOUT_MS);
      for await (const [chunk] of on(traffic, 'data', { signal })) {
        count += chunk.includes(sql) ? 1 : 0;
        if (count === expectedCount) {
          return;
        }
      }
    },
    stop: () => once(listener.close(), 'close'),
  };
}
