import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../src/utils/dates.js';
import { deleteUserMatchData } from '../../src/workflows/closeMatch.js';
import { createTestMatch, createTestPlayers } from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestFriendship, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

function requestCalendarLink(user, match) {
  return server.requestAs(user).post(`/matches/${match.id}/calendar-links`);
}

async function createCalendarPath({ opponentName = 'Bruno Gil', ...fields } = {}) {
  const creator = await createTestUser(server);
  const opponent = await createTestUser(server, { displayName: opponentName });
  const match = await createTestMatch(server, { creator, opponent, ...fields });
  const { body } = await requestCalendarLink(creator, match).expect(201);
  return new URL(body.url).pathname;
}

async function fetchUnfoldedLines(path) {
  const { text } = await server.request.get(path).expect('Content-Type', /^text\/calendar/);
  return text.replaceAll('\r\n ', '').split('\r\n');
}

test('serves the match as a calendar entry without sign-in', async () => {
  const lines = await fetchUnfoldedLines(await createCalendarPath({ place: 'Parque Norte' }));

  assert.deepEqual(
    lines.filter((line) => /^(DTSTART|DTEND|SUMMARY|LOCATION):/.test(line)),
    [
      'DTSTART:20300112T090000Z',
      'DTEND:20300112T110000Z',
      'SUMMARY:Tennis with Bruno Gil',
      'LOCATION:Parque Norte',
    ],
  );
});

test('keeps markup and separators in the name and place as text', async () => {
  const path = await createCalendarPath({ opponentName: '<b>Gil</b>; B', place: '<i>A</i>, B' });

  const lines = await fetchUnfoldedLines(path);

  assert.ok(lines.includes('SUMMARY:Tennis with <b>Gil</b>\\; B'));
  assert.ok(lines.includes('LOCATION:<i>A</i>\\, B'));
});

test('keeps line breaks in the note inside DESCRIPTION', async () => {
  const path = await createCalendarPath({ note: 'Hi\r\nEND:VEVENT\r\nBEGIN:VEVENT' });

  const lines = await fetchUnfoldedLines(path);

  assert.equal(lines.filter((line) => line === 'END:VEVENT').length, 1);
});

test('returns 410 after 10 minutes', async () => {
  const path = await createCalendarPath();

  server.clock.advance(10 * MINUTE_MS);

  await server.request.get(path).expect(410);
});

test('returns 403 to a friend of a player', async () => {
  const players = await createTestPlayers(server);
  const friend = await createTestUser(server);
  await createTestFriendship(server, friend, players.creator);

  await requestCalendarLink(friend, await createTestMatch(server, players)).expect(403);
});

test('returns 409 for a cancelled match', async () => {
  const players = await createTestPlayers(server);
  const match = await createTestMatch(server, { ...players, state: 'cancelled' });

  await requestCalendarLink(players.creator, match).expect(409);
});

test("returns 410 once a player's data is deleted", async () => {
  const players = await createTestPlayers(server);
  const { body } = await requestCalendarLink(
    players.creator,
    await createTestMatch(server, players),
  );

  await deleteUserMatchData(server.context, { userId: players.opponent.id });

  await server.request.get(new URL(body.url).pathname).expect(410);
});
