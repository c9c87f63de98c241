import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer({
  environment: { AUTH_RATE_LIMIT_PER_MINUTE: '1', WRITE_RATE_LIMIT_PER_MINUTE: '1' },
});

const requestChallenge = () =>
  server.request.post('/auth/challenges').send({ purpose: 'authentication' });
const requestWrite = (user) => server.requestAs(user).patch('/me/settings').send({});

async function createUserAtWriteLimit() {
  const user = await createTestUser(server);
  await requestWrite(user).expect(200);
  return user;
}

test('returns 429 RATE_LIMITED with Retry-After past the sign-in limit', async () => {
  await requestChallenge().expect(200);

  const { body } = await requestChallenge().expect(429).expect('Retry-After', /^\d+$/);

  assert.equal(body.code, 'RATE_LIMITED');
});

test('ignores X-Forwarded-For when no proxy is trusted', async () => {
  await requestChallenge().expect(200);

  await requestChallenge().set('X-Forwarded-For', '203.0.113.7').expect(429);
});

test('limits writes for each user separately', async () => {
  const user = await createUserAtWriteLimit();

  await requestWrite(user).expect(429);
  await requestWrite(await createTestUser(server)).expect(200);
});

test('does not limit reads', async () => {
  await server
    .requestAs(await createUserAtWriteLimit())
    .get('/me')
    .expect(200);
});
