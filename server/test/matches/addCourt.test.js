import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createTestBooking,
  createTestClubWithCourt,
  fetchSlot,
  getMadridInstant,
} from '../support/bookingFixtures.js';
import { createTestMatch, fetchMatch, listDeliveredPushes } from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const AFTER_CUTOFF = getMadridInstant('08:01');

/** Both players are members of the club. The match is at 10:00. */
async function createMatchWithoutCourt(matchFields) {
  const { club, court, member: creator, admin: opponent } = await createTestClubWithCourt(server);
  const match = await createTestMatch(server, {
    creator,
    opponent,
    scheduledAt: getMadridInstant('10:00'),
    place: club.name,
    ...matchFields,
  });
  const path = `/matches/${match.id}/courts`;
  const listCourts = async (user = creator) =>
    (await server.requestAs(user).get(path).expect(200)).body.items;
  const addCourt = (body, user = creator) => server.requestAs(user).post(path).send(body);
  return { club, court, creator, opponent, match, listCourts, addCourt };
}

describe('GET /matches/:id/courts', () => {
  test('lists the slot that is free at scheduledAt', async () => {
    const { court, listCourts } = await createMatchWithoutCourt();

    const courtIds = (await listCourts()).map(({ courtId }) => courtId);

    assert.deepEqual(courtIds, [court.id]);
  });

  test("lists the creator's booking that covers scheduledAt", async () => {
    const { court, creator, listCourts } = await createMatchWithoutCourt();
    const booking = await createTestBooking(server, { court, user: creator });

    const bookingIds = (await listCourts()).map(({ bookingId }) => bookingId);

    assert.deepEqual(bookingIds, [booking.id]);
  });

  test('is empty for the opponent', async () => {
    const { opponent, listCourts } = await createMatchWithoutCourt();

    assert.deepEqual(await listCourts(opponent), []);
  });

  test('is empty when the place is not the club', async () => {
    const { listCourts } = await createMatchWithoutCourt({ place: 'Parque Norte' });

    assert.deepEqual(await listCourts(), []);
  });

  test('is empty when no slot starts at scheduledAt', async () => {
    const scheduledAt = getMadridInstant('10:30');
    const { listCourts } = await createMatchWithoutCourt({ scheduledAt });

    assert.deepEqual(await listCourts(), []);
  });
});

describe('POST /matches/:id/courts', () => {
  test('makes the booked court the place', async () => {
    const { club, court, addCourt } = await createMatchWithoutCourt({ place: null });

    const { body } = await addCourt({ courtId: court.id }).expect(200);

    assert.equal(body.place, `${club.name} · Court 1`);
  });

  test('notifies the opponent', async () => {
    const { court, opponent, addCourt } = await createMatchWithoutCourt();

    await addCourt({ courtId: court.id }).expect(200);

    assert.equal((await listDeliveredPushes(server, opponent)).at(-1).type, 'matchCourtBooked');
  });

  test('returns 403 to the opponent', async () => {
    const { court, opponent, addCourt } = await createMatchWithoutCourt();

    await addCourt({ courtId: court.id }, opponent).expect(403);
  });

  test('returns 400 with neither courtId nor bookingId', async () => {
    const { addCourt } = await createMatchWithoutCourt();

    await addCourt({}).expect(400);
  });

  for (const matchFields of [{ state: 'cancelled' }, { place: 'Parque Norte' }]) {
    test(`returns 409 and books nothing for a match with ${JSON.stringify(matchFields)}`, async () => {
      const { court, creator, addCourt } = await createMatchWithoutCourt(matchFields);

      await addCourt({ courtId: court.id }).expect(409);

      assert.equal((await fetchSlot(server, { court, user: creator })).status, 'free');
    });
  }

  test('releases the court of an invitation that is unanswered at the cutoff', async () => {
    const { court, creator, addCourt } = await createMatchWithoutCourt({ state: 'invited' });
    await addCourt({ courtId: court.id }).expect(200);
    server.clock.set(AFTER_CUTOFF);

    await server.runDueJobs();

    assert.equal((await fetchSlot(server, { court, user: creator })).status, 'free');
  });

  test("keeps a replacement booking at the cancelled booking's cutoff", async () => {
    const { court, creator, match, addCourt } = await createMatchWithoutCourt({ state: 'invited' });
    const { body } = await addCourt({ courtId: court.id }).expect(200);
    await server.requestAs(creator).post(`/bookings/${body.bookingId}/cancel`).expect(200);
    const { id: bookingId } = await createTestBooking(server, { court, user: creator });
    await addCourt({ bookingId }).expect(200);
    server.clock.set(AFTER_CUTOFF);

    await server.runDueJobs();

    assert.equal((await fetchMatch(server, { user: creator, match })).bookingId, bookingId);
  });
});
