import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSession, deleteExpiredCredentials } from '../../src/features/auth/service.js';
import { DAY_MS } from '../../src/utils/dates.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestAccount, createTestUser, setTestUserStatus } from '../support/userFixtures.js';

const server = setUpTestServer();

const requestMe = (user) => server.requestAs(user).get('/me');

test('returns 401 UNAUTHENTICATED with no token', async () => {
  const { body } = await server.request.get('/me').expect(401);

  assert.equal(body.code, 'UNAUTHENTICATED');
});

test('returns 401 for an unknown token', async () => {
  await requestMe({ token: 'unknown' }).expect(401);
});

test('returns 401 once the account is suspended', async () => {
  const user = await createTestUser(server);
  await setTestUserStatus(server, user, 'suspended');

  await requestMe(user).expect(401);
});

test('returns 403 PROFILE_REQUIRED until the account has a profile', async () => {
  const account = await createTestAccount(server);

  const { body } = await server.requestAs(account).get('/players').expect(403);

  assert.equal(body.code, 'PROFILE_REQUIRED');
});

test('expires a session after 90 days without use', async () => {
  const user = await createTestUser(server);
  server.clock.advance(91 * DAY_MS);

  await requestMe(user).expect(401);
});

test('extends a session each time it is used', async () => {
  const user = await createTestUser(server);
  server.clock.advance(89 * DAY_MS);
  await requestMe(user);
  server.clock.advance(89 * DAY_MS);

  await requestMe(user).expect(200);
});

test('signing out revokes only that session', async () => {
  const user = await createTestUser(server);
  const otherToken = await createSession(server.context, { userId: user.id });

  await server.requestAs(user).delete('/auth/session').expect(204);

  await requestMe(user).expect(401);
  await requestMe({ token: otherToken }).expect(200);
});

test('the clean-up job deletes only expired sessions', async () => {
  await createTestUser(server);
  server.clock.advance(91 * DAY_MS);
  const recentUser = await createTestUser(server);

  await deleteExpiredCredentials(server.context);

  assert.deepEqual(await server.db('sessions').select('userId'), [{ userId: recentUser.id }]);
});
