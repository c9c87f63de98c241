import { runInTransaction } from '../../database/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { notifyUsers } from '../notifications/service.js';
import {
  claimDigests,
  listCitiesWithPlayers,
  listEventsCreatedBetween,
  listRecipientBatches,
} from './digestQueries.js';
import { calculateDigestDay, calculateDigestWindow, getLocalDay } from './eventTimes.js';
import { buildNotificationData } from './notificationTypes.js';
import { findEvent } from './queries.js';

const MAX_PLAYER_RADIUS_KM = 200;
const RECIPIENT_BATCH_SIZE = 1000;

/** Enqueues the next daily digest of every city whose players can have the event in their radius. */
export async function scheduleEventDigests(context, { eventId }) {
  const event = await findEvent(context.db, { eventId });
  if (!event) {
    return;
  }
  const { lat, lon, createdAt } = event;
  const radiusKm = MAX_PLAYER_RADIUS_KM;
  for (const city of await listCitiesWithPlayers(context.db, { lat, lon, radiusKm })) {
    const day = calculateDigestDay({ createdAt, timeZone: city.timeZone });
    const runAt = calculateDigestWindow({ day, timeZone: city.timeZone }).end;
    const jobKey = `sendEventDigest:${city.id}:${day}`;
    await enqueueJob(context, 'sendEventDigest', { city, day }, { runAt, jobKey });
  }
}

function sendDigestBatch(outerContext, { userIds, events, sentOn }) {
  return runInTransaction(outerContext, async (context) => {
    await notifyUsers(context, {
      userIds: await claimDigests(context.db, { userIds, sentOn }),
      type: 'nearbyEvents',
      data: { ...buildNotificationData(events[0]), eventCount: events.length },
    });
  });
}

/** Notifies each player of `city`, at most once a day, of the new events within their radius. */
export async function sendEventDigest(context, { city, day }) {
  const now = context.clock.now();
  // After an outage, `sentOn` is later than `day`.
  const sentOn = getLocalDay(now, city.timeZone);
  const newEvents = await listEventsCreatedBetween(context.db, {
    lat: city.lat,
    lon: city.lon,
    radiusKm: MAX_PLAYER_RADIUS_KM,
    now,
    ...calculateDigestWindow({ day, timeZone: city.timeZone }),
  });
  const batches = await listRecipientBatches(context.db, {
    cityId: city.id,
    batchSize: RECIPIENT_BATCH_SIZE,
  });
  for (const { radiusKm, userIds } of batches) {
    const events = newEvents.filter((event) => event.distanceKm <= radiusKm);
    if (events.length > 0) {
      await sendDigestBatch(context, { userIds, events, sentOn });
    }
  }
}
