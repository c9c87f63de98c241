import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { calculateDistanceKm } from '../../src/utils/geo.js';
import { createTestClub } from '../support/clubFixtures.js';
import {
  cancelTestEvent,
  createTestEvent,
  listEventTitles,
  saveTestEvent,
} from '../support/eventFixtures.js';
import { listAllPages } from '../support/listAllPages.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const KM_PER_LAT_DEGREE = calculateDistanceKm({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

const server = setUpTestServer();
let club;
let player;

beforeEach(async () => {
  club = await createTestClub(server);
  player = await createTestUser(server, { radiusKm: 25 });
});

const postEvent = (title, overrides) => createTestEvent(server, { club, title, ...overrides });
const listTitles = (query) => listEventTitles(server, player, query);
const getPointNorth = (km) => ({ lat: player.lat + km / KM_PER_LAT_DEGREE, lon: player.lon });

describe('GET /events', () => {
  it('orders events by start time', async () => {
    await postEvent('Second', { startsAt: '2030-01-20T09:00:00Z' });
    await postEvent('First', { startsAt: '2030-01-10T09:00:00Z' });

    assert.deepEqual(await listTitles(), ['First', 'Second']);
  });

  it('pages through running and upcoming events of several grid cells in order', async () => {
    for (const [index, km] of [150, -150, 0, 150, -150].entries()) {
      const times = { startsAt: `2030-01-1${index}T09:00:00Z`, endsAt: '2030-01-20T09:00:00Z' };
      await postEvent(`${index}`, { ...times, ...getPointNorth(km) });
    }
    server.clock.set(new Date('2030-01-12T09:00:00Z'));

    const events = await listAllPages(server.requestAs(player), '/events', { km: 200, limit: 2 });

    assert.deepEqual(
      events.map((event) => event.title),
      ['0', '1', '2', '3', '4'],
    );
  });

  it('includes an event 1 m inside the radius and excludes one 1 m outside', async () => {
    await postEvent('Inside', getPointNorth(24.999));
    await postEvent('Outside', getPointNorth(25.001));

    assert.deepEqual(await listTitles(), ['Inside']);
  });

  it('excludes an event in a corner of the bounding box', async () => {
    await postEvent('Corner', { lat: player.lat + 0.2, lon: player.lon + 0.26 });

    assert.deepEqual(await listTitles(), []);
  });

  for (const lon of [179.95, -179.95]) {
    it(`finds an event across the 180th meridian from longitude ${lon}`, async () => {
      await postEvent('Taveuni Open', { lat: -16.8, lon: -lon });

      assert.deepEqual(await listTitles({ lat: -16.8, lon, km: 11 }), ['Taveuni Open']);
    });
  }

  it('returns each event once when paging through equal start times', async () => {
    const expectedTitles = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
    await Promise.all(expectedTitles.map((title) => postEvent(title)));

    const events = await listAllPages(server.requestAs(player), '/events', { limit: 2 });

    assert.deepEqual(events.map((event) => event.title).sort(), expectedTitles);
  });

  it('lists a started event until its end', async () => {
    const startsAt = '2030-01-08T09:00:00Z';
    await postEvent('Running', { startsAt, endsAt: '2030-01-10T18:01:00Z' });
    await postEvent('Ended', { startsAt, endsAt: '2030-01-10T18:00:00Z' });

    server.clock.set(new Date('2030-01-10T18:00:00Z'));

    assert.deepEqual(await listTitles(), ['Running']);
  });

  it("lists an event with no end until midnight in the club's time zone", async () => {
    club = await createTestClub(server, { city: 'Tokyo' });
    await postEvent('Yesterday in Tokyo', { startsAt: '2030-01-08T14:00:00Z' });
    await postEvent('Today in Tokyo', { startsAt: '2030-01-08T15:00:00Z' });

    server.clock.set(new Date('2030-01-08T16:00:00Z'));

    assert.deepEqual(await listTitles({ lat: club.lat, lon: club.lon }), ['Today in Tokyo']);
  });

  it('filters by kind', async () => {
    await postEvent('Open');
    await postEvent('Serve clinic', { kind: 'clinic' });

    assert.deepEqual(await listTitles({ kind: 'clinic' }), ['Serve clinic']);
  });

  it("applies dates=weekend in the club's time zone", async () => {
    club = await createTestClub(server, { city: 'Tokyo' });
    await postEvent('Friday 23:00', { startsAt: '2030-01-11T14:00:00Z' });
    await postEvent('Saturday 07:00', { startsAt: '2030-01-11T22:00:00Z' });
    await postEvent('Monday 07:00', { startsAt: '2030-01-13T22:00:00Z' });

    const titles = await listTitles({ lat: club.lat, lon: club.lon, dates: 'weekend' });

    assert.deepEqual(titles, ['Saturday 07:00']);
  });

  it('includes an event that runs into the weekend in dates=weekend', async () => {
    await postEvent('Long', { startsAt: '2030-01-10T09:00:00Z', endsAt: '2030-01-12T12:00:00Z' });

    assert.deepEqual(await listTitles({ dates: 'weekend' }), ['Long']);
  });

  it('ends dates=next30Days after the 30th day', async () => {
    await postEvent('Day 30', { startsAt: '2030-02-06T20:00:00Z' });
    await postEvent('Day 31', { startsAt: '2030-02-07T08:00:00Z' });

    assert.deepEqual(await listTitles({ dates: 'next30Days' }), ['Day 30']);
  });

  for (const query of ['OTONO torneo', ' dobles,  mixtos ', 'penalara', '50%']) {
    it(`matches the text ${JSON.stringify(query)}`, async () => {
      await postEvent('Open 500');
      club = await createTestClub(server, { name: 'Club Peñalara' });
      await postEvent('Torneo de Otoño', { description: 'Dobles mixtos, 50% de descuento' });

      assert.deepEqual(await listTitles({ query }), ['Torneo de Otoño']);
    });
  }

  it('matches the new name of a renamed club', async () => {
    await postEvent('Open 500');
    await server.db('clubs').where({ id: club.id }).update({ name: 'Club Peñalara' });

    assert.deepEqual(await listTitles({ query: 'penalara' }), ['Open 500']);
  });

  it('lists saved events at any distance with saved=true', async () => {
    await postEvent('Near');
    await saveTestEvent(server, {
      event: await postEvent('Far', getPointNorth(500)),
      user: player,
    });

    assert.deepEqual(await listTitles({ saved: true }), ['Far']);
  });

  it('hides a cancelled event from a player who did not save it', async () => {
    await cancelTestEvent(server, { club, event: await postEvent('Open') });

    assert.deepEqual(await listTitles(), []);
  });

  it('marks a cancelled event for a player who saved it', async () => {
    const event = await postEvent('Open');
    await saveTestEvent(server, { event, user: player });
    await cancelTestEvent(server, { club, event });

    const { body } = await server.requestAs(player).get('/events');

    assert.equal(body.items[0].status, 'cancelled');
  });

  it('is empty for a profile without coordinates', async () => {
    await postEvent('Open');
    player = await createTestUser(server, { city: 'Nowhere At All' });

    assert.deepEqual(await listTitles(), []);
  });

  it('returns 422 INCOMPLETE_COORDINATES for lat without lon', async () => {
    const { body } = await server.requestAs(player).get('/events?lat=40').expect(422);

    assert.equal(body.code, 'INCOMPLETE_COORDINATES');
  });
});

describe('GET /home', () => {
  it('has the 3 earliest events', async () => {
    for (const day of [14, 13, 12, 11]) {
      await postEvent(`Day ${day}`, { startsAt: `2030-01-${day}T09:00:00Z` });
    }

    const { body } = await server.requestAs(player).get('/home').expect(200);

    assert.deepEqual(
      body.events.map((event) => event.title),
      ['Day 11', 'Day 12', 'Day 13'],
    );
  });
});

describe('GET /nearest-event', () => {
  it('returns the distance to the nearest event that matches the filters', async () => {
    await postEvent('Clinic', { kind: 'clinic', ...getPointNorth(40) });
    await postEvent('Far', getPointNorth(150));
    await postEvent('Near', getPointNorth(70));

    const { body } = await server.requestAs(player).get('/nearest-event?kind=tournament');

    assert.equal(Math.round(body.location.distanceKm), 70);
  });

  it('returns a null location when no event is within 1,000 km', async () => {
    await postEvent('Far', getPointNorth(1001));

    const { body } = await server.requestAs(player).get('/nearest-event').expect(200);

    assert.equal(body.location, null);
  });
});

describe('GET /event-map', () => {
  it('returns the events and clubs within the radius', async () => {
    const event = await postEvent('Open');
    await createTestEvent(server, { club: await createTestClub(server, { city: 'Barcelona' }) });

    const { body } = await server.requestAs(player).get('/event-map').expect(200);

    assert.deepEqual(
      [...body.events, ...body.clubs].map(({ id }) => id),
      [event.id, club.id],
    );
  });

  for (const [eventCount, expectedHasMoreEvents] of [
    [200, false],
    [201, true],
  ]) {
    it(`returns 200 of ${eventCount} events with hasMoreEvents ${expectedHasMoreEvents}`, async () => {
      await postEvent('Open');
      const { id: _id, gridCell: _gridCell, ...columns } = await server.db('events').first();
      await server.db('events').insert(Array(eventCount - 1).fill(columns));

      const { body } = await server.requestAs(player).get('/event-map').expect(200);

      assert.deepEqual([body.events.length, body.hasMoreEvents], [200, expectedHasMoreEvents]);
    });
  }
});
