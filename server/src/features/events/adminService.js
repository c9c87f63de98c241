import { runInTransaction } from '../../database/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { assertClubAdmin } from '../clubs/service.js';
import { classifyEventChange, parseEventInput } from './eventInput.js';
import { buildNotificationData } from './notificationTypes.js';
import { insertEvent, updateEventFields } from './queries.js';
import { scheduleEventReminder } from './reminderJobs.js';
import { assertEventOpen, getEvent, getEventRow, notifySavers } from './service.js';

async function lockEventForAdmin(context, { eventId, user }) {
  const event = await getEventRow(context, { eventId, isForUpdate: true });
  const club = await assertClubAdmin(context, { clubId: event.clubId, userId: user.id });
  assertEventOpen(event, context.clock.now());
  return { event, club };
}

export async function createEvent(outerContext, { clubId, user, input, idempotencyKey = null }) {
  const createdEventId = await runInTransaction(outerContext, async (context) => {
    const now = context.clock.now();
    const club = await assertClubAdmin(context, { clubId, userId: user.id });
    const fields = parseEventInput(input, { club, now });
    const eventId = await insertEvent(context.db, {
      ...fields,
      clubId,
      idempotencyKey,
      createdAt: now,
    });
    await scheduleEventReminder(context, {
      eventId,
      startsAt: fields.startsAt,
      timeZone: club.timeZone,
    });
    await enqueueJob(context, 'scheduleEventDigests', { eventId });
    return eventId;
  });
  return getEvent(outerContext, { eventId: createdEventId, user });
}

export async function updateEvent(outerContext, { eventId, user, input }) {
  await runInTransaction(outerContext, async (context) => {
    const now = context.clock.now();
    const { event, club } = await lockEventForAdmin(context, { eventId, user });
    const fields = parseEventInput(input, { club, now, currentStartsAt: event.startsAt });
    await updateEventFields(context.db, { eventId, fields });

    const change = classifyEventChange(event, fields);
    if (change) {
      const data = { ...buildNotificationData({ ...event, ...fields }), change };
      await notifySavers(context, { eventId, actorId: user.id, type: 'eventChanged', data });
    }
    if (change === 'time') {
      await scheduleEventReminder(context, {
        eventId,
        startsAt: fields.startsAt,
        timeZone: club.timeZone,
      });
    }
  });
  return getEvent(outerContext, { eventId, user });
}

export async function cancelEvent(outerContext, { eventId, user }) {
  await runInTransaction(outerContext, async (context) => {
    const { event } = await lockEventForAdmin(context, { eventId, user });
    await updateEventFields(context.db, { eventId, fields: { isCancelled: true } });
    const data = buildNotificationData(event);
    await notifySavers(context, { eventId, actorId: user.id, type: 'eventCancelled', data });
  });
  return getEvent(outerContext, { eventId, user });
}
