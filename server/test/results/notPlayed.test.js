import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../src/utils/dates.js';
import { fetchMatch, listDeliveredPushes } from '../support/matchFixtures.js';
import {
  createPendingMatch,
  createPlayedMatch,
  fetchPoints,
  requestDispute,
  requestNotPlayedReport,
  requestSubmission,
} from '../support/resultFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createReportedMatch() {
  const fixture = await createPlayedMatch(server);
  await requestNotPlayedReport(server, { user: fixture.creator, match: fixture.match }).expect(200);
  return fixture;
}

test('keeps the match played for 72 h after the first report', async () => {
  const { match, opponent } = await createReportedMatch();

  const { state, autoCancelsAt } = await fetchMatch(server, { user: opponent, match });

  assert.deepEqual([state, autoCancelsAt], ['played', '2030-01-10T09:00:00.000Z']);
});

test('notifies the other player of the report', async () => {
  const { opponent } = await createReportedMatch();

  const [push] = await listDeliveredPushes(server, opponent);

  assert.equal(push.title, "Ana Soler says you didn't play or finish");
});

test('cancels the match with no points when both players report it', async () => {
  const { match, creator, opponent } = await createReportedMatch();

  const { body } = await requestNotPlayedReport(server, { user: opponent, match }).expect(200);

  assert.equal(body.state, 'cancelled');
  assert.deepEqual(await fetchPoints(server, [creator, opponent]), [0, 0]);
});

test('returns 409 for a second report by the same player', async () => {
  const { match, creator } = await createReportedMatch();

  await requestNotPlayedReport(server, { user: creator, match }).expect(409);
});

test('cancels the match when no result follows in 72 h', async () => {
  const { match, creator } = await createReportedMatch();

  server.clock.advance(72 * HOUR_MS);
  await server.runDueJobs();

  assert.equal((await fetchMatch(server, { user: creator, match })).state, 'cancelled');
});

test('withdraws the report when a result follows', async () => {
  const { match, opponent } = await createReportedMatch();
  server.clock.advance(HOUR_MS);
  await requestSubmission(server, { user: opponent, match }).expect(200);

  server.clock.advance(71 * HOUR_MS);
  await server.runDueJobs();

  const { state, notPlayedBy } = await fetchMatch(server, { user: opponent, match });
  assert.deepEqual([state, notPlayedBy], ['pending_validation', null]);
});

test('returns 409 while a result is pending', async () => {
  const { match, opponent } = await createPendingMatch(server);

  await requestNotPlayedReport(server, { user: opponent, match }).expect(409);
});

test('returns 409 before scheduledAt', async () => {
  const { match, creator } = await createPlayedMatch(server, { state: 'accepted' });

  await requestNotPlayedReport(server, { user: creator, match }).expect(409);
});

test('cancels a match when its submitter agrees with a not-played dispute', async () => {
  const { match, creator, opponent } = await createPendingMatch(server);
  await requestDispute(server, { user: opponent, match, score: null }).expect(200);

  const { body } = await requestNotPlayedReport(server, { user: creator, match }).expect(200);

  assert.deepEqual([body.state, body.sets], ['cancelled', []]);
});
