import { bookingNotificationTypes } from './notifications.js';
import { sendBookingReminder } from './reminders.js';
import { createBookingsRouter } from './routes.js';
import { deleteUserBookings } from './service.js';

export const bookingsFeature = {
  createRouter: createBookingsRouter,
  tasks: { sendBookingReminder },
  notificationTypes: bookingNotificationTypes,
  deleteUserData: deleteUserBookings,
};
