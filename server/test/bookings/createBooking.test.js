import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createTestBooking,
  createTestClubWithCourt,
  createTestCourt,
  getMadridInstant,
  requestBooking,
} from '../support/bookingFixtures.js';
import { addTestMember } from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

function countOutcomes(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = [status, body.title].join(' ').trim();
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function fillBookingLimit(court, user) {
  return [
    await createTestBooking(server, { court, user, start: getMadridInstant('08:00') }),
    await createTestBooking(server, { court, user, start: getMadridInstant('09:00') }),
  ];
}

test('books a free slot', async () => {
  const { court, member } = await createTestClubWithCourt(server);

  const { body } = await requestBooking(server, { court, user: member }).expect(201);

  assert.equal(body.state, 'booked');
  assert.equal(body.start, '2030-01-08T09:00:00.000Z');
  assert.equal(body.end, '2030-01-08T10:00:00.000Z');
  assert.equal(body.cancelUntil, '2030-01-08T07:00:00.000Z');
});

test('gives one slot to exactly 1 of 50 concurrent members', async () => {
  const { club, court } = await createTestClubWithCourt(server);
  const members = [];
  while (members.length < 50) members.push(await addTestMember(server, { club }));

  const responses = await Promise.all(
    members.map((user) => requestBooking(server, { court, user })),
  );

  assert.deepEqual(countOutcomes(responses), { 201: 1, '409 Slot just taken': 49 });
});

test('gives one member exactly 2 of 10 slots requested concurrently', async () => {
  const { court, member } = await createTestClubWithCourt(server);
  const starts = Array.from({ length: 10 }, (_, index) => getMadridInstant(`1${index}:00`));

  const responses = await Promise.all(
    starts.map((start) => requestBooking(server, { court, user: member, start })),
  );

  assert.deepEqual(countOutcomes(responses), { 201: 2, '409 Future booking limit reached': 8 });
});

test('offers the nearest free slots with SLOT_TAKEN', async () => {
  const { club, member, admin } = await createTestClubWithCourt(server);
  const court = await createTestCourt(server, { club, name: 'Court 2' });
  await createTestBooking(server, { court, user: admin });

  const { body } = await requestBooking(server, { court, user: member }).expect(409);

  assert.equal(body.code, 'SLOT_TAKEN');
  assert.deepEqual(
    body.alternatives.map((slot) => [slot.courtName, new Date(slot.start)]),
    [
      ['Court 1', getMadridInstant('10:00')],
      ['Court 2', getMadridInstant('09:00')],
      ['Court 2', getMadridInstant('11:00')],
    ],
  );
});

test('lists the held bookings with BOOKING_LIMIT_REACHED', async () => {
  const { court, member } = await createTestClubWithCourt(server);
  const bookings = await fillBookingLimit(court, member);

  const { body } = await requestBooking(server, { court, user: member }).expect(409);

  assert.equal(body.code, 'BOOKING_LIMIT_REACHED');
  assert.deepEqual(
    body.bookings.map(({ id }) => id),
    bookings.map(({ id }) => id),
  );
});

test('does not count a started booking toward the limit', async () => {
  const { court, member } = await createTestClubWithCourt(server);
  await fillBookingLimit(court, member);
  server.clock.set(getMadridInstant('08:00'));

  await requestBooking(server, { court, user: member }).expect(201);
});

test('counts the limit per club', async () => {
  const { court, member } = await createTestClubWithCourt(server);
  const other = await createTestClubWithCourt(server);
  await addTestMember(server, { club: other.club, user: member });
  await fillBookingLimit(other.court, member);

  await requestBooking(server, { court, user: member }).expect(201);
});

test('books the last slot of the 60th day', async () => {
  const { court, member } = await createTestClubWithCourt(server, { openTo: '24:00' });
  const start = getMadridInstant('23:00', '2030-03-08');

  await requestBooking(server, { court, user: member, start }).expect(201);
});

for (const [description, start, expectedCode] of [
  ['off the slot grid', getMadridInstant('10:30'), 'INVALID_SLOT'],
  ['at closing time', getMadridInstant('22:00'), 'INVALID_SLOT'],
  ['in the past', getMadridInstant('10:00', '2030-01-06'), 'SLOT_STARTED'],
  ['at the current instant', getMadridInstant('10:00', '2030-01-07'), 'SLOT_STARTED'],
  ['61 days ahead', getMadridInstant('08:00', '2030-03-09'), 'BOOKING_NOT_OPEN'],
]) {
  test(`returns 422 ${expectedCode} for a start ${description}`, async () => {
    const { court, member } = await createTestClubWithCourt(server);

    const { body } = await requestBooking(server, { court, user: member, start }).expect(422);

    assert.equal(body.code, expectedCode);
  });
}

test('returns 400 for a start on a leap second', async () => {
  const { court, member } = await createTestClubWithCourt(server);

  await requestBooking(server, { court, user: member, start: '2030-01-08T23:59:60Z' }).expect(400);
});

test('returns 422 COURT_DISABLED on a disabled court', async () => {
  const { court, member } = await createTestClubWithCourt(server, { active: false });

  const { body } = await requestBooking(server, { court, user: member }).expect(422);

  assert.equal(body.code, 'COURT_DISABLED');
});

test('returns 403 to a non-member', async () => {
  const { court } = await createTestClubWithCourt(server);

  await requestBooking(server, { court, user: await createTestUser(server) }).expect(403);
});

test('returns 404 for an unknown court', async () => {
  const user = await createTestUser(server);

  await requestBooking(server, { court: { id: crypto.randomUUID() }, user }).expect(404);
});

test("emits slot:update to the club's room", async () => {
  const { club, court, member } = await createTestClubWithCourt(server);

  await requestBooking(server, { court, user: member }).expect(201);

  const { rooms } = server.socketEvents.find(({ event }) => event === 'slot:update');
  assert.deepEqual(rooms, [`club:${club.id}`]);
});

test('lets an admin book for a member', async () => {
  const { court, member, admin } = await createTestClubWithCourt(server);

  const { body } = await requestBooking(server, { court, user: admin, memberId: member.id });

  assert.equal(body.userId, member.id);
});

test('notifies the member for whom an admin books', async () => {
  const { court, member, admin } = await createTestClubWithCourt(server);

  await requestBooking(server, { court, user: admin, memberId: member.id }).expect(201);
  await server.runDueJobs();

  assert.deepEqual(
    server.pushes.map(({ userId, type }) => ({ userId, type })),
    [{ userId: member.id, type: 'bookingMadeByClub' }],
  );
});

test("applies the member's limit when an admin books", async () => {
  const { court, member, admin } = await createTestClubWithCourt(server);
  await fillBookingLimit(court, member);

  const { body } = await requestBooking(server, { court, user: admin, memberId: member.id });

  assert.equal(body.code, 'BOOKING_LIMIT_REACHED');
});

test('refuses an admin who books for a non-member', async () => {
  const { court, admin } = await createTestClubWithCourt(server);
  const nonMember = await createTestUser(server);

  const { body } = await requestBooking(server, { court, user: admin, memberId: nonMember.id });

  assert.equal(body.code, 'BOOKING_REQUIRES_MEMBERSHIP');
});
