import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { createDatabase } from './database/createDatabase.js';
import { features } from './features/index.js';
import { runWorker } from './jobs/worker.js';
import { createRealtime } from './realtime/createRealtime.js';
import { StartupError } from './startupError.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_SWEEP_MS = 100;
// Longer than the usual 60 s idle timeout of a proxy, which must be the side that closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Fits the longest URL that the API allows. Beyond it, Node.js answers 431 with no body.
const MAX_HEADER_BYTES = 32 * 1024;

/** Wires the database, sockets and routes to the dependencies that an entry point passes in. */
export function createServer({ createPushGateway, middleware, ...dependencies }) {
  const { config, clock, logger } = dependencies;
  const db = createDatabase(config, logger);
  const realtime = createRealtime({ config, db, clock, logger });
  const pushGateway = createPushGateway({ realtime, logger });
  const context = { features, ...dependencies, db, realtime, pushGateway };

  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, maxHeaderSize: MAX_HEADER_BYTES },
    createApp(context, middleware),
  );
  realtime.attach(httpServer);

  return {
    context,
    /** Starts accepting connections and returns the port. */
    async listen() {
      try {
        await once(httpServer.listen(config.port, config.host), 'listening');
      } catch (error) {
        throw new StartupError(
          `Cannot listen on ${config.host}:${config.port} (${error.code}). Change PORT or HOST.`,
        );
      }
      return httpServer.address().port;
    },
    /** Finishes the open requests, then closes every connection. */
    async close() {
      // Node.js closes only the keep-alive connections that are idle when closing starts.
      const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
      await realtime.close();
      clearInterval(timer);
      await db.destroy();
    },
  };
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then shuts down gracefully. */
export async function runServer(server) {
  const { config, logger } = server.context;
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const port = await server.listen();
  const workerController = new AbortController();
  const workerExit = runWorker(server.context, workerController.signal);
  logger.info({ host: config.host, port }, 'Server listening');

  const [signal] = await shutdownSignal;
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  workerController.abort();
  await workerExit;
  await server.close();
}
