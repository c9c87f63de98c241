import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createTestBooking,
  createTestClubWithCourt,
  fetchCourtSlots,
  fetchSlot,
  getMadridInstant,
  TOMORROW,
} from '../support/bookingFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

function requestDaySlots(user, club, day) {
  return server.requestAs(user).get(`/clubs/${club.id}/slots`).query({ day });
}

test('gives 16 slots for 08:00-24:00 in 60-minute slots', async () => {
  const { court, member } = await createTestClubWithCourt(server, { openTo: '24:00' });

  const slots = await fetchCourtSlots(server, { court, user: member });

  assert.equal(slots.length, 16);
});

for (const [day, expectedStart] of [
  ['2027-03-27', '2027-03-27T09:00:00.000Z'],
  ['2027-03-28', '2027-03-28T08:00:00.000Z'],
  ['2027-10-30', '2027-10-30T08:00:00.000Z'],
  ['2027-10-31', '2027-10-31T09:00:00.000Z'],
]) {
  test(`starts a Madrid court that opens at 10:00 at ${expectedStart}`, async () => {
    const { court, member } = await createTestClubWithCourt(server, { openFrom: '10:00' });

    const slots = await fetchCourtSlots(server, { court, user: member, day });

    assert.equal(slots[0].start, expectedStart);
  });
}

test('marks slots as free, mine or booked', async () => {
  const { court, member, admin } = await createTestClubWithCourt(server, { openTo: '11:00' });
  await createTestBooking(server, { court, user: member, start: getMadridInstant('09:00') });
  await createTestBooking(server, { court, user: admin, start: getMadridInstant('10:00') });

  const slots = await fetchCourtSlots(server, { court, user: member });

  assert.deepEqual(
    slots.map((slot) => slot.status),
    ['free', 'mine', 'booked'],
  );
});

test('marks a slot as past from the instant at which it starts', async () => {
  const { court, member } = await createTestClubWithCourt(server, { openTo: '10:00' });
  server.clock.set(getMadridInstant('08:00'));

  const slots = await fetchCourtSlots(server, { court, user: member });

  assert.deepEqual(
    slots.map((slot) => slot.status),
    ['past', 'free'],
  );
});

test('marks a slot after the last bookable day as closed', async () => {
  const { court, member } = await createTestClubWithCourt(server);

  const slot = await fetchSlot(server, { court, user: member, day: '2030-03-09' });

  assert.equal(slot.status, 'closed');
});

test('does not tell a member who holds a slot', async () => {
  const { club, court, member, admin } = await createTestClubWithCourt(server);
  await createTestBooking(server, { court, user: admin });

  const { text } = await requestDaySlots(member, club, TOMORROW).expect(200);

  assert.doesNotMatch(text, new RegExp(`${admin.id}|${admin.displayName}`));
});

test("defaults to today in the club's time zone", async () => {
  const { club, member } = await createTestClubWithCourt(server);
  server.clock.set(new Date('2030-01-07T23:30:00Z'));

  const { body } = await requestDaySlots(member, club).expect(200);

  assert.equal(body.day, '2030-01-08');
});

test("includes the caller's future bookings of other days", async () => {
  const { club, court, member } = await createTestClubWithCourt(server);
  const booking = await createTestBooking(server, { court, user: member });

  const { body } = await requestDaySlots(member, club, '2030-01-20').expect(200);

  assert.deepEqual(
    body.myBookings.map(({ id }) => id),
    [booking.id],
  );
});

for (const day of ['2030-02-31', '0000-01-01', '9999-12-31']) {
  test(`returns 400 for the day ${day}`, async () => {
    const { club, member } = await createTestClubWithCourt(server);

    await requestDaySlots(member, club, day).expect(400);
  });
}

test('returns 403 to a non-member', async () => {
  const { club } = await createTestClubWithCourt(server);

  await requestDaySlots(await createTestUser(server), club).expect(403);
});
