import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteUserBookings } from '../../src/features/bookings/service.js';
import {
  createTestBooking,
  createTestClubWithBooking,
  fetchBookings,
  getMadridInstant,
  requestCancellation,
} from '../support/bookingFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function fetchBookingIds(user, tab) {
  return (await fetchBookings(server, { user, tab })).map(({ id }) => id);
}

async function createTwoBookings() {
  const { court, member, admin, booking: later } = await createTestClubWithBooking(server);
  const start = getMadridInstant('08:00');
  const earlier = await createTestBooking(server, { court, user: member, start });
  return { member, admin, earlier, later };
}

test('lists upcoming bookings soonest first', async () => {
  const { member, earlier, later } = await createTwoBookings();

  assert.deepEqual(await fetchBookingIds(member, 'upcoming'), [earlier.id, later.id]);
});

test("does not list other members' bookings", async () => {
  const { admin } = await createTwoBookings();

  assert.deepEqual(await fetchBookingIds(admin, 'upcoming'), []);
});

test('moves a booking to the past tab when it ends', async () => {
  const { member, earlier, later } = await createTwoBookings();
  server.clock.set(getMadridInstant('10:30'));

  assert.deepEqual(await fetchBookingIds(member, 'upcoming'), [later.id]);
  assert.deepEqual(await fetchBookingIds(member, 'past'), [earlier.id]);
});

test('moves a booking to the past tab when it is cancelled', async () => {
  const { member, earlier, later } = await createTwoBookings();

  await requestCancellation(server, { booking: later, user: member }).expect(200);

  assert.deepEqual(await fetchBookingIds(member, 'upcoming'), [earlier.id]);
  assert.deepEqual(await fetchBookingIds(member, 'past'), [later.id]);
});

for (const [tab, time, expectedBookingKey] of [
  ['upcoming', '07:00', 'later'],
  ['past', '12:00', 'earlier'],
]) {
  test(`pages the ${tab} tab by cursor`, async () => {
    const { member, ...bookings } = await createTwoBookings();
    server.clock.set(getMadridInstant(time));
    const requestPage = (cursor) =>
      server.requestAs(member).get('/bookings').query({ tab, limit: 1, cursor }).expect(200);

    const { body: firstPage } = await requestPage();
    const { body: lastPage } = await requestPage(firstPage.nextCursor);

    assert.equal(lastPage.items[0].id, bookings[expectedBookingKey].id);
    assert.equal(lastPage.nextCursor, null);
  });
}

test('deleteUserBookings removes past and future bookings', async () => {
  const { member } = await createTwoBookings();
  server.clock.set(getMadridInstant('09:30'));

  await deleteUserBookings(server.context, { userId: member.id });

  assert.deepEqual(await server.db('bookings'), []);
});
