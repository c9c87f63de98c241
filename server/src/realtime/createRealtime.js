import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createAdapterPool } from './adapterPool.js';
import { getUserRoom } from './rooms.js';
import { authenticateSocket, handleConnection } from './socketHandlers.js';

const MAX_CLIENT_MESSAGE_BYTES = 4096;

/** Socket.IO, with rooms that span every server process on the database. */
export function createRealtime(context) {
  const pool = createAdapterPool(context, {
    // The events and sign-outs of other processes were lost meanwhile. A client whose transport
    // closes authenticates again and reloads its data.
    onReconnect: () => io.of('/').sockets.forEach((socket) => socket.conn.close()),
  });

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
    leaveRoom({ userId, room }) {
      const userSockets = io.in(getUserRoom(userId));
      // Without `local`, this process's sockets leave only after a database round trip.
      userSockets.local.socketsLeave(room);
      userSockets.socketsLeave(room);
    },
    /** Closes the sockets and the HTTP server, which first finishes its open requests. */
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
