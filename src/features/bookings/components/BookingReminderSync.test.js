import { waitFor } from '@testing-library/react-native';

import { createPage, createTestUser, renderWithProviders } from '../../../../test';
import { createTestBooking } from '../../../../test/fixtures/bookings';
import { BookingReminderSync } from './BookingReminderSync';

const booking = createTestBooking();

/** Renders with no bookings. `receiveBookings` then delivers a change made elsewhere. */
async function renderSync(options) {
  const environment = await renderWithProviders(<BookingReminderSync />, {
    responses: { listBookings: createPage([]) },
    ...options,
  });
  const { localNotifications, crashReporter } = environment.services;
  await waitFor(() => expect(localNotifications.listScheduledIds).toHaveBeenCalled());

  async function receiveBookings(bookings) {
    environment.server.setResponse('listBookings', createPage(bookings));
    await environment.socket.receive('booking:update', {});
  }

  const getDisplayedIds = () => environment.store.getState().notifications.displayedIds;
  return { localNotifications, crashReporter, receiveBookings, getDisplayedIds };
}

test('schedules a reminder at remindAt', async () => {
  const { localNotifications, receiveBookings } = await renderSync();

  await receiveBookings([booking]);

  await waitFor(() =>
    expect(localNotifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ id: booking.id, triggerAt: booking.remindAt }),
    ),
  );
});

test("suppresses the server's reminder only for a booking whose reminder is scheduled", async () => {
  const { receiveBookings, getDisplayedIds } = await renderSync();
  const imminentBooking = createTestBooking({ hour: 8, remindAt: '2020-01-01T00:00:00Z' });

  await receiveBookings([imminentBooking, booking]);

  await waitFor(() => expect(getDisplayedIds()).toEqual([booking.id]));
});

test("leaves the server's reminder on when scheduling fails", async () => {
  const { localNotifications, crashReporter, receiveBookings, getDisplayedIds } =
    await renderSync();
  localNotifications.schedule.mockRejectedValue(new Error('alarm limit exceeded'));

  await receiveBookings([booking]);

  await waitFor(() => expect(crashReporter.captureError).toHaveBeenCalled());
  expect(getDisplayedIds()).toEqual([]);
});

test('removes only the reminder of a booking that is no longer upcoming', async () => {
  const { localNotifications, receiveBookings } = await renderSync();
  localNotifications.listScheduledIds.mockResolvedValue([booking.id, 'booking-cancelled']);

  await receiveBookings([booking]);

  await waitFor(() =>
    expect(localNotifications.cancel.mock.calls).toEqual([['booking-cancelled']]),
  );
});

test('removes reminders when their category is muted', async () => {
  const user = createTestUser({ mutedNotificationCategories: ['bookingReminder'] });
  const { localNotifications, receiveBookings } = await renderSync({ user });
  localNotifications.listScheduledIds.mockResolvedValue([booking.id]);

  await receiveBookings([booking]);

  await waitFor(() => expect(localNotifications.cancel).toHaveBeenCalledWith(booking.id));
});
