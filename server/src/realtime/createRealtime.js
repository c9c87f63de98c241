import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from '../database/createPool.js';
import { getUserRoom } from './rooms.js';
import { authenticateSocket, handleConnection } from './socketHandlers.js';

const ADAPTER_POOL_SIZE = 3;
const MAX_CLIENT_MESSAGE_BYTES = 4096;

// The adapter replaces a dropped LISTEN connection without releasing it, which would fill the pool.
function releaseDroppedClients(pool) {
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    }),
  );
}

/** Socket.IO, with rooms that span every server process on the database. */
export function createRealtime(context) {
  const pool = createPool(context, { size: ADAPTER_POOL_SIZE });
  releaseDroppedClients(pool);

  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => context.logger.warn({ err: error }, 'Socket.IO adapter failed'),
    }),
  });
  io.use((socket, next) => authenticateSocket(context, socket, next));
  io.on('connection', (socket) => handleConnection(context, socket));

  return {
    attach: (httpServer) => io.attach(httpServer),
    emit: ({ rooms, event, payload }) => io.to(rooms).emit(event, payload),
    disconnect: ({ room }) => io.in(room).disconnectSockets(true),
    leaveRoom: ({ userId, room }) => io.in(getUserRoom(userId)).socketsLeave(room),
    /** Closes the sockets and the HTTP server, which first finishes its open requests. */
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
