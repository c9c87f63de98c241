import { once } from 'node:events';
import { createApp } from '../../../src/app.js';
import { joinOpenApiFragments } from '../../../scripts/joinOpenApiFragments.js';
import { createResponseValidator } from '../responseValidator.js';
import { sendRequest } from './sendRequest.js';

/** Serves the app of `server` and rolls back each write, so that every request sees the same rows. */
export async function startRollbackServer(server) {
  const db = await server.db.transaction();
  await db.raw('SAVEPOINT initial_rows');
  const app = createApp({ ...server.context, db, afterCommitCallbacks: [] }, [
    createResponseValidator(joinOpenApiFragments()),
  ]);
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  return {
    async send(request) {
      // A read runs its queries in parallel, which the one connection of a transaction cannot do.
      if (request.operation.method === 'GET') {
        return sendRequest(server, request);
      }
      const response = await sendRequest({ url }, request);
      await db.raw('ROLLBACK TO SAVEPOINT initial_rows');
      return response;
    },
    async stop() {
      listener.close().closeAllConnections();
      await db.rollback();
    },
  };
}
