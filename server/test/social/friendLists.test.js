import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listAllPages } from '../support/listAllPages.js';
import { fetchItemValues } from '../support/readRequests.js';
import { createPlayedMatch } from '../support/resultFixtures.js';
import { createNamedUsers, createTestFriend } from '../support/socialFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  buildTestProfile,
  createTestFriendship,
  createTestUser,
  setTestUserStatus,
} from '../support/userFixtures.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function listNames(path, query) {
  const items = await listAllPages(server.requestAs(user), path, { ...query, limit: 1 });
  return items.map((item) => item.displayName);
}

test('friends are paged by name, regardless of accents', async () => {
  for (const displayName of ['Zoe', 'Álvaro', 'Marta']) {
    await createTestFriend(server, user, displayName);
  }

  assert.deepEqual(await listNames('/friends'), ['Álvaro', 'Marta', 'Zoe']);
});

test('the name filter ignores case, accents and word order', async () => {
  const [alvaro] = await createNamedUsers(server, 'Álvaro Muñoz');
  await server.requestAs(user).put(`/friends/${alvaro.id}`);
  await server.requestAs(alvaro).put(`/friends/${user.id}`);
  await createTestFriend(server, user, 'Álvaro Rey');

  assert.deepEqual(await listNames('/friends', { name: 'MUNOZ alv' }), ['Álvaro Muñoz']);
});

test('the name filter finds a renamed friend', async () => {
  const friend = await createTestFriend(server, user, 'Zoe');

  await server
    .requestAs(friend)
    .put('/me/profile')
    .send(buildTestProfile({ displayName: 'Inés' }));

  assert.deepEqual(await listNames('/friends', { name: 'ines' }), ['Inés']);
});

test('a suspended friend is not listed', async () => {
  await setTestUserStatus(server, await createTestFriend(server, user), 'suspended');

  assert.deepEqual(await listNames('/friends'), []);
});

test('received requests are paged before sent ones', async () => {
  const [requester, recipient] = await createNamedUsers(server, 'Requester', 'Recipient');
  await createTestFriendship(server, requester, user, 'pending');
  server.clock.advance(1000);
  await createTestFriendship(server, user, recipient, 'pending');
  await createTestFriend(server, user);

  assert.deepEqual(await listNames('/friend-requests'), ['Requester', 'Recipient']);
});

test('suggestions are the recent opponents who are not friends', async () => {
  const [opponent] = await createNamedUsers(server, 'Bruno Gil', 'Never Played');
  await createPlayedMatch(server, { creator: user, opponent });
  await createPlayedMatch(server, {
    creator: user,
    opponent: await createTestFriend(server, user),
  });

  assert.deepEqual(await fetchItemValues(server, user, '/friend-suggestions', 'id'), [opponent.id]);
});

test("a name search gives each player's friendship", async () => {
  const [requester] = await createNamedUsers(server, 'Marcos', 'Marta');
  await createTestFriendship(server, requester, user, 'pending');
  await createTestFriend(server, user, 'María');

  const friendships = await fetchItemValues(
    server,
    user,
    '/friend-candidates?name=mar',
    'friendship',
  );

  assert.deepEqual(friendships, ['received', 'accepted', 'none']);
});
