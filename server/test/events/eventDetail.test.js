import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { runInTransaction } from '../../src/database/transaction.js';
import { deleteUserData, removeEvent } from '../../src/features/events/service.js';
import { createTestClub } from '../support/clubFixtures.js';
import { cancelTestEvent, createTestEvent, saveTestEvent } from '../support/eventFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestFriendship, createTestUser } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();
let club;
let event;
let player;

beforeEach(async () => {
  club = await createTestClub(server);
  player = await createTestUser(server);
  event = await createTestEvent(server, {
    club,
    startsAt: '2030-01-12T09:00:00Z',
    signupUrl: 'https://club.example/open',
  });
});

async function fetchEvent() {
  return (await server.requestAs(player).get(`/events/${event.id}`).expect(200)).body;
}

async function hasBlockedQuery() {
  const { rowCount } = await server.db.raw(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}

describe('GET /events/:id', () => {
  it('returns 404 for an unknown id', async () => {
    await server.requestAs(player).get(`/events/${randomUUID()}`).expect(404);
  });

  it("lists the club's other events", async () => {
    const otherEvent = await createTestEvent(server, { club });
    await createTestEvent(server, { club: await createTestClub(server) });

    assert.deepEqual(
      (await fetchEvent()).otherEvents.map(({ id }) => id),
      [otherEvent.id],
    );
  });

  it("names only the savers who are the caller's friends", async () => {
    const friend = await createTestUser(server);
    await createTestFriendship(server, player, friend);
    await saveTestEvent(server, { event, user: friend });
    await saveTestEvent(server, { event, user: await createTestUser(server) });

    assert.deepEqual(
      (await fetchEvent()).savedByFriends.map(({ id }) => id),
      [friend.id],
    );
  });
});

describe('/events/:id/save', () => {
  it('counts a repeated PUT once', async () => {
    await saveTestEvent(server, { event, user: player });
    const { body } = await saveTestEvent(server, { event, user: player });

    assert.deepEqual([body.isSaved, body.saveCount], [true, 1]);
  });

  it('removes the save on DELETE', async () => {
    await saveTestEvent(server, { event, user: player });

    await server.requestAs(player).delete(`/events/${event.id}/save`).expect(200);

    assert.equal((await fetchEvent()).isSaved, false);
  });

  it('returns 409 EVENT_CANCELLED on PUT for a cancelled event', async () => {
    await cancelTestEvent(server, { club, event });

    const { body } = await server.requestAs(player).put(`/events/${event.id}/save`).expect(409);

    assert.equal(body.code, 'EVENT_CANCELLED');
  });

  it('returns 404 on a PUT that overlaps the removal of the event', async () => {
    let responsePromise;

    await runInTransaction(server.context, async (context) => {
      await removeEvent(context, { eventId: event.id });
      responsePromise = Promise.resolve(server.requestAs(player).put(`/events/${event.id}/save`));
      await waitUntil(hasBlockedQuery);
    });

    assert.equal((await responsePromise).status, 404);
  });
});

describe('deleteUserData', () => {
  it("deletes the player's saves", async () => {
    await saveTestEvent(server, { event, user: player });

    await deleteUserData(server.context, { userId: player.id });

    assert.equal((await fetchEvent()).saveCount, 0);
  });
});

describe('POST /events/:id/calendar-link', () => {
  it('returns a URL that serves the event as a calendar entry', async () => {
    const request = server.requestAs(player).post(`/events/${event.id}/calendar-link`);
    const { body } = await request.expect(201);

    const { text } = await server.request.get(new URL(body.url).pathname).expect(200);

    assert.match(text, /DTSTART:20300112T090000Z.*SUMMARY:Winter Clay Open/s);
  });
});

describe('GET /e/:id', () => {
  it('renders markup in the title and description as text', async () => {
    const markup = '"><script>alert(1)</script>';
    const { id } = await createTestEvent(server, { club, title: markup, description: markup });

    const { text } = await server.request.get(`/e/${id}`).expect(200);

    assert.doesNotMatch(text, /<script>alert/);
    assert.match(text, /&quot;&gt;&lt;script&gt;alert\(1\)&lt;\/script&gt;/);
  });

  it("shows the start in the club's time zone and the visitor's language", async () => {
    const tokyoClub = await createTestClub(server, { city: 'Tokyo' });
    const startsAt = '2030-01-11T22:00:00Z';
    const { id } = await createTestEvent(server, { club: tokyoClub, startsAt });

    const { text } = await server.request.get(`/e/${id}`).set('Accept-Language', 'es-ES');

    assert.match(text, /sábado 12 de enero de 2030, 07:00/);
  });

  it('links to the sign-up page', async () => {
    const { text } = await server.request.get(`/e/${event.id}`);

    assert.match(text, /href="https:\/\/club\.example\/open"/);
  });

  it('replaces the sign-up link of a cancelled event with its status', async () => {
    await cancelTestEvent(server, { club, event });

    const { text } = await server.request.get(`/e/${event.id}`);

    assert.match(text, /Cancelled/);
    assert.doesNotMatch(text, /club\.example/);
  });

  for (const id of ['3f2b8c1e-0000-4000-8000-000000000000', 'truncated']) {
    it(`returns a 404 page for the id ${id}`, async () => {
      const { text } = await server.request.get(`/e/${id}`).expect(404);

      assert.match(text, /This event is no longer available/);
    });
  }
});
