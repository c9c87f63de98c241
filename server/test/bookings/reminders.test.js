import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sendBookingReminder } from '../../src/features/bookings/reminders.js';
import {
  createTestClubWithBooking,
  getMadridInstant,
  requestCancellation,
} from '../support/bookingFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function runJobsAt(time) {
  server.clock.set(getMadridInstant(time));
  await server.runDueJobs();
}

function listReminderEvents(user) {
  return server.listSocketEvents(user).filter(({ event }) => event === 'booking:reminder');
}

test('emits booking:reminder 1 hour before the start', async () => {
  const { member, booking } = await createTestClubWithBooking(server);

  await runJobsAt('09:00');

  assert.deepEqual(listReminderEvents(member), [
    { event: 'booking:reminder', payload: { bookingId: booking.id } },
  ]);
});

test('sends no reminder earlier than 1 hour before the start', async () => {
  const { member } = await createTestClubWithBooking(server);

  await runJobsAt('08:59');

  assert.deepEqual(listReminderEvents(member), []);
});

test("pushes the reminder with the booking's id as its notification id", async () => {
  const { booking } = await createTestClubWithBooking(server);

  await runJobsAt('09:00');

  assert.deepEqual(
    server.pushes.map(({ payload }) => payload.id),
    [booking.id],
  );
});

test('sends one reminder when the job runs twice', async () => {
  const { member, booking } = await createTestClubWithBooking(server);
  await runJobsAt('09:00');

  await sendBookingReminder(server.context, { bookingId: booking.id });

  assert.equal(listReminderEvents(member).length, 1);
});

test('sends no reminder for a cancelled booking', async () => {
  const { member, booking } = await createTestClubWithBooking(server);
  await requestCancellation(server, { booking, user: member }).expect(200);

  await runJobsAt('09:00');

  assert.deepEqual(listReminderEvents(member), []);
});

test('sends no reminder when the job runs after the start', async () => {
  const { member } = await createTestClubWithBooking(server);

  await runJobsAt('10:00');

  assert.deepEqual(listReminderEvents(member), []);
});

test('sends no reminder for a booking made within the last hour', async () => {
  server.clock.set(getMadridInstant('09:30'));
  const { member } = await createTestClubWithBooking(server);

  await runJobsAt('09:31');

  assert.deepEqual(listReminderEvents(member), []);
});

test('stops alerting with a sent reminder once the club cancels the booking', async () => {
  const { member, admin, booking } = await createTestClubWithBooking(server);
  await runJobsAt('09:00');

  await requestCancellation(server, { booking, user: admin, reason: 'Rain' }).expect(200);

  const { body } = await server.requestAs(member).get('/notifications').expect(200);
  assert.equal(body.items.find(({ id }) => id === booking.id).shouldAlert, false);
});
