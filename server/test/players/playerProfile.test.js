import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setUpTestServer } from '../support/testServer.js';
import {
  createTestAccount,
  createTestBlock,
  createTestFriendship,
  createTestUser,
} from '../support/userFixtures.js';

const server = setUpTestServer();

const requestPlayer = (viewer, player) => server.requestAs(viewer).get(`/players/${player.id}`);

async function getFriendship(viewer, player) {
  return (await requestPlayer(viewer, player).expect(200)).body.friendship;
}

test('returns the public profile and no account or settings field', async () => {
  const viewer = await createTestUser(server);
  const player = await createTestUser(server, { displayName: 'Bea', description: 'Lefty' });

  const { body } = await requestPlayer(viewer, player).expect(200);

  assert.deepEqual(body, {
    id: player.id,
    displayName: 'Bea',
    description: 'Lefty',
    level: 'amateur',
    isDeleted: false,
    city: 'Madrid',
    distanceKm: 0,
    isSameCity: true,
    racquet: 'control',
    surface: 'clay',
    availability: [{ day: 6, start: '09:00', end: '13:00' }],
    sharedBlocks: [{ day: 6, start: '09:00', end: '13:00' }],
    nextSharedTime: '2030-01-12T08:00:00.000Z',
    points: 0,
    matchCount: 0,
    winCount: 0,
    friendship: 'none',
  });
});

test('has no distance when the player has no coordinates', async () => {
  const viewer = await createTestUser(server);
  const player = await createTestUser(server, { city: 'Nowhereville' });

  assert.equal((await requestPlayer(viewer, player)).body.distanceKm, null);
});

test('shows a friend request as sent to one player and received to the other', async () => {
  const requester = await createTestUser(server);
  const recipient = await createTestUser(server);
  await createTestFriendship(server, requester, recipient, 'pending');

  assert.equal(await getFriendship(requester, recipient), 'sent');
  assert.equal(await getFriendship(recipient, requester), 'received');
});

test('shows an accepted friendship', async () => {
  const viewer = await createTestUser(server);
  const friend = await createTestUser(server);
  await createTestFriendship(server, viewer, friend);

  assert.equal(await getFriendship(viewer, friend), 'accepted');
});

test('returns 404 PLAYER_NOT_FOUND for an unknown id', async () => {
  const viewer = await createTestUser(server);

  const { body } = await requestPlayer(viewer, { id: randomUUID() }).expect(404);

  assert.equal(body.code, 'PLAYER_NOT_FOUND');
});

test('returns 404 for an account with no profile', async () => {
  await requestPlayer(await createTestUser(server), await createTestAccount(server)).expect(404);
});

test('returns 404 to a player whom the other has blocked', async () => {
  const blocker = await createTestUser(server);
  const blocked = await createTestUser(server);
  await createTestBlock(server, blocker, blocked);

  await requestPlayer(blocked, blocker).expect(404);
});
