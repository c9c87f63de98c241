import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchBody } from '../support/readRequests.js';
import { createValidatedMatch, OPPONENT_WIN } from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestAccount, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function createRankedUser(displayName, { points, winCount = 0, ...profile }) {
  const user = await createTestUser(server, { displayName, ...profile });
  await server.db('users').where({ id: user.id }).update({ points, winCount });
  return user;
}

/** Creates players P0, P1, ... with the given points. */
function createRankedUsers(pointValues) {
  return Promise.all(pointValues.map((points, index) => createRankedUser(`P${index}`, { points })));
}

async function createPlayersInEachScope() {
  await createRankedUser('Sevilla amateur', { points: 90, city: 'Sevilla' });
  await createRankedUser('Getafe pro', { points: 60, city: 'Getafe', level: 'pro' });
  return createRankedUser('Viewer', { points: 30 });
}

function listRanks({ items }) {
  return items.map(({ rank }) => rank);
}

function listNames({ items }) {
  return items.map(({ displayName }) => displayName);
}

test('orders players by points, then by wins', async () => {
  const viewer = await createRankedUser('Fewer wins', { points: 30, winCount: 0 });
  await createRankedUser('More wins', { points: 30, winCount: 3 });
  await createRankedUser('More points', { points: 33, winCount: 0 });

  const page = await fetchBody(server, viewer, '/ranking');

  assert.deepEqual(listNames(page), ['More points', 'More wins', 'Fewer wins']);
  assert.deepEqual(listRanks(page), [1, 2, 3]);
});

test('gives equal points and wins the same rank, also across pages', async () => {
  const [viewer] = await createRankedUsers([50, 40, 40, 40, 10]);

  const firstPage = await fetchBody(server, viewer, '/ranking?limit=2');
  const lastPage = await fetchBody(server, viewer, `/ranking?cursor=${firstPage.nextCursor}`);

  assert.deepEqual(
    [listRanks(firstPage), listRanks(lastPage)],
    [
      [1, 2],
      [2, 2, 5],
    ],
  );
  assert.equal(new Set([...listNames(firstPage), ...listNames(lastPage)]).size, 5);
});

for (const [scope, expectedNames] of [
  ['all', ['Sevilla amateur', 'Getafe pro', 'Viewer']],
  ['level', ['Sevilla amateur', 'Viewer']],
  ['radius', ['Getafe pro', 'Viewer']],
]) {
  test(`ranks the caller among the players of scope ${scope}`, async () => {
    const viewer = await createPlayersInEachScope();

    const page = await fetchBody(server, viewer, `/ranking?scope=${scope}`);

    assert.deepEqual(listNames(page), expectedNames);
    assert.equal(page.currentPlayer.rank, expectedNames.length);
  });
}

test('returns 422 LOCATION_REQUIRED for scope radius with no coordinates', async () => {
  const viewer = await createTestUser(server, { city: 'No such town' });

  const { body } = await server.requestAs(viewer).get('/ranking?scope=radius').expect(422);

  assert.equal(body.code, 'LOCATION_REQUIRED');
});

test('gives the next rank and the points to it when the caller is not on the page', async () => {
  const users = await createRankedUsers([90, 47, 47, 30]);

  const { currentPlayer } = await fetchBody(server, users[3], '/ranking?limit=1');

  const { rank, nextRank, pointsToNextRank } = currentPlayer;
  assert.deepEqual(
    { rank, nextRank, pointsToNextRank },
    { rank: 4, nextRank: 2, pointsToNextRank: 17 },
  );
});

test('gives the leader no next rank', async () => {
  const [leader] = await createRankedUsers([90, 47]);

  assert.equal((await fetchBody(server, leader, '/ranking')).currentPlayer.nextRank, null);
});

for (const scope of ['all', 'level', 'radius']) {
  test(`starts two rows above the caller with start=me in scope ${scope}`, async () => {
    const users = await createRankedUsers([80, 70, 60, 50, 40, 30, 20, 10]);

    const page = await fetchBody(server, users[5], `/ranking?start=me&scope=${scope}`);

    assert.deepEqual(listRanks(page), [4, 5, 6, 7, 8]);
    assert.equal(page.isFirstPage, false);
  });
}

test('includes the caller with start=me when many players share their rank', async () => {
  const users = await createRankedUsers(Array(12).fill(0));

  for (const user of users) {
    const page = await fetchBody(server, user, '/ranking?start=me&limit=4');
    assert.ok(listNames(page).includes(user.displayName));
  }
});

test('omits accounts with no profile', async () => {
  await createTestAccount(server);
  const [viewer] = await createRankedUsers([0]);

  assert.deepEqual(listNames(await fetchBody(server, viewer, '/ranking')), ['P0']);
});

for (const [scope, changes] of [
  ['all', { status: 'deleted' }],
  ['all', { status: 'suspended' }],
  ['level', { level: 'pro' }],
  ['radius', { cityId: null }],
]) {
  test(`moves the caller up in scope ${scope} when the leader gets ${JSON.stringify(changes)}`, async () => {
    const [leader, viewer] = await createRankedUsers([50, 40]);

    await server.db('users').where({ id: leader.id }).update(changes);

    const { currentPlayer } = await fetchBody(server, viewer, `/ranking?scope=${scope}`);
    assert.deepEqual([currentPlayer.rank, currentPlayer.nextRank], [1, null]);
  });
}

test('reflects a validated result', async () => {
  const { creator } = await createValidatedMatch(server, { score: OPPONENT_WIN });

  const { items } = await fetchBody(server, creator, '/ranking');

  assert.deepEqual(
    items.map(({ rank, displayName, points, winCount }) => [rank, displayName, points, winCount]),
    [
      [1, 'Bruno Gil', 10, 1],
      [2, 'Ana Soler', 3, 0],
    ],
  );
});

test('GET /home ranks the caller within their radius', async () => {
  const viewer = await createPlayersInEachScope();

  assert.deepEqual((await fetchBody(server, viewer, '/home')).rank, {
    position: 2,
    scope: 'radius',
  });
});

test('GET /home ranks a caller with no coordinates among all players', async () => {
  await createPlayersInEachScope();
  const viewer = await createTestUser(server, { city: 'No such town' });

  assert.deepEqual((await fetchBody(server, viewer, '/home')).rank, { position: 4, scope: 'all' });
});
