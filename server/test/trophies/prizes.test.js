import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestPlayers, listDeliveredPushes } from '../support/matchFixtures.js';
import { fetchBody } from '../support/readRequests.js';
import {
  createMatchHistory,
  createValidatedMatch,
  CREATOR_WIN,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function addPrize(points) {
  const output = await server.runOperator(
    'add-prize',
    '--title=Overgrips',
    '--description=A pack of three',
    '--claim=Ask at the desk',
    `--points=${points}`,
  );
  return output.match(/[0-9a-f-]{36}/)[0];
}

async function fetchPrize(user) {
  const { items } = await fetchBody(server, user, '/prizes');
  return items[0];
}

async function countPrizePushes(user) {
  const pushes = await listDeliveredPushes(server, user);
  return pushes.filter(({ type }) => type === 'prizeUnlocked').length;
}

test('unlocks a prize when a validation reaches pointsRequired', async () => {
  await addPrize(10);

  const { creator } = await createValidatedMatch(server);

  const { unlockedAt, claimInstructions } = await fetchPrize(creator);
  assert.deepEqual(
    [unlockedAt, claimInstructions],
    [server.clock.now().toISOString(), 'Ask at the desk'],
  );
});

test('hides the claim instructions of a locked prize', async () => {
  await addPrize(10);

  const { opponent } = await createValidatedMatch(server);

  const { unlockedAt, claimInstructions } = await fetchPrize(opponent);
  assert.deepEqual([unlockedAt, claimInstructions], [null, null]);
});

test('notifies a player once of an unlocked prize', async () => {
  await addPrize(10);
  const players = await createTestPlayers(server);

  await createMatchHistory(server, { ...players, scores: [CREATOR_WIN, CREATOR_WIN] });

  assert.equal(await countPrizePushes(players.creator), 1);
});

test('add-prize unlocks the prize for players who already have the points', async () => {
  const { creator } = await createValidatedMatch(server);

  await addPrize(10);

  assert.notEqual((await fetchPrize(creator)).unlockedAt, null);
});

test('add-prize notifies the players who already have the points', async () => {
  const { creator } = await createValidatedMatch(server);

  await addPrize(10);

  assert.equal(await countPrizePushes(creator), 1);
});

test('edit-prize does not notify a player who already unlocked the prize', async () => {
  const prizeId = await addPrize(10);
  const { creator } = await createValidatedMatch(server);

  await server.runOperator('edit-prize', prizeId, '--points', '5');

  assert.equal(await countPrizePushes(creator), 1);
});

test('add-prize refuses points that are not a positive integer', async () => {
  await assert.rejects(addPrize('1.5'), /points must be an integer/);
});

test('edit-prize changes only the given fields', async () => {
  const prizeId = await addPrize(50);

  await server.runOperator('edit-prize', prizeId, '--title', 'Balls');

  const { title, description } = await fetchPrize(await createTestUser(server));
  assert.deepEqual([title, description], ['Balls', 'A pack of three']);
});

test('edit-prize unlocks the prize when it lowers the points', async () => {
  const prizeId = await addPrize(50);
  const { creator } = await createValidatedMatch(server);

  await server.runOperator('edit-prize', prizeId, '--points', '10');

  assert.notEqual((await fetchPrize(creator)).unlockedAt, null);
});

test('retire-prize stops the prize from being listed or unlocked', async () => {
  await server.runOperator('retire-prize', await addPrize(10));

  const { creator } = await createValidatedMatch(server);

  assert.equal(await fetchPrize(creator), undefined);
});

test('retire-prize keeps the prize listed for a player who unlocked it', async () => {
  const { creator } = await createValidatedMatch(server);

  await server.runOperator('retire-prize', await addPrize(10));

  assert.equal((await fetchPrize(creator)).isRetired, true);
});

test('list-prizes prints the number of unlocks', async () => {
  await createValidatedMatch(server);
  await addPrize(3);

  assert.match(await server.runOperator('list-prizes'), /Overgrips +3 +2$/m);
});

test('list-prize-unlocks prints points, matches and distinct opponents', async () => {
  const prizeId = await addPrize(30);
  const { creator, opponent } = await createTestPlayers(server);
  await createMatchHistory(server, { creator, opponent, scores: [CREATOR_WIN, CREATOR_WIN] });
  await createValidatedMatch(server, { creator, opponent: await createTestUser(server) });

  const output = await server.runOperator('list-prize-unlocks', prizeId);

  assert.match(output, /Ana Soler .* 30 +3 +2$/m);
  assert.doesNotMatch(output, /Bruno Gil/);
});
