import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatScore } from '../../src/features/results/scoreText.js';
import { createTestPlayers } from '../support/matchFixtures.js';
import { fetchBody } from '../support/readRequests.js';
import {
  createMatchHistory,
  createPendingMatch,
  createValidatedMatch,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function createHistoryWithTwoOpponents() {
  const { creator, opponent } = await createTestPlayers(server);
  const otherOpponent = await createTestUser(server, { displayName: 'Álvaro Muñoz' });
  await createMatchHistory(server, { creator, opponent, scores: ['6-0 6-0', '1-6 1-6'] });
  await createValidatedMatch(server, { creator, opponent: otherOpponent, score: '6-2 6-2' });
  return { creator, opponent, otherOpponent };
}

function listScores({ items }) {
  return items.map(({ sets }) => formatScore(sets));
}

test("GET /results gives the score, outcome and points from the caller's side", async () => {
  const { creator, opponent } = await createValidatedMatch(server, { score: '7-6(7-3) 6-1' });

  const page = await fetchBody(server, opponent, '/results');

  const [result] = page.items;
  assert.deepEqual(listScores(page), ['6–7 (3–7), 1–6']);
  assert.deepEqual([result.opponent.id, result.isWin, result.points], [creator.id, false, 3]);
});

test('GET /results omits a result that is not validated', async () => {
  const { creator } = await createPendingMatch(server);

  assert.deepEqual((await fetchBody(server, creator, '/results')).items, []);
});

test('GET /results pages from the latest match to the oldest', async () => {
  const { creator } = await createHistoryWithTwoOpponents();

  const firstPage = await fetchBody(server, creator, '/results?limit=2');
  const lastPage = await fetchBody(server, creator, `/results?cursor=${firstPage.nextCursor}`);

  assert.deepEqual(listScores(firstPage), ['6–2, 6–2', '1–6, 1–6']);
  assert.deepEqual(listScores(lastPage), ['6–0, 6–0']);
});

test('GET /results filters by opponentId', async () => {
  const { creator, otherOpponent } = await createHistoryWithTwoOpponents();

  const page = await fetchBody(server, creator, `/results?opponentId=${otherOpponent.id}`);

  assert.deepEqual(listScores(page), ['6–2, 6–2']);
});

test('GET /opponents pages from the most frequent opponent', async () => {
  const { creator, opponent, otherOpponent } = await createHistoryWithTwoOpponents();

  const firstPage = await fetchBody(server, creator, '/opponents?limit=1');
  const lastPage = await fetchBody(server, creator, `/opponents?cursor=${firstPage.nextCursor}`);

  const playerIds = [...firstPage.items, ...lastPage.items].map(({ player }) => player.id);
  assert.deepEqual(playerIds, [opponent.id, otherOpponent.id]);
});

test('GET /opponents finds a name regardless of case and accents', async () => {
  const { creator, otherOpponent } = await createHistoryWithTwoOpponents();

  const { items } = await fetchBody(server, creator, '/opponents?name=MUNOZ');

  assert.deepEqual(
    items.map(({ player }) => player.id),
    [otherOpponent.id],
  );
});
