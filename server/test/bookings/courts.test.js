import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createTestBooking,
  createTestClubWithBooking,
  createTestClubWithCourt,
  createTestCourt,
  fetchBookings,
  fetchCourtSlots,
  getMadridInstant,
  requestBooking,
} from '../support/bookingFixtures.js';
import { createTestClub } from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

const OPENING_HOURS = { openFrom: '08:00', openTo: '22:00', slotMinutes: 60 };

function postCourt(club, fields) {
  return server
    .requestAs(club.admin)
    .post(`/clubs/${club.id}/courts`)
    .send({ name: 'Centre court', surface: 'grass', ...OPENING_HOURS, ...fields });
}

function patchCourt(admin, court, fields) {
  return server.requestAs(admin).patch(`/courts/${court.id}`).send(fields);
}

async function fetchPreview(club, settings) {
  const { body } = await server
    .requestAs(club.admin)
    .get(`/clubs/${club.id}/court-preview`)
    .query({ ...OPENING_HOURS, ...settings })
    .expect(200);
  return body;
}

async function changeSlotsTo90MinutesAroundBooking() {
  const { court, member, admin } = await createTestClubWithCourt(server);
  await createTestBooking(server, { court, user: member, start: getMadridInstant('09:00') });
  await patchCourt(admin, court, { slotMinutes: 90 }).expect(200);
  return { court, member, admin };
}

test('adds an active court with a trimmed name', async () => {
  const club = await createTestClub(server);

  const { body } = await postCourt(club, { name: ' Centre  court ' }).expect(201);

  assert.deepEqual(body, {
    id: body.id,
    clubId: club.id,
    name: 'Centre court',
    surface: 'grass',
    active: true,
    ...OPENING_HOURS,
  });
});

for (const [fields, expectedStatus] of [
  [{ slotMinutes: 29 }, 400],
  [{ slotMinutes: 121 }, 400],
  [{ openTo: '24:30' }, 400],
  [{ name: ' ' }, 400],
  [{ openFrom: '22:00', openTo: '08:00' }, 422],
  [{ openTo: '08:30' }, 422],
]) {
  test(`returns ${expectedStatus} for a court with ${JSON.stringify(fields)}`, async () => {
    await postCourt(await createTestClub(server), fields).expect(expectedStatus);
  });
}

test('returns 422 COURT_LIMIT_REACHED for the 101st court', async () => {
  const club = await createTestClub(server);
  await Promise.all(Array.from({ length: 100 }, () => createTestCourt(server, { club })));

  const { body } = await postCourt(club).expect(422);

  assert.equal(body.code, 'COURT_LIMIT_REACHED');
});

test('lists courts in the order in which they were added', async () => {
  const { club, member } = await createTestClubWithCourt(server, { name: 'Court 9' });
  await createTestCourt(server, { club, name: 'Court 10' });

  const { body } = await server.requestAs(member).get(`/clubs/${club.id}/courts`).expect(200);

  assert.deepEqual(
    body.items.map(({ name }) => name),
    ['Court 9', 'Court 10'],
  );
});

test('refuses to list courts to a non-member', async () => {
  const { club } = await createTestClubWithCourt(server);
  const nonMember = await createTestUser(server);

  await server.requestAs(nonMember).get(`/clubs/${club.id}/courts`).expect(403);
});

test('changes only the given fields', async () => {
  const { court, admin } = await createTestClubWithCourt(server, { active: false });

  const { body } = await patchCourt(admin, court, { surface: 'hard' }).expect(200);

  assert.deepEqual(body, { ...court, surface: 'hard' });
});

test('checks a changed opening time against the stored closing time', async () => {
  const { court, admin } = await createTestClubWithCourt(server);

  const { body } = await patchCourt(admin, court, { openFrom: '23:00' }).expect(422);

  assert.equal(body.code, 'INVALID_OPENING_HOURS');
});

test('keeps a booking when the slot length changes', async () => {
  const { member } = await changeSlotsTo90MinutesAroundBooking();

  const [{ start, end }] = await fetchBookings(server, { user: member });

  assert.deepEqual(
    [new Date(start), new Date(end)],
    [getMadridInstant('09:00'), getMadridInstant('10:00')],
  );
});

test('marks both new slots that overlap an earlier booking as booked', async () => {
  const { court, admin } = await changeSlotsTo90MinutesAroundBooking();

  const slots = await fetchCourtSlots(server, { court, user: admin });

  assert.deepEqual(
    slots.slice(0, 3).map(({ start, status }) => [new Date(start), status]),
    [
      [getMadridInstant('08:00'), 'booked'],
      [getMadridInstant('09:30'), 'booked'],
      [getMadridInstant('11:00'), 'free'],
    ],
  );
});

test('refuses a new slot that overlaps an earlier booking', async () => {
  const { court, admin } = await changeSlotsTo90MinutesAroundBooking();
  const start = getMadridInstant('09:30');

  const { body } = await requestBooking(server, { court, user: admin, start }).expect(409);

  assert.equal(body.code, 'SLOT_TAKEN');
});

test('hides the slots of a disabled court', async () => {
  const { court, member, admin } = await createTestClubWithCourt(server);

  await patchCourt(admin, court, { active: false }).expect(200);

  assert.equal(await fetchCourtSlots(server, { court, user: member }), undefined);
});

test('keeps the bookings of a disabled court', async () => {
  const { court, member, admin } = await createTestClubWithBooking(server);

  await patchCourt(admin, court, { active: false }).expect(200);

  assert.equal((await fetchBookings(server, { user: member })).length, 1);
});

test('previews the slots of unsaved settings', async () => {
  const preview = await fetchPreview(await createTestClub(server), { openTo: '09:30' });

  assert.deepEqual(preview, { slots: [{ start: '08:00', end: '09:00' }], affectedBookingCount: 0 });
});

for (const [settings, expectedCount] of [
  [{ slotMinutes: 120 }, 1],
  [{ openFrom: '11:00' }, 1],
  [{ active: false }, 1],
  [{ openTo: '11:00' }, 0],
]) {
  test(`counts ${expectedCount} affected bookings for ${JSON.stringify(settings)}`, async () => {
    const { club, court } = await createTestClubWithBooking(server);

    const preview = await fetchPreview(club, { courtId: court.id, ...settings });

    assert.equal(preview.affectedBookingCount, expectedCount);
  });
}

for (const settings of [{ slotMinutes: 90 }, { active: false }]) {
  test(`counts no affected booking when ${JSON.stringify(settings)} is already saved`, async () => {
    const { club, court, admin } = await createTestClubWithBooking(server);
    await patchCourt(admin, court, settings).expect(200);

    const preview = await fetchPreview(club, { courtId: court.id, ...settings });

    assert.equal(preview.affectedBookingCount, 0);
  });
}
