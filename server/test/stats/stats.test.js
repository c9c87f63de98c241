import assert from 'node:assert/strict';
import { test } from 'node:test';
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
import { createTestAccount, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

function fetchStats(player, viewer = player) {
  return fetchBody(server, viewer, `/players/${player.id}/stats`);
}

async function fetchStatsAfter(scores) {
  const players = await createTestPlayers(server);
  await createMatchHistory(server, { ...players, scores });
  return fetchStats(players.creator);
}

test('returns zeros and no streak for a player with no matches', async () => {
  const { matchCount, winPercent, currentStreak, trend } = await fetchStatsAfter([]);

  assert.deepEqual([matchCount, winPercent, currentStreak, trend], [0, 0, null, []]);
});

test('counts matches and sets', async () => {
  const stats = await fetchStatsAfter([CREATOR_WIN, OPPONENT_WIN, '6-4 4-6 6-4']);

  assert.deepEqual(
    [stats.matchCount, stats.winCount, stats.lossCount, stats.winPercent],
    [3, 2, 1, 67],
  );
  assert.deepEqual(stats.sets, { winCount: 4, lossCount: 3 });
});

test('counts every tiebreak', async () => {
  const stats = await fetchStatsAfter(['7-6(7-2) 7-6(7-4)', '6-7(1-7) 0-6', '7-5 7-5']);

  assert.deepEqual(stats.tiebreaks, { winCount: 2, lossCount: 1 });
});

test('counts deciding sets', async () => {
  const stats = await fetchStatsAfter(['6-4 4-6 6-4', '6-4 4-6 4-6', '4-6 6-4 4-6', CREATOR_WIN]);

  assert.deepEqual(stats.decidingSets, { winCount: 1, lossCount: 2 });
});

test('counts matches after losing the first set', async () => {
  const stats = await fetchStatsAfter(['4-6 6-4 6-4', OPPONENT_WIN, '6-4 4-6 4-6']);

  assert.deepEqual(stats.afterLosingFirstSet, { winCount: 1, lossCount: 1 });
});

test("groups the record by the opponent's level at acceptance", async () => {
  const creator = await createTestUser(server);
  const opponent = await createTestUser(server, { level: 'pro' });
  await createValidatedMatch(server, { creator, opponent });
  await server.db('users').where({ id: opponent.id }).update({ level: 'amateur' });

  const { byOpponentLevel } = await fetchStats(creator);

  assert.deepEqual(byOpponentLevel.pro, { winCount: 1, lossCount: 0 });
  assert.deepEqual(byOpponentLevel.amateur, { winCount: 0, lossCount: 0 });
});

test('orders the streak and the trend by scheduledAt, not by validation', async () => {
  const players = await createTestPlayers(server);
  await createMatchHistory(server, { ...players, scores: [CREATOR_WIN, CREATOR_WIN] });
  const scheduledAt = getPastInstant(server, 5);
  await createValidatedMatch(server, { ...players, score: OPPONENT_WIN, scheduledAt });

  const { currentStreak, trend } = await fetchStats(players.creator);

  assert.deepEqual(currentStreak, { isWin: true, matchCount: 2 });
  assert.deepEqual(
    trend.map(({ isWin }) => isWin),
    [false, true, true],
  );
});

test('keeps the longest win streak during a losing streak', async () => {
  const stats = await fetchStatsAfter([CREATOR_WIN, CREATOR_WIN, OPPONENT_WIN]);

  assert.deepEqual(
    [stats.currentStreak, stats.longestWinStreak],
    [{ isWin: false, matchCount: 1 }, 2],
  );
});

test('limits the trend to the last 10 matches', async () => {
  const { trend } = await fetchStatsAfter([OPPONENT_WIN, ...Array(10).fill(CREATOR_WIN)]);

  assert.deepEqual(
    trend.map(({ points }) => points),
    Array(10).fill(10),
  );
});

test('lists only opponents with 2 or more matches as frequent', async () => {
  const { creator, opponent } = await createTestPlayers(server);
  await createMatchHistory(server, {
    creator,
    opponent,
    scores: [CREATOR_WIN, OPPONENT_WIN, CREATOR_WIN],
  });
  await createValidatedMatch(server, { creator, opponent: await createTestUser(server) });

  const { frequentOpponents } = await fetchStats(creator);

  assert.deepEqual(
    frequentOpponents.map(({ player, winCount, lossCount }) => [player.id, winCount, lossCount]),
    [[opponent.id, 2, 1]],
  );
});

test("gives the head-to-head against the caller in another player's stats", async () => {
  const { creator, opponent } = await createTestPlayers(server);
  await createMatchHistory(server, {
    creator,
    opponent,
    scores: [CREATOR_WIN, OPPONENT_WIN, CREATOR_WIN],
  });
  await createValidatedMatch(server, { creator: opponent, opponent: await createTestUser(server) });

  const { headToHead } = await fetchStats(opponent, creator);

  assert.deepEqual(headToHead, { viewerWinCount: 2, playerWinCount: 1 });
});

test("ranks a player outside the caller's radius among all players", async () => {
  const { creator } = await createValidatedMatch(server);
  const distantPlayer = await createTestUser(server, { city: 'Sevilla' });

  assert.deepEqual((await fetchStats(distantPlayer, creator)).rank, { position: 3, scope: 'all' });
});

test('returns 404 for an account with no profile', async () => {
  const account = await createTestAccount(server);
  const viewer = await createTestUser(server);

  await server.requestAs(viewer).get(`/players/${account.id}/stats`).expect(404);
});
