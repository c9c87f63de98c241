import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getBookingForMatch,
  listCourtOptions,
  releaseMatchBooking,
} from '../../src/features/bookings/service.js';
import {
  createTestBooking,
  createTestClubWithBooking,
  createTestCourt,
  fetchBookings,
  fetchSlot,
  getMadridInstant,
  requestBooking,
  requestCancellation,
} from '../support/bookingFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function createBookingWithMatch() {
  const { court, member, admin, booking } = await createTestClubWithBooking(server);
  const opponent = await createTestUser(server, { displayName: 'Marcos Vidal' });
  const { body: match } = await server
    .requestAs(member)
    .post('/matches')
    .send({
      opponentId: opponent.id,
      scheduledAt: booking.start,
      bookingId: booking.id,
      format: 'bo3',
    })
    .expect(201);
  return { court, member, admin, opponent, booking, match };
}

function listMorningOptions(user) {
  return listCourtOptions(server.context, {
    userId: user.id,
    startRanges: [{ from: getMadridInstant('09:00'), to: getMadridInstant('11:00') }],
  });
}

test('lists a booking with its match and opponent', async () => {
  const { member, match } = await createBookingWithMatch();

  const [booking] = await fetchBookings(server, { user: member });

  assert.deepEqual([booking.matchId, booking.opponentName], [match.id, 'Marcos Vidal']);
});

test("hides a booking's match from an admin who reaches the member's limit", async () => {
  const { court, member, admin } = await createBookingWithMatch();
  await createTestBooking(server, { court, user: member, start: getMadridInstant('20:00') });

  const { body } = await requestBooking(server, { court, user: admin, memberId: member.id });

  assert.deepEqual([body.bookings[0].matchId, body.bookings[0].opponentName], [null, null]);
});

test("clears the match's place when its booking is cancelled", async () => {
  const { member, opponent, booking, match } = await createBookingWithMatch();

  await requestCancellation(server, { booking, user: member }).expect(200);

  const { body } = await server.requestAs(opponent).get(`/matches/${match.id}`).expect(200);
  assert.deepEqual([body.state, body.place, body.bookingId], ['invited', null, null]);
});

test("notifies the opponent when the match's booking is cancelled", async () => {
  const { member, opponent, booking } = await createBookingWithMatch();
  await server.runDueJobs();
  const earlierPushCount = server.pushes.length;

  await requestCancellation(server, { booking, user: member }).expect(200);
  await server.runDueJobs();

  assert.deepEqual(
    server.pushes.slice(earlierPushCount).map(({ userId }) => userId),
    [opponent.id],
  );
});

test("getBookingForMatch refuses another member's booking", async () => {
  const { admin, booking } = await createTestClubWithBooking(server);
  const params = { userId: admin.id, bookingId: booking.id, scheduledAt: booking.start };

  await assert.rejects(getBookingForMatch(server.context, params), { code: 'BOOKING_NOT_USABLE' });
});

test('getBookingForMatch refuses a match that starts when the booking ends', async () => {
  const { member, booking } = await createTestClubWithBooking(server);
  const params = { userId: member.id, bookingId: booking.id, scheduledAt: booking.end };

  await assert.rejects(getBookingForMatch(server.context, params), { code: 'BOOKING_NOT_USABLE' });
});

test('getBookingForMatch refuses a booking that serves a match', async () => {
  const { member, booking } = await createBookingWithMatch();
  const params = { userId: member.id, bookingId: booking.id, scheduledAt: booking.start };

  await assert.rejects(getBookingForMatch(server.context, params), { code: 'BOOKING_IN_USE' });
});

for (const [description, isMadeWithMatch, time, expectedStatus] of [
  ['frees a booking made with the match at the deadline', true, '08:00', 'free'],
  ['keeps a booking made with the match after the deadline', true, '08:01', 'mine'],
  ['keeps a booking made beforehand', false, '07:00', 'mine'],
]) {
  test(`releaseMatchBooking ${description}`, async () => {
    const { court, member, booking } = await createTestClubWithBooking(server, { isMadeWithMatch });
    server.clock.set(getMadridInstant(time));

    await releaseMatchBooking(server.context, { bookingId: booking.id });

    assert.equal((await fetchSlot(server, { court, user: member })).status, expectedStatus);
  });
}

test('listCourtOptions lists each free time once, on the first free court', async () => {
  const { club, member } = await createTestClubWithBooking(server);
  await createTestCourt(server, { club, name: 'Court 2' });

  const { freeSlots } = await listMorningOptions(member);

  assert.deepEqual(
    freeSlots.map(({ start, courtName }) => [start, courtName]),
    [
      [getMadridInstant('09:00'), 'Court 1'],
      [getMadridInstant('10:00'), 'Court 2'],
      [getMadridInstant('11:00'), 'Court 1'],
    ],
  );
});

test('listCourtOptions leaves out the booked slots of every start range', async () => {
  const { member } = await createTestClubWithBooking(server);
  const freeStart = getMadridInstant('10:00', '2030-01-20');
  const bookedStart = getMadridInstant('10:00');

  const { freeSlots } = await listCourtOptions(server.context, {
    userId: member.id,
    startRanges: [freeStart, bookedStart].map((start) => ({ from: start, to: start })),
  });

  assert.deepEqual(
    freeSlots.map((slot) => slot.start),
    [freeStart],
  );
});

test('listCourtOptions lists only own bookings for a member at the limit', async () => {
  const { court, member, booking } = await createTestClubWithBooking(server);
  const start = getMadridInstant('20:00');
  const laterBooking = await createTestBooking(server, { court, user: member, start });

  assert.deepEqual(await listMorningOptions(member), {
    bookings: [booking, laterBooking],
    freeSlots: [],
  });
});

test('listCourtOptions leaves out a booking that serves a match', async () => {
  const { member } = await createBookingWithMatch();

  assert.deepEqual((await listMorningOptions(member)).bookings, []);
});
