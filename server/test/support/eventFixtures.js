import { addMilliseconds, DAY_MS } from '../../src/utils/dates.js';

/** An EventInput that starts 5 days from the test clock. */
export function buildEventInput(server, overrides = {}) {
  return {
    kind: 'tournament',
    title: 'Winter Clay Open',
    description: 'A one-day singles draw.',
    startsAt: addMilliseconds(server.clock.now(), 5 * DAY_MS).toISOString(),
    ...overrides,
  };
}

/** Posts an event as the admin of `club`, which comes from createTestClub. */
export async function createTestEvent(server, { club, ...overrides }) {
  const { body } = await server
    .requestAs(club.admin)
    .post(`/clubs/${club.id}/events`)
    .send(buildEventInput(server, overrides))
    .expect(201);
  return body;
}

export function updateTestEvent(server, { club, event, ...changes }) {
  const { kind, title, description, startsAt, endsAt, signupUrl } = event;
  return server
    .requestAs(club.admin)
    .put(`/events/${event.id}`)
    .send({ kind, title, description, startsAt, endsAt, signupUrl, ...changes });
}

export function cancelTestEvent(server, { club, event }) {
  return server.requestAs(club.admin).post(`/events/${event.id}/cancel`).expect(200);
}

export function saveTestEvent(server, { event, user }) {
  return server.requestAs(user).put(`/events/${event.id}/save`).expect(200);
}

export async function listEventTitles(server, user, query = {}) {
  const { body } = await server.requestAs(user).get('/events').query(query).expect(200);
  return body.items.map((event) => event.title);
}

/** Runs the due jobs at `instant` and returns the payloads of `type` pushed to `user` so far. */
export async function listPushesAt(server, { instant = server.clock.now(), user, type }) {
  server.clock.set(new Date(instant));
  await server.runDueJobs();
  return server.pushes
    .filter((push) => push.userId === user.id && push.type === type)
    .map((push) => push.payload);
}
