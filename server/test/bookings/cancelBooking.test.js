import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cancelFutureBookings } from '../../src/workflows/cancelBooking.js';
import {
  createTestBooking,
  createTestClubWithBooking,
  createTestClubWithCourt,
  fetchBookings,
  fetchSlot,
  getMadridInstant,
  requestBooking,
  requestCancellation,
} from '../support/bookingFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('lets another member book the slot of a cancelled booking', async () => {
  const { court, member, admin, booking } = await createTestClubWithBooking(server);

  await requestCancellation(server, { booking, user: member }).expect(200);

  await requestBooking(server, { court, user: admin }).expect(201);
});

test('cancels exactly 2 hours before the start', async () => {
  const { member, booking } = await createTestClubWithBooking(server);
  server.clock.set(getMadridInstant('08:00'));

  const { body } = await requestCancellation(server, { booking, user: member }).expect(200);

  assert.equal(body.state, 'cancelled');
});

test('returns 409 CANCELLATION_CLOSED after the deadline', async () => {
  const { member, booking } = await createTestClubWithBooking(server);
  server.clock.set(getMadridInstant('08:00:01'));

  const { body } = await requestCancellation(server, { booking, user: member }).expect(409);

  assert.equal(body.code, 'CANCELLATION_CLOSED');
});

test("leaves the slot's next booking alone when cancelled twice", async () => {
  const { court, member, admin, booking } = await createTestClubWithBooking(server);
  await requestCancellation(server, { booking, user: member }).expect(200);
  await createTestBooking(server, { court, user: admin });

  await requestCancellation(server, { booking, user: member }).expect(200);

  assert.equal((await fetchSlot(server, { court, user: admin })).status, 'mine');
});

test('returns 404 for an unknown booking', async () => {
  const { member } = await createTestClubWithCourt(server);
  const booking = { id: crypto.randomUUID() };

  await requestCancellation(server, { booking, user: member }).expect(404);
});

test("lets an admin cancel after the member's deadline", async () => {
  const { admin, booking } = await createTestClubWithBooking(server);
  server.clock.set(getMadridInstant('09:45'));

  const { body } = await requestCancellation(server, { booking, user: admin, reason: 'Rain' });

  assert.equal(body.state, 'cancelled');
});

test('refuses an admin once the booking has ended', async () => {
  const { admin, booking } = await createTestClubWithBooking(server);
  server.clock.set(getMadridInstant('11:01'));

  await requestCancellation(server, { booking, user: admin, reason: 'Rain' }).expect(409);
});

test('requires a reason from an admin', async () => {
  const { admin, booking } = await createTestClubWithBooking(server);

  const { body } = await requestCancellation(server, { booking, user: admin, reason: '  ' });

  assert.equal(body.code, 'CANCELLATION_REASON_REQUIRED');
});

test("notifies the member of the admin's reason", async () => {
  const { member, admin, booking } = await createTestClubWithBooking(server);

  await requestCancellation(server, { booking, user: admin, reason: 'Rain' }).expect(200);
  await server.runDueJobs();

  const { payload } = server.pushes.find(({ userId }) => userId === member.id);
  assert.equal(payload.title, 'The club cancelled your booking');
  assert.equal(payload.body, 'Tue 8 Jan, 10:00 · Club Las Encinas · Court 1 · Rain');
});

test("labels the club's time in a notification to a member in another time zone", async () => {
  const { member, admin, booking } = await createTestClubWithBooking(server);
  await server.db('users').where({ id: member.id }).update({ timeZone: 'Atlantic/Canary' });

  await requestCancellation(server, { booking, user: admin, reason: 'Rain' }).expect(200);
  await server.runDueJobs();

  assert.match(server.pushes[0].payload.body, /^Tue 8 Jan, 10:00 \(local time\)/);
});

test('cancelFutureBookings keeps a booking that has started', async () => {
  const { club, court, member, booking } = await createTestClubWithBooking(server);
  await createTestBooking(server, { court, user: member, start: getMadridInstant('11:00') });
  server.clock.set(getMadridInstant('10:30'));

  await cancelFutureBookings(server.context, { userId: member.id, clubId: club.id });

  const bookings = await fetchBookings(server, { user: member });
  assert.deepEqual(
    bookings.map(({ id }) => id),
    [booking.id],
  );
});

test('cancelFutureBookings keeps the bookings at other clubs', async () => {
  const { member } = await createTestClubWithBooking(server);
  const other = await createTestClubWithCourt(server);

  await cancelFutureBookings(server.context, { userId: member.id, clubId: other.club.id });

  assert.equal((await fetchBookings(server, { user: member })).length, 1);
});
