import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getPagedItems } from '../../../api';
import { useServices } from '../../../services';
import { useListBookingsInfiniteQuery } from '../api';
import { selectAreRemindersEnabled, syncReminders } from '../reminderThunks';

/** Keeps one local reminder scheduled for each upcoming booking, wherever it was made. */
export function BookingReminderSync() {
  const { language } = useTranslation().i18n;
  const { crashReporter } = useServices();
  const dispatch = useDispatch();
  const areRemindersEnabled = useSelector(selectAreRemindersEnabled);
  const { data, fulfilledTimeStamp } = useListBookingsInfiniteQuery({ tab: 'upcoming' });

  // `fulfilledTimeStamp` retries a failed sync after each refetch. `language` retranslates the texts.
  useEffect(() => {
    if (data) {
      const bookings = areRemindersEnabled ? getPagedItems(data) : [];
      dispatch(syncReminders(bookings)).catch(crashReporter.captureError);
    }
  }, [data, fulfilledTimeStamp, language, areRemindersEnabled, crashReporter, dispatch]);

  return null;
}
