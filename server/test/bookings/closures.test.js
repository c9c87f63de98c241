import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createTestBooking,
  createTestClubWithBooking,
  createTestClubWithCourt,
  createTestCourt,
  fetchBookings,
  fetchCourtSlots,
  fetchSlot,
  getMadridInstant,
  requestBooking,
  requestClosure,
} from '../support/bookingFixtures.js';
import { addTestMember } from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const TUESDAYS = ['2030-01-08', '2030-01-15', '2030-01-22'];

async function fetchTuesdayStatuses(court, user) {
  const slots = await Promise.all(TUESDAYS.map((day) => fetchSlot(server, { court, user, day })));
  return slots.map((slot) => slot.status);
}

async function createWeeklyClosure(repeatUntil) {
  const { club, court, admin } = await createTestClubWithCourt(server);
  const { body: closure } = await requestClosure(server, {
    court,
    user: admin,
    repeatUntil,
  }).expect(201);
  return { club, court, admin, closure };
}

test('closes and labels the slots that the period overlaps', async () => {
  const { court, admin, member } = await createTestClubWithCourt(server, {
    openFrom: '09:00',
    openTo: '13:00',
  });

  await requestClosure(server, { court, user: admin, end: getMadridInstant('11:30') }).expect(201);

  const slots = await fetchCourtSlots(server, { court, user: member });
  assert.deepEqual(
    slots.map(({ status, closureLabel }) => [status, closureLabel]),
    [
      ['free', undefined],
      ['closed', 'Lessons'],
      ['closed', 'Lessons'],
      ['free', undefined],
    ],
  );
});

test('closes only the listed courts', async () => {
  const { club, court, admin } = await createTestClubWithCourt(server);
  const courts = [
    court,
    await createTestCourt(server, { club }),
    await createTestCourt(server, { club }),
  ];

  await requestClosure(server, { court, user: admin, courtIds: [courts[0].id, courts[2].id] });

  const slots = await Promise.all(courts.map((court) => fetchSlot(server, { court, user: admin })));
  assert.deepEqual(
    slots.map((slot) => slot.status),
    ['closed', 'free', 'closed'],
  );
});

test('returns 409 COURT_CLOSED for a booking within a closure', async () => {
  const { court, admin, member } = await createTestClubWithCourt(server);
  await requestClosure(server, { court, user: admin }).expect(201);

  const { body } = await requestBooking(server, { court, user: member }).expect(409);

  assert.equal(body.code, 'COURT_CLOSED');
});

test('cancels only the bookings that it overlaps, with its label as the reason', async () => {
  const { court, admin, member, booking } = await createTestClubWithBooking(server);
  await createTestBooking(server, { court, user: member, start: getMadridInstant('12:00') });

  await requestClosure(server, { court, user: admin }).expect(201);

  const cancelledBookings = await fetchBookings(server, { user: member, tab: 'past' });
  assert.deepEqual(
    cancelledBookings.map(({ id, cancellationReason }) => [id, cancellationReason]),
    [[booking.id, 'Lessons']],
  );
});

test('notifies the affected members', async () => {
  const { court, admin, member } = await createTestClubWithBooking(server);

  await requestClosure(server, { court, user: admin }).expect(201);
  await server.runDueJobs();

  assert.deepEqual(
    server.pushes.map(({ userId, type }) => [userId, type]),
    [[member.id, 'bookingCancelledByClub']],
  );
});

test('leaves no active booking when members book while the closure is created', async () => {
  const { club, court, admin } = await createTestClubWithCourt(server);
  const requests = [];
  for (let hour = 10; hour < 20; hour += 1) {
    const user = await addTestMember(server, { club });
    requests.push(requestBooking(server, { court, user, start: getMadridInstant(`${hour}:00`) }));
  }
  const closureRequest = requestClosure(server, {
    court,
    user: admin,
    end: getMadridInstant('20:00'),
  });

  await Promise.all(requests.toSpliced(5, 0, closureRequest.expect(201)));

  assert.deepEqual(await server.db('bookings').where({ state: 'booked' }), []);
});

test('previews the affected bookings and cancels none', async () => {
  const { court, admin, member } = await createTestClubWithBooking(server);

  const { body } = await requestClosure(server, { court, user: admin, isPreview: true });

  assert.equal(body.affectedBookingCount, 1);
  assert.equal((await fetchSlot(server, { court, user: member })).status, 'mine');
});

test('repeats weekly through repeatUntil', async () => {
  const { court, admin } = await createWeeklyClosure(TUESDAYS[1]);

  assert.deepEqual(await fetchTuesdayStatuses(court, admin), ['closed', 'closed', 'free']);
});

test('keeps the wall-clock time of a weekly closure after a daylight-saving change', async () => {
  const { club, admin } = await createWeeklyClosure('2030-04-30');
  server.clock.set(new Date('2030-04-01T00:00:00Z'));

  const { body } = await server.requestAs(admin).get(`/clubs/${club.id}/closures`).expect(200);

  assert.deepEqual(
    body.items.map(({ start }) => start),
    ['2030-04-02T08:00:00.000Z'],
  );
});

test('reopens every week of a closure', async () => {
  const { court, admin, closure } = await createWeeklyClosure(TUESDAYS[2]);

  await server.requestAs(admin).delete(`/closures/${closure.id}`).expect(204);

  assert.deepEqual(await fetchTuesdayStatuses(court, admin), ['free', 'free', 'free']);
});

test('reopens one week of a closure', async () => {
  const { court, admin, closure } = await createWeeklyClosure(TUESDAYS[2]);
  const { id, periodId } = closure;

  await server.requestAs(admin).delete(`/closures/${id}`).query({ periodId }).expect(204);

  assert.deepEqual(await fetchTuesdayStatuses(court, admin), ['free', 'closed', 'closed']);
});

for (const [expectedReason, fields] of [
  ['endNotAfterStart', { end: getMadridInstant('10:00') }],
  ['past', { start: getMadridInstant('10:00', '2030-01-06') }],
  ['tooFarAhead', { repeatUntil: '2031-02-01' }],
  ['repeatUntilBeforeStart', { repeatUntil: '2030-01-07' }],
  ['tooLongToRepeat', { end: getMadridInstant('10:00', '2030-01-16'), repeatUntil: '2030-02-01' }],
]) {
  test(`returns 422 with the reason ${expectedReason}`, async () => {
    const { court, admin } = await createTestClubWithCourt(server);

    const { body } = await requestClosure(server, { court, user: admin, ...fields }).expect(422);

    assert.equal(body.reason, expectedReason);
  });
}

test("returns 404 for another club's court", async () => {
  const { court, admin } = await createTestClubWithCourt(server);
  const other = await createTestClubWithCourt(server);

  await requestClosure(server, { court, user: admin, courtIds: [other.court.id] }).expect(404);
});
