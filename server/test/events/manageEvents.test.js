import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { addTestMember, createTestClub } from '../support/clubFixtures.js';
import {
  buildEventInput,
  cancelTestEvent,
  createTestEvent,
  listEventTitles,
  saveTestEvent,
  updateTestEvent,
} from '../support/eventFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();
let club;

beforeEach(async () => {
  club = await createTestClub(server, { address: 'Calle del Olmo 14' });
});

function requestCreation(overrides, user = club.admin) {
  const input = buildEventInput(server, overrides);
  return server.requestAs(user).post(`/clubs/${club.id}/events`).send(input);
}

async function listClubEvents(user, query = {}) {
  const request = server.requestAs(user).get(`/clubs/${club.id}/events`);
  return (await request.query(query).expect(200)).body;
}

describe('POST /clubs/:id/events', () => {
  it("uses the club's location by default", async () => {
    const { lat, lon, address } = await createTestEvent(server, { club });

    assert.deepEqual([lat, lon, address], [club.lat, club.lon, 'Calle del Olmo 14']);
  });

  it('uses the given pin and address', async () => {
    const event = await createTestEvent(server, { club, lat: 40.5, lon: -3.6, address: 'Parque' });

    assert.deepEqual([event.lat, event.lon, event.address], [40.5, -3.6, 'Parque']);
  });

  it('adds https to a signupUrl without a scheme', async () => {
    const event = await createTestEvent(server, { club, signupUrl: ' club.example/open ' });

    assert.equal(event.signupUrl, 'https://club.example/open');
  });

  it('stores a blank signupUrl as null', async () => {
    assert.equal((await createTestEvent(server, { club, signupUrl: ' ' })).signupUrl, null);
  });

  const invalidFields = [
    ['title', '  ', 'EVENT_TITLE_REQUIRED'],
    ['signupUrl', 'javascript:alert(1)', 'INVALID_SIGNUP_URL'],
    ['startsAt', '2030-01-07T08:59:00Z', 'EVENT_START_IN_PAST'],
    ['startsAt', '2033-01-07T09:00:00Z', 'EVENT_TOO_FAR_AHEAD'],
    ['endsAt', '2030-01-08T09:00:00Z', 'EVENT_END_BEFORE_START'],
  ];
  for (const [field, value, expectedCode] of invalidFields) {
    it(`returns 422 ${expectedCode} when ${field} is "${value}"`, async () => {
      const { body } = await requestCreation({ [field]: value }).expect(422);

      assert.deepEqual([body.code, body.field], [expectedCode, field]);
    });
  }

  it('returns 400 when title has 121 characters', async () => {
    await requestCreation({ title: 'a'.repeat(121) }).expect(400);
  });

  it('returns 403 to a member who is not an admin', async () => {
    await requestCreation({}, await addTestMember(server, { club })).expect(403);
  });

  it('stores one event for concurrent requests with one Idempotency-Key', async () => {
    const sendRequest = () => requestCreation().set('Idempotency-Key', 'key-1').expect(201);

    await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

    assert.deepEqual(await listEventTitles(server, club.admin), ['Winter Clay Open']);
  });
});

describe('PUT /events/:id', () => {
  let event;

  beforeEach(async () => {
    event = await createTestEvent(server, { club, startsAt: '2030-01-08T09:00:00Z' });
  });

  it('edits a running event whose startsAt is unchanged', async () => {
    server.clock.set(new Date('2030-01-08T10:00:00Z'));

    const { body } = await updateTestEvent(server, { club, event, title: 'Renamed' }).expect(200);

    assert.equal(body.title, 'Renamed');
  });

  it('returns 409 EVENT_ENDED after the event', async () => {
    server.clock.set(new Date('2030-01-09T10:00:00Z'));

    const { body } = await updateTestEvent(server, { club, event }).expect(409);

    assert.equal(body.code, 'EVENT_ENDED');
  });

  it('returns 409 EVENT_CANCELLED for a cancelled event', async () => {
    await cancelTestEvent(server, { club, event });

    const { body } = await updateTestEvent(server, { club, event }).expect(409);

    assert.equal(body.code, 'EVENT_CANCELLED');
  });

  it("returns 403 to another club's admin", async () => {
    await updateTestEvent(server, { club: await createTestClub(server), event }).expect(403);
  });
});

describe('POST /events/:id/cancel', () => {
  it('returns 403 to a member who is not an admin', async () => {
    const event = await createTestEvent(server, { club });
    const member = await addTestMember(server, { club });

    await server.requestAs(member).post(`/events/${event.id}/cancel`).expect(403);
  });
});

describe('PATCH /clubs/:id', () => {
  it("moves only the events that use the club's pin", async () => {
    await createTestEvent(server, { club, startsAt: '2030-01-08T09:00:00Z' });
    await createTestEvent(server, { club, lat: 40.5, lon: -3.6 });

    const request = server.requestAs(club.admin).patch(`/clubs/${club.id}`);
    await request.send({ lat: 40.45, lon: -3.65 }).expect(200);

    const { items } = await listClubEvents(club.admin);
    assert.deepEqual(
      items.map((event) => event.lat),
      [40.45, 40.5],
    );
  });
});

describe('GET /clubs/:id/events', () => {
  it('counts the players who saved each event', async () => {
    const event = await createTestEvent(server, { club });
    await saveTestEvent(server, { event, user: await createTestUser(server) });
    await saveTestEvent(server, { event, user: await createTestUser(server) });

    assert.equal((await listClubEvents(club.admin)).items[0].saveCount, 2);
  });

  it('pages through past events latest first', async () => {
    for (const day of [11, 12, 13, 20]) {
      await createTestEvent(server, {
        club,
        title: `${day}`,
        startsAt: `2030-01-${day}T09:00:00Z`,
      });
    }
    server.clock.set(new Date('2030-01-15T09:00:00Z'));

    const query = { period: 'past', limit: 2 };
    const firstPage = await listClubEvents(club.admin, query);
    const lastPage = await listClubEvents(club.admin, { ...query, cursor: firstPage.nextCursor });

    const titles = [...firstPage.items, ...lastPage.items].map((event) => event.title);
    assert.deepEqual(titles, ['13', '12', '11']);
  });

  it('lists a cancelled event for an admin', async () => {
    await cancelTestEvent(server, { club, event: await createTestEvent(server, { club }) });

    assert.equal((await listClubEvents(club.admin)).items[0].status, 'cancelled');
  });

  it('hides a cancelled event from other players', async () => {
    await cancelTestEvent(server, { club, event: await createTestEvent(server, { club }) });

    assert.deepEqual((await listClubEvents(await createTestUser(server))).items, []);
  });
});
