import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInWithTestLogin } from '../../dev/testLogins.js';
import { deleteCredentials } from '../../src/features/auth/service.js';
import { deleteProfile } from '../../src/features/profile/service.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

test('deleteProfile removes the name, description and city', async () => {
  const user = await createTestUser(server, { displayName: 'Zoraida', description: 'Lefty' });

  await deleteProfile(server.context, { userId: user.id });

  const rows = [await server.db('users'), await server.db('userNameWords')];
  assert.doesNotMatch(JSON.stringify(rows), /zoraida|lefty|madrid/i);
});

test('deleteCredentials removes the passkeys and sessions', async () => {
  const { user } = await signInWithTestLogin(server.context, 'ana');

  await deleteCredentials(server.context, { userId: user.id });

  assert.deepEqual([await server.db('passkeys'), await server.db('sessions')], [[], []]);
});
