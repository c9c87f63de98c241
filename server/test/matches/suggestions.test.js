import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '../../src/utils/dates.js';
import {
  createTestBooking,
  createTestClubWithCourt,
  getMadridInstant,
} from '../support/bookingFixtures.js';
import { createTestMatch, createTestPlayers } from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestFriendship, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

const TUESDAY_EVENING = { day: 2, start: '19:00', end: '21:00' };
const SATURDAY_MORNING = { day: 6, start: '09:00', end: '13:00' };

const getJanuaryTime = (day, time) => getMadridInstant(time, `2030-01-${day}`).toISOString();

async function fetchSuggestions(user, opponent) {
  const query = { opponentId: opponent?.id };
  return (await server.requestAs(user).get('/match-suggestions').query(query).expect(200)).body;
}

describe('suggested times', () => {
  test('are the next three that both players share', async () => {
    const user = await createTestUser(server, {
      availability: [TUESDAY_EVENING, SATURDAY_MORNING],
    });
    const opponent = await createTestUser(server, {
      availability: [TUESDAY_EVENING, { ...SATURDAY_MORNING, start: '11:00' }],
    });

    const { timeSource, times } = await fetchSuggestions(user, opponent);

    assert.equal(timeSource, 'shared');
    assert.deepEqual(times, [
      getJanuaryTime('08', '19:00'),
      getJanuaryTime('12', '11:00'),
      getJanuaryTime('15', '19:00'),
    ]);
  });

  for (const [expectedSource, ownBlocks, opponentBlocks, expectedTime] of [
    ['opponent', [SATURDAY_MORNING], [TUESDAY_EVENING], getJanuaryTime('08', '19:00')],
    ['mine', [SATURDAY_MORNING], [], getJanuaryTime('12', '09:00')],
    ['default', [], [], getJanuaryTime('07', '19:00')],
  ]) {
    test(`fall back to timeSource ${expectedSource}`, async () => {
      const user = await createTestUser(server, { availability: ownBlocks });
      const opponent = await createTestUser(server, { availability: opponentBlocks });

      const { timeSource, times } = await fetchSuggestions(user, opponent);

      assert.deepEqual([timeSource, times[0], times.length], [expectedSource, expectedTime, 3]);
    });
  }

  test('are at least 2 hours ahead', async () => {
    const user = await createTestUser(server, {
      availability: [{ day: 1, start: '09:00', end: '24:00' }],
    });

    assert.equal((await fetchSuggestions(user)).times[0], getJanuaryTime('07', '12:00'));
  });

  test('are returned for a block in the hour that daylight saving skips', async () => {
    server.clock.set(new Date('2030-03-08T12:00:00Z'));
    const user = await createTestUser(server, {
      city: 'New York',
      timeZone: 'America/New_York',
      availability: [{ day: 0, start: '02:00', end: '03:00' }],
    });

    assert.equal((await fetchSuggestions(user)).times.length, 3);
  });

  for (const role of ['creator', 'opponent']) {
    test(`are clear of the ${role}'s other matches`, async () => {
      const players = await createTestPlayers(server);
      await createTestMatch(server, {
        creator: players[role],
        opponent: await createTestUser(server),
        scheduledAt: getJanuaryTime('12', '09:00'),
      });

      const { times } = await fetchSuggestions(players.creator, players.opponent);

      assert.equal(times[0], getJanuaryTime('12', '11:00'));
    });
  }
});

describe('suggested place and format', () => {
  test('are null and bo3 for a player with no match', async () => {
    const { place, format } = await fetchSuggestions(await createTestUser(server));

    assert.deepEqual([place, format], [null, 'bo3']);
  });

  async function createHistory() {
    const { creator, opponent } = await createTestPlayers(server);
    await createTestMatch(server, { creator, opponent, place: 'Parque Norte', format: 'bo5' });
    server.clock.advance(MINUTE_MS);
    const thirdPlayer = await createTestUser(server);
    await createTestMatch(server, { creator, opponent: thirdPlayer, place: 'Casa de Campo' });
    return { creator, opponent };
  }

  test('are those last used with the opponent', async () => {
    const { creator, opponent } = await createHistory();

    const { place, format } = await fetchSuggestions(creator, opponent);

    assert.deepEqual([place, format], ['Parque Norte', 'bo5']);
  });

  test('are those last used by the caller when the opponent is new', async () => {
    const { creator } = await createHistory();

    const { place, format } = await fetchSuggestions(creator, await createTestUser(server));

    assert.deepEqual([place, format], ['Casa de Campo', 'bo3']);
  });
});

describe('courts of a club member', () => {
  test('moves a time to the first free slot of its block', async () => {
    const { court, member, admin } = await createTestClubWithCourt(server);
    await createTestBooking(server, { court, user: admin, start: getJanuaryTime('12', '09:00') });

    const { times, freeCourts } = await fetchSuggestions(member);

    assert.equal(times[0], getJanuaryTime('12', '10:00'));
    assert.deepEqual([freeCourts[0].courtId, freeCourts[0].start], [court.id, times[0]]);
  });

  test('skips a block with no free court', async () => {
    const { court, member, admin } = await createTestClubWithCourt(server, { openTo: '10:00' });
    await createTestBooking(server, { court, user: admin, start: getJanuaryTime('12', '09:00') });

    assert.equal((await fetchSuggestions(member)).times[0], getJanuaryTime('19', '09:00'));
  });

  test("prefers the member's own booking to a free slot", async () => {
    const { court, member } = await createTestClubWithCourt(server);
    const start = getJanuaryTime('12', '11:00');
    const booking = await createTestBooking(server, { court, user: member, start });

    const { times, bookings } = await fetchSuggestions(member);

    assert.deepEqual([times[0], bookings[0].bookingId], [start, booking.id]);
  });

  test('GET /match-courts returns the free slot nearest to scheduledAt', async () => {
    const { member } = await createTestClubWithCourt(server);

    const { body } = await server
      .requestAs(member)
      .get('/match-courts')
      .query({ scheduledAt: getJanuaryTime('10', '17:45') })
      .expect(200);

    assert.deepEqual(
      body.items.map(({ start }) => start),
      [getJanuaryTime('10', '18:00')],
    );
  });
});

for (const scheduledAt of ['2029-01-01T00:00:00Z', '2032-01-01T00:00:00Z']) {
  test(`GET /match-courts returns 422 for scheduledAt ${scheduledAt}`, async () => {
    const { member } = await createTestClubWithCourt(server);

    await server.requestAs(member).get('/match-courts').query({ scheduledAt }).expect(422);
  });
}

describe('GET /match-opponents', () => {
  async function fetchOpponentNames(user, query) {
    const { body } = await server.requestAs(user).get('/match-opponents').query(query).expect(200);
    return body.items.map(({ displayName }) => displayName);
  }

  test('lists recent opponents, friends and nearby players once each', async () => {
    await createTestUser(server, { displayName: 'Nearby Player' });
    const { creator, opponent } = await createTestPlayers(server);
    const friend = await createTestUser(server, { displayName: 'Far Friend', city: 'Sevilla' });
    await createTestFriendship(server, creator, friend);
    await createTestMatch(server, { creator, opponent, state: 'played' });

    const names = await fetchOpponentNames(creator, {});

    assert.deepEqual(names, ['Bruno Gil', 'Far Friend', 'Nearby Player']);
  });

  test('searches every player by name', async () => {
    const { creator } = await createTestPlayers(server);
    await createTestUser(server, { displayName: 'Álvaro Muñoz', level: 'pro', city: 'Sevilla' });

    assert.deepEqual(await fetchOpponentNames(creator, { name: 'munoz alv' }), ['Álvaro Muñoz']);
  });
});
