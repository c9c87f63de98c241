import { runInTransaction } from '../../database/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { publishEvent } from '../../realtime/publishEvent.js';
import { notifyBookingHolder } from './notifications.js';
import { findBooking, markBookingReminded } from './queries.js';

/** Enqueues the reminder, unless the booking was made after its reminder time. */
export async function scheduleBookingReminder(context, { booking }) {
  if (booking.remindAt <= context.clock.now()) return;
  const payload = { bookingId: booking.id };
  await enqueueJob(context, 'sendBookingReminder', payload, { runAt: booking.remindAt });
}

/** Job. Does nothing for a booking that is cancelled, has started or already had its reminder. */
export function sendBookingReminder(context, { bookingId }) {
  return runInTransaction(context, async (context) => {
    const isDue = await markBookingReminded(context.db, { bookingId, now: context.clock.now() });
    if (!isDue) return;
    const booking = await findBooking(context.db, { bookingId });
    // The app also schedules this reminder locally, and displays each notification id once.
    await notifyBookingHolder(context, { booking, type: 'bookingReminder', id: bookingId });
    publishEvent(context, {
      userIds: [booking.userId],
      event: 'booking:reminder',
      payload: { bookingId },
    });
  });
}
