import i18next from 'i18next';

import { getPagedItems } from '../../api';
import { selectCurrentUser } from '../../store/sessionSlice';
import { joinDetails } from '../../utils';
import { markNotificationDisplayed } from '../notifications';
import { bookingsApi } from './api';
import { formatSlotPeriod } from './bookingText';

export function selectAreRemindersEnabled(state) {
  const user = selectCurrentUser(state);
  return Boolean(user?.hasProfile) && !user.mutedNotificationCategories.includes('bookingReminder');
}

/**
 * Schedules one local reminder for each of `bookings`, and cancels every other scheduled
 * notification: the app schedules no other kind. A reminder's id is its booking's id.
 */
export function syncReminders(bookings) {
  return async (dispatch, getState, { services: { localNotifications } }) => {
    for (const id of await localNotifications.listScheduledIds()) {
      if (!bookings.some((booking) => booking.id === id)) {
        await localNotifications.cancel(id);
      }
    }

    for (const booking of bookings.filter(({ remindAt }) => Date.parse(remindAt) > Date.now())) {
      await localNotifications.schedule({
        id: booking.id,
        title: i18next.t('bookings:reminder.title'),
        body: joinDetails(formatSlotPeriod(booking), booking.clubName, booking.courtName),
        channelName: i18next.t('notifications:channelName'),
        data: { link: '/bookings' },
        triggerAt: booking.remindAt,
      });
      // The server's reminder has the same id. Suppress it only once the local one is scheduled.
      dispatch(markNotificationDisplayed(booking.id));
    }
  };
}

/** Background task. Applies the bookings made or cancelled while the app had no socket. */
export function refreshReminders() {
  return async (dispatch, getState) => {
    if (!selectAreRemindersEnabled(getState())) {
      return;
    }
    const { data, isSuccess } = await dispatch(
      bookingsApi.endpoints.listBookings.initiate(
        { tab: 'upcoming' },
        { subscribe: false, forceRefetch: true },
      ),
    );
    if (isSuccess) {
      await dispatch(syncReminders(getPagedItems(data)));
    }
  };
}
