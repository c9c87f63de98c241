import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

test('logs a request by its route, with no token or query text', async () => {
  const user = await createTestUser(server);

  await server.requestAs(user).get('/players?name=confidential');

  const line = await waitUntil(() => server.logLines[0]);
  assert.equal(JSON.parse(line).route, '/players');
  assert.doesNotMatch(line, new RegExp(`confidential|${user.token}`));
});

test("logs a database error with none of the row's values", async () => {
  await createTestUser(server, { displayName: 'confidential' });
  const error = await server
    .db('users')
    .update({ level: 'confidential' })
    .catch((reason) => reason);

  server.context.logger.error({ err: error }, 'Write failed');

  assert.match(server.logLines.at(-1), /users_level_check/);
  assert.doesNotMatch(server.logLines.at(-1), /confidential/);
});
