import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getPagedItems } from '../../../api';
import { useCurrentUser } from '../../../hooks';
import { useServices } from '../../../services';
import { joinDetails } from '../../../utils';
import { markNotificationDisplayed } from '../../notifications';
import { useListBookingsInfiniteQuery } from '../api';
import { formatSlotPeriod } from '../bookingText';

// A reminder's id is its booking's id, here and on the server. The app schedules nothing else.
async function syncReminders({ bookings, localNotifications, dispatch, t }) {
  for (const id of await localNotifications.listScheduledIds()) {
    if (!bookings.some((booking) => booking.id === id)) {
      await localNotifications.cancel(id);
    }
  }

  for (const booking of bookings.filter(({ remindAt }) => Date.parse(remindAt) > Date.now())) {
    await localNotifications.schedule({
      id: booking.id,
      title: t('reminder.title'),
      body: joinDetails(formatSlotPeriod(booking), booking.clubName, booking.courtName),
      channelName: t('notifications:channelName'),
      data: { link: '/bookings' },
      triggerAt: booking.remindAt,
    });
    // Suppress the server's reminder only once the local one is scheduled.
    dispatch(markNotificationDisplayed(booking.id));
  }
}

/** Keeps one local reminder scheduled for each upcoming booking, wherever it was made. */
export function BookingReminderSync() {
  const { t } = useTranslation('bookings');
  const { localNotifications, crashReporter } = useServices();
  const dispatch = useDispatch();
  const isMuted = useCurrentUser().mutedNotificationCategories.includes('bookingReminder');
  const { data, fulfilledTimeStamp } = useListBookingsInfiniteQuery({ tab: 'upcoming' });

  // `fulfilledTimeStamp` repeats the sync after each refetch, which retries a failed one.
  useEffect(() => {
    if (data) {
      const bookings = isMuted ? [] : getPagedItems(data);
      syncReminders({ bookings, localNotifications, dispatch, t }).catch(
        crashReporter.captureError,
      );
    }
  }, [data, fulfilledTimeStamp, isMuted, localNotifications, crashReporter, dispatch, t]);

  return null;
}
