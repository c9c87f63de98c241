import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listAllPages } from '../support/listAllPages.js';
import { createTestMatch, fetchMatch, requestInvitation } from '../support/matchFixtures.js';
import { fetchItemValues } from '../support/readRequests.js';
import {
  createPendingMatch,
  createPlayedMatch,
  requestConfirmation,
} from '../support/resultFixtures.js';
import { createNamedUsers, createTestComment } from '../support/socialFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestFriendship, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();
let ana, bruno;

beforeEach(async () => {
  [ana, bruno] = await createNamedUsers(server, 'Ana Soler', 'Bruno Gil');
});

const blockPlayer = (user, player) =>
  server.requestAs(user).put(`/blocks/${player.id}`).expect(204);
const unblockPlayer = (user, player) =>
  server.requestAs(user).delete(`/blocks/${player.id}`).expect(204);

/** The item ids of a list as Ana and as Bruno. */
function fetchIdsAsBoth(path) {
  return Promise.all([ana, bruno].map((user) => fetchItemValues(server, user, path, 'id')));
}

test('blocking ends the friendship', async () => {
  await createTestFriendship(server, ana, bruno);

  await blockPlayer(ana, bruno);

  assert.deepEqual(await fetchIdsAsBoth('/friends'), [[], []]);
});

test("blocking hides both players from each other's search", async () => {
  await blockPlayer(ana, bruno);

  assert.deepEqual(await fetchIdsAsBoth('/players'), [[], []]);
});

test('blocking cancels their future match', async () => {
  const match = await createTestMatch(server, { creator: ana, opponent: bruno });

  await blockPlayer(ana, bruno);

  assert.equal((await fetchMatch(server, { user: bruno, match })).state, 'cancelled');
});

test('a pending result can still be confirmed after a block', async () => {
  const { match } = await createPendingMatch(server, { creator: ana, opponent: bruno });

  await blockPlayer(ana, bruno);

  await requestConfirmation(server, { user: bruno, match }).expect(200);
});

test('friend requests are refused both ways', async () => {
  await blockPlayer(ana, bruno);

  await server.requestAs(ana).put(`/friends/${bruno.id}`).expect(404);
  await server.requestAs(bruno).put(`/friends/${ana.id}`).expect(404);
});

test('invitations are refused both ways', async () => {
  await blockPlayer(ana, bruno);

  await requestInvitation(server, { creator: ana, opponent: bruno }).expect(404);
  await requestInvitation(server, { creator: bruno, opponent: ana }).expect(404);
});

test("blocking removes the player's comments from the inbox", async () => {
  const { match } = await createPlayedMatch(server, { creator: ana, opponent: bruno });
  await createTestComment(server, { user: bruno, match });

  await blockPlayer(ana, bruno);

  assert.deepEqual(await fetchItemValues(server, ana, '/notifications', 'type'), []);
});

test('blocked players are paged latest first, each once', async () => {
  const carla = await createTestUser(server);
  await blockPlayer(ana, bruno);
  server.clock.advance(1000);
  await blockPlayer(ana, carla);
  await blockPlayer(ana, carla);

  const players = await listAllPages(server.requestAs(ana), '/blocks', { limit: 1 });

  assert.deepEqual(
    players.map(({ id }) => id),
    [carla.id, bruno.id],
  );
});

test('unblocking makes both players visible again', async () => {
  await blockPlayer(ana, bruno);

  await unblockPlayer(ana, bruno);

  assert.deepEqual(await fetchIdsAsBoth('/players'), [[bruno.id], [ana.id]]);
});

test('the blocked player cannot remove the block', async () => {
  await blockPlayer(ana, bruno);

  await unblockPlayer(bruno, ana);

  assert.deepEqual(await fetchIdsAsBoth('/blocks'), [[bruno.id], []]);
});

test('blocking oneself returns 422', async () => {
  await server.requestAs(ana).put(`/blocks/${ana.id}`).expect(422);
});
