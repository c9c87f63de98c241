import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import { listDeliveredPushes } from '../support/matchFixtures.js';
import { fetchBody, fetchItemValues } from '../support/readRequests.js';
import { createNamedUsers } from '../support/socialFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createTestAccount,
  createTestFriendship,
  createTestUser,
} from '../support/userFixtures.js';

const server = setUpTestServer();
let ana, bruno;

beforeEach(async () => {
  [ana, bruno] = await createNamedUsers(server, 'Ana Soler', 'Bruno Gil');
});

const addFriend = (user, player) => server.requestAs(user).put(`/friends/${player.id}`);
const removeFriend = (user, player) =>
  server.requestAs(user).delete(`/friends/${player.id}`).expect(204);

/** Ana's view of the friendship, then Bruno's. */
async function fetchFriendships() {
  const profiles = [
    await fetchBody(server, ana, `/players/${bruno.id}`),
    await fetchBody(server, bruno, `/players/${ana.id}`),
  ];
  return profiles.map((profile) => profile.friendship);
}

async function declineFiveRequests() {
  for (let index = 0; index < 5; index += 1) {
    await addFriend(ana, bruno).expect(200);
    await removeFriend(bruno, ana);
  }
}

test('a request reads as sent and as received', async () => {
  await addFriend(ana, bruno).expect(200, { friendship: 'sent' });

  assert.deepEqual(await fetchFriendships(), ['sent', 'received']);
});

test('a repeated request notifies once', async () => {
  await addFriend(ana, bruno);
  await addFriend(ana, bruno).expect(200, { friendship: 'sent' });

  assert.deepEqual(await fetchItemValues(server, bruno, '/notifications', 'title'), [
    'Ana Soler wants to be your friend',
  ]);
});

test('two concurrent crossing requests become one friendship', async () => {
  await Promise.all([addFriend(ana, bruno).expect(200), addFriend(bruno, ana).expect(200)]);

  assert.deepEqual(await fetchFriendships(), ['accepted', 'accepted']);
});

test("the notification's action accepts the request", async () => {
  await addFriend(ana, bruno);
  const [push] = await listDeliveredPushes(server, bruno);

  await server.requestAs(bruno).post(push.actions[0].path).expect(204);

  assert.deepEqual(await fetchFriendships(), ['accepted', 'accepted']);
});

test('acceptance notifies the requester', async () => {
  await addFriend(ana, bruno);
  await addFriend(bruno, ana);

  const [push] = await listDeliveredPushes(server, ana);
  assert.equal(push.title, 'Bruno Gil accepted your friend request');
});

test('a muted friend category sends no push', async () => {
  const carla = await createTestUser(server, { mutedNotificationCategories: ['friend'] });

  await addFriend(ana, carla).expect(200);

  assert.deepEqual(await listDeliveredPushes(server, carla), []);
});

test('declining removes the request for both', async () => {
  await addFriend(ana, bruno);

  await removeFriend(bruno, ana);

  assert.deepEqual(await fetchFriendships(), ['none', 'none']);
});

test("withdrawing removes the request's notification", async () => {
  await addFriend(ana, bruno);

  await removeFriend(ana, bruno);

  assert.deepEqual(await fetchItemValues(server, bruno, '/notifications', 'type'), []);
});

test('accepting a withdrawn request returns 409 NO_FRIEND_REQUEST', async () => {
  await addFriend(ana, bruno);
  await removeFriend(ana, bruno);

  await server
    .requestAs(bruno)
    .post(`/friends/${ana.id}/accept`)
    .expect(409, /NO_FRIEND_REQUEST/);
});

test('unfriending ends the friendship for both', async () => {
  await createTestFriendship(server, ana, bruno);

  await removeFriend(bruno, ana);

  assert.deepEqual(await fetchFriendships(), ['none', 'none']);
});

test('a request after five declined ones returns 429', async () => {
  await declineFiveRequests();

  await addFriend(ana, bruno).expect(429, /DAILY_FRIEND_REQUEST_LIMIT_REACHED/);
});

test('the request limit ends after a day', async () => {
  await declineFiveRequests();
  server.clock.advance(DAY_MS);

  await addFriend(ana, bruno).expect(200);
});

test("a request to the caller's own id returns 422", async () => {
  await addFriend(ana, ana).expect(422, /CANNOT_TARGET_SELF/);
});

test('a request to an account with no profile returns 404', async () => {
  await addFriend(ana, await createTestAccount(server)).expect(404);
});
