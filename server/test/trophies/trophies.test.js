import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listEarnedTrophyCodes } from '../../src/features/trophies/trophies.js';
import { createTestPlayers } from '../support/matchFixtures.js';
import { fetchBody } from '../support/readRequests.js';
import {
  createMatchHistory,
  createValidatedMatch,
  CREATOR_WIN,
  getPastInstant,
  OPPONENT_WIN,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function fetchTrophy(code, { player, viewer = player }) {
  const { items } = await fetchBody(server, viewer, `/players/${player.id}/trophies`);
  return items.find((trophy) => trophy.code === code);
}

for (const [code, isWin, threshold] of [
  ['first_match', false, 1],
  ['played_10', false, 10],
  ['played_50', false, 50],
  ['played_100', false, 100],
  ['wins_10', true, 10],
  ['wins_25', true, 25],
  ['streak_5', true, 5],
]) {
  test(`earns ${code} at exactly ${threshold} ${isWin ? 'wins' : 'losses'}`, () => {
    assert.equal(listEarnedTrophyCodes(Array(threshold - 1).fill(isWin)).includes(code), false);
    assert.equal(listEarnedTrophyCodes(Array(threshold).fill(isWin)).includes(code), true);
  });
}

test('does not earn streak_5 with five wins that a loss separates', () => {
  assert.deepEqual(listEarnedTrophyCodes([true, true, true, false, true, true]), ['first_match']);
});

test('gives both players first_match on validation', async () => {
  const { creator, opponent } = await createValidatedMatch(server);

  for (const player of [creator, opponent]) {
    const { earnedAt, isNew } = await fetchTrophy('first_match', { player });
    assert.deepEqual([earnedAt, isNew], [server.clock.now().toISOString(), true]);
  }
});

test('reports the progress of locked trophies', async () => {
  const { creator, opponent } = await createTestPlayers(server);
  await createMatchHistory(server, {
    creator,
    opponent,
    scores: [CREATOR_WIN, OPPONENT_WIN, CREATOR_WIN],
  });

  const { items } = await fetchBody(server, creator, `/players/${creator.id}/trophies`);

  assert.deepEqual(
    items.map(({ progress, threshold }) => `${progress}/${threshold}`),
    ['1/1', '3/10', '3/50', '3/100', '2/10', '2/25', '1/5'],
  );
});

test('earns streak_5 when a late validation completes an earlier streak', async () => {
  const players = await createTestPlayers(server);
  await createMatchHistory(server, {
    ...players,
    scores: [...Array(4).fill(CREATOR_WIN), OPPONENT_WIN],
  });

  await createValidatedMatch(server, { ...players, scheduledAt: getPastInstant(server, 3.5) });

  assert.notEqual((await fetchTrophy('streak_5', { player: players.creator })).earnedAt, null);
});

test('keeps a trophy seen after later matches', async () => {
  const { creator, opponent } = await createValidatedMatch(server);
  await server
    .requestAs(creator)
    .post('/me/trophies/seen')
    .send({ codes: ['first_match'] })
    .expect(204);

  await createValidatedMatch(server, { creator, opponent });

  assert.equal((await fetchTrophy('first_match', { player: creator })).isNew, false);
});

test("never reports another player's trophy as new", async () => {
  const { creator, opponent } = await createValidatedMatch(server);

  const trophy = await fetchTrophy('first_match', { player: creator, viewer: opponent });

  assert.equal(trophy.isNew, false);
});
