import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../../api';
import { useCurrentUser } from '../../../hooks';
import { useServices } from '../../../services';
import { joinDetails } from '../../../utils';
import { markNotificationDisplayed } from '../../notifications';
import { useListBookingsInfiniteQuery } from '../api';
import { formatSlotPeriod } from '../bookingText';

const REMINDER_ID_PREFIX = 'booking-reminder:';

function getReminderId(booking) {
  return `${REMINDER_ID_PREFIX}${booking.id}`;
}

async function syncReminders({ bookings, localNotifications, t }) {
  const expectedIds = bookings.map(getReminderId);
  for (const id of await localNotifications.listScheduledIds()) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.includes(id)) {
      await localNotifications.cancel(id);
    }
  }

  for (const booking of bookings.filter(({ remindAt }) => Date.parse(remindAt) > Date.now())) {
    await localNotifications.schedule({
      id: getReminderId(booking),
      title: t('reminder.title'),
      body: joinDetails(formatSlotPeriod(booking), booking.clubName, booking.courtName),
      channelName: t('notifications:channelName'),
      data: { link: '/bookings' },
      triggerAt: booking.remindAt,
    });
    // The server's reminder has the booking's id. It still displays when scheduling fails.
    await markNotificationDisplayed(booking.id);
  }
}

/** Keeps one local reminder scheduled for each upcoming booking, wherever it was made. */
export function BookingReminderSync() {
  const { t } = useTranslation('bookings');
  const { localNotifications, crashReporter } = useServices();
  const isMuted = useCurrentUser().mutedNotificationCategories.includes('bookingReminder');
  const { data, fulfilledTimeStamp } = useListBookingsInfiniteQuery({ tab: 'upcoming' });

  // `fulfilledTimeStamp` repeats the sync after each refetch, which retries a failed one.
  useEffect(() => {
    if (data) {
      const bookings = isMuted ? [] : getPagedItems(data);
      syncReminders({ bookings, localNotifications, t }).catch(crashReporter.captureError);
    }
  }, [data, fulfilledTimeStamp, isMuted, localNotifications, crashReporter, t]);

  return null;
}
