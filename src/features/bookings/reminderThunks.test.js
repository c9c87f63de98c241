import { createPage, createProblemResponse, createTestEnvironment } from '../../../test';
import { createTestBooking } from '../../../test/fixtures/bookings';
import { registerNotificationHandlers } from '../notifications';

/** Runs the headless task on a phone that has a reminder for 'booking-cancelled'. */
async function runBackgroundFetch({ listBookings, ...options }) {
  const environment = await createTestEnvironment({
    responses: { listBookings, listNotifications: createPage([]) },
    ...options,
  });
  const { backgroundFetch, localNotifications } = environment.services;
  localNotifications.listScheduledIds.mockResolvedValue(['booking-cancelled']);
  registerNotificationHandlers(environment);
  const [runHeadlessTask] = backgroundFetch.registerHeadlessTask.mock.lastCall;
  await runHeadlessTask();
  return { localNotifications, server: environment.server };
}

test('removes the reminder of a booking cancelled while the app was closed', async () => {
  const { localNotifications } = await runBackgroundFetch({ listBookings: createPage([]) });

  expect(localNotifications.cancel).toHaveBeenCalledWith('booking-cancelled');
});

test('schedules the reminder of a booking made while the app was closed', async () => {
  const booking = createTestBooking();

  const { localNotifications } = await runBackgroundFetch({ listBookings: createPage([booking]) });

  expect(localNotifications.schedule).toHaveBeenCalledWith(
    expect.objectContaining({ id: booking.id }),
  );
});

test('keeps the reminders when the request fails', async () => {
  const { localNotifications } = await runBackgroundFetch({
    listBookings: createProblemResponse(503, 'SERVICE_UNAVAILABLE'),
  });

  expect(localNotifications.cancel).not.toHaveBeenCalled();
});

test('requests no bookings while signed out', async () => {
  const { server } = await runBackgroundFetch({ listBookings: createPage([]), user: null });

  expect(server.getRequests('listBookings')).toEqual([]);
});
