import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createTestClubWithBooking,
  createTestCourt,
  getMadridInstant,
  requestClosure,
  TOMORROW,
} from '../support/bookingFixtures.js';
import { createTestClub } from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function fetchOverview(club) {
  const { body } = await server
    .requestAs(club.admin)
    .get(`/clubs/${club.id}/bookings-overview?day=${TOMORROW}`)
    .expect(200);
  return body;
}

test('names the member of each booking', async () => {
  const { club, member } = await createTestClubWithBooking(server);

  const { courts } = await fetchOverview(club);

  assert.deepEqual(
    courts[0].bookings.map(({ memberName }) => memberName),
    [member.displayName],
  );
});

test('leaves closed slots out of the occupancy', async () => {
  const { club, court, admin } = await createTestClubWithBooking(server);
  const period = { start: getMadridInstant('12:00'), end: getMadridInstant('22:00') };
  await requestClosure(server, { court, user: admin, ...period }).expect(201);

  assert.equal((await fetchOverview(club)).occupancyPercent, 25);
});

test('counts ended bookings in the occupancy', async () => {
  const { club } = await createTestClubWithBooking(server);
  server.clock.set(getMadridInstant('23:00'));

  assert.equal((await fetchOverview(club)).occupancyPercent, 7);
});

test('reports 0% for a club with no courts', async () => {
  assert.equal((await fetchOverview(await createTestClub(server))).occupancyPercent, 0);
});

test('shows a disabled court only when it has a booking on that day', async () => {
  const { club, court, admin } = await createTestClubWithBooking(server);
  await createTestCourt(server, { club, active: false });
  await server.requestAs(admin).patch(`/courts/${court.id}`).send({ active: false }).expect(200);

  const { courts } = await fetchOverview(club);

  assert.deepEqual(
    courts.map(({ id }) => id),
    [court.id],
  );
});
