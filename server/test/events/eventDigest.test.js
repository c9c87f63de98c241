import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { scheduleEventDigests, sendEventDigest } from '../../src/features/events/digestJobs.js';
import { createTestClub } from '../support/clubFixtures.js';
import { cancelTestEvent, createTestEvent, listPushesAt } from '../support/eventFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const FIRST_DIGEST_TIME = '2030-01-07T18:00:00Z';
const SECOND_DIGEST_TIME = '2030-01-08T18:00:00Z';

const server = setUpTestServer();
let club;
let player;

beforeEach(async () => {
  club = await createTestClub(server);
  player = await createTestUser(server, { city: 'Getafe', radiusKm: 25 });
});

function listDigests(instant, user = player) {
  return listPushesAt(server, { instant, user, type: 'nearbyEvents' });
}

async function listDigestTitles(instant) {
  return (await listDigests(instant)).map((digest) => digest.title);
}

describe('the daily digest', () => {
  it('is not sent before 19:00 local time', async () => {
    await createTestEvent(server, { club });

    assert.deepEqual(await listDigests('2030-01-07T17:59:00Z'), []);
  });

  it("is sent at 19:00 in the time zone of the player's city", async () => {
    const tokyoPlayer = await createTestUser(server, { city: 'Tokyo' });
    await createTestEvent(server, { club: await createTestClub(server, { city: 'Tokyo' }) });

    const [digest] = await listDigests('2030-01-07T10:00:00Z', tokyoPlayer);

    assert.equal(digest.title, 'New tournament near you');
  });

  it("combines a day's events into one notification", async () => {
    await createTestEvent(server, { club });
    await createTestEvent(server, { club });

    assert.deepEqual(await listDigestTitles(FIRST_DIGEST_TIME), ['2 new events near you']);
  });

  it('announces an event posted after it on the next day', async () => {
    const firstEvent = await createTestEvent(server, { club });
    await listDigests(FIRST_DIGEST_TIME);
    const lateEvent = await createTestEvent(server, { club });

    assert.equal((await listDigests('2030-01-07T22:59:00Z')).length, 1);
    const links = (await listDigests(SECOND_DIGEST_TIME)).map((digest) => digest.link);
    assert.deepEqual(links, [`/e/${firstEvent.id}`, `/e/${lateEvent.id}`]);
  });

  it('is sent once when its jobs run twice', async () => {
    const event = await createTestEvent(server, { club });
    await listDigests(FIRST_DIGEST_TIME);

    await scheduleEventDigests(server.context, { eventId: event.id });

    assert.equal((await listDigests(FIRST_DIGEST_TIME)).length, 1);
  });

  it("combines two days' events when both jobs run together", async () => {
    await createTestEvent(server, { club });
    server.clock.set(new Date(FIRST_DIGEST_TIME));
    await createTestEvent(server, { club });

    assert.deepEqual(await listDigestTitles(SECOND_DIGEST_TIME), ['2 new events near you']);
  });

  it("merges a job that runs after midnight into that day's digest", async () => {
    await createTestEvent(server, { club });
    await listDigests('2030-01-08T02:00:00Z');
    await createTestEvent(server, { club });

    assert.deepEqual(await listDigestTitles(SECOND_DIGEST_TIME), ['2 new events near you']);
  });

  it('skips a player of the same city whose radius is too small', async () => {
    const playerOutsideRadius = await createTestUser(server, { city: 'Getafe', radiusKm: 5 });
    await createTestEvent(server, { club });

    assert.deepEqual(await listDigests(FIRST_DIGEST_TIME, playerOutsideRadius), []);
  });

  it('skips a player who muted nearbyEvent', async () => {
    const settings = { mutedNotificationCategories: ['nearbyEvent'] };
    await server.requestAs(player).patch('/me/settings').send(settings).expect(200);
    await createTestEvent(server, { club });

    assert.deepEqual(await listDigests(FIRST_DIGEST_TIME), []);
  });

  it('skips a cancelled event', async () => {
    await cancelTestEvent(server, { club, event: await createTestEvent(server, { club }) });

    assert.deepEqual(await listDigests(FIRST_DIGEST_TIME), []);
  });

  it('notifies 50,000 players in its job and none while posting', async () => {
    const city = { id: club.cityId, lat: club.lat, lon: club.lon, timeZone: club.timeZone };
    // The club's admin is the city's 50,000th player.
    await server.db.raw(
      `INSERT INTO users (status, display_name, search_name, level, city_id, last_active_on, created_at)
       SELECT 'active', 'Player', 'player', 'amateur', ?, '2030-01-07', '2030-01-07'
       FROM generate_series(1, 49999)`,
      [city.id],
    );
    const countNotifications = async () => (await server.db('notifications').count())[0].count;

    await createTestEvent(server, { club });
    assert.equal(await countNotifications(), 0);

    await sendEventDigest(server.context, { city, day: '2030-01-07' });
    assert.equal(await countNotifications(), 50_000);
  });
});
