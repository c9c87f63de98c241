import { test } from 'node:test';

import {
  createTestClubWithBooking,
  getMadridInstant,
  requestBooking,
  requestCancellation,
  requestClosure,
} from '../support/bookingFixtures.js';
import { NON_ADMIN_FACTORIES } from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const SETTINGS = { openFrom: '08:00', openTo: '22:00', slotMinutes: 60 };

const ADMIN_REQUESTS = {
  createCourt: (user, { club }) =>
    server
      .requestAs(user)
      .post(`/clubs/${club.id}/courts`)
      .send({ name: 'Court 2', surface: 'clay', ...SETTINGS }),
  updateCourt: (user, { court }) =>
    server.requestAs(user).patch(`/courts/${court.id}`).send({ active: false }),
  previewCourt: (user, { club }) =>
    server.requestAs(user).get(`/clubs/${club.id}/court-preview`).query(SETTINGS),
  getBookingsOverview: (user, { club }) =>
    server.requestAs(user).get(`/clubs/${club.id}/bookings-overview`),
  listClosures: (user, { club }) => server.requestAs(user).get(`/clubs/${club.id}/closures`),
  createClosure: (user, { court }) => requestClosure(server, { court, user }),
  previewClosure: (user, { court }) => requestClosure(server, { court, user, isPreview: true }),
  deleteClosure: (user, { closure }) => server.requestAs(user).delete(`/closures/${closure.id}`),
  'createBooking for a member': (user, { court, member }) =>
    requestBooking(server, { court, user, memberId: member.id, start: getMadridInstant('18:00') }),
  'cancelBooking of a member': (user, { booking }) =>
    requestCancellation(server, { booking, user, reason: 'Rain' }),
};

for (const [operationName, sendRequest] of Object.entries(ADMIN_REQUESTS)) {
  for (const [callerName, createCaller] of Object.entries(NON_ADMIN_FACTORIES)) {
    test(`${operationName} returns 403 to ${callerName}`, async () => {
      const fixtures = await createTestClubWithBooking(server);
      const { club, court, admin } = fixtures;
      const start = getMadridInstant('11:00');
      const { body: closure } = await requestClosure(server, { court, user: admin, start });

      await sendRequest(await createCaller(server, club), { ...fixtures, closure }).expect(403);
    });
  }
}
