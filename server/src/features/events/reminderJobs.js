import { runInTransaction } from '../../database/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { notifyUsers } from '../notifications/service.js';
import { calculateReminderTime, isReminderDue } from './eventTimes.js';
import { buildNotificationData } from './notificationTypes.js';
import { findEvent } from './queries.js';
import { claimReminders } from './saveQueries.js';

/** Enqueues the event's reminder, replacing the job of an earlier `startsAt`. */
export function scheduleEventReminder(context, { eventId, startsAt, timeZone }) {
  const runAt = calculateReminderTime({ startsAt, timeZone });
  const jobKey = `sendEventReminder:${eventId}`;
  return enqueueJob(context, 'sendEventReminder', { eventId }, { runAt, jobKey });
}

export function sendEventReminder(outerContext, { eventId }) {
  return runInTransaction(outerContext, async (context) => {
    const event = await findEvent(context.db, { eventId, isForUpdate: true });
    if (!event || event.isCancelled || !isReminderDue(event, context.clock.now())) {
      return;
    }
    await notifyUsers(context, {
      userIds: await claimReminders(context.db, { eventId, startsAt: event.startsAt }),
      type: 'eventReminder',
      data: buildNotificationData(event),
    });
  });
}
