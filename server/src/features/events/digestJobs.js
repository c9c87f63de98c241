import { runInTransaction } from '../../database/transaction.js';
import { enqueueJobs } from '../../jobs/enqueueJob.js';
import { addMilliseconds, DAY_MS } from '../../utils/dates.js';
import { getLocalDay } from '../../utils/wallClock.js';
import { notifyUsers } from '../notifications/service.js';
import {
  claimDigests,
  listCitiesWithPlayers,
  listEventsCreatedBetween,
  listRecipientBatches,
} from './digestQueries.js';
import { calculateDigestDay, calculateDigestTime } from './eventTimes.js';
import { buildNotificationData } from './notificationTypes.js';
import { findEvent } from './queries.js';

const MAX_PLAYER_RADIUS_KM = 200;
const RECIPIENT_BATCH_SIZE = 1000;
// Longer than a day, so that a digest also covers the digests that an outage prevented.
const MAX_NEW_EVENT_AGE_MS = 3 * DAY_MS;

function scheduleCityDigests(context, { cities, day, timeZone }) {
  const runAt = calculateDigestTime({ day, timeZone });
  const jobs = cities.map((city) => ({
    payload: { city, day },
    runAt,
    jobKey: `sendEventDigest:${city.id}:${day}`,
  }));
  return enqueueJobs(context, 'sendEventDigest', jobs);
}

/** Enqueues the next daily digest of every city whose players can have the event in their radius. */
export async function scheduleEventDigests(context, { eventId }) {
  const event = await findEvent(context.db, { eventId });
  if (!event) {
    return;
  }
  const { lat, lon, createdAt } = event;
  const radiusKm = MAX_PLAYER_RADIUS_KM;
  const nearbyCities = await listCitiesWithPlayers(context.db, { lat, lon, radiusKm });
  for (const timeZone of new Set(nearbyCities.map((city) => city.timeZone))) {
    const cities = nearbyCities.filter((city) => city.timeZone === timeZone);
    const day = calculateDigestDay({ createdAt, timeZone });
    await scheduleCityDigests(context, { cities, day, timeZone });
  }
}

function selectUnannouncedEvents(events, { radiusKm, lastDigestAt }) {
  return events.filter(
    (event) => event.distanceKm <= radiusKm && (!lastDigestAt || event.createdAt >= lastDigestAt),
  );
}

function sendDigestBatch(outerContext, { userIds, events, day }) {
  return runInTransaction(outerContext, async (context) => {
    await notifyUsers(context, {
      userIds: await claimDigests(context.db, { userIds, sentOn: day }),
      type: 'nearbyEvents',
      data: { ...buildNotificationData(events[0]), eventCount: events.length },
    });
  });
}

/** Notifies each player of `city`, at most once a day, of the new events within their radius. */
export async function sendEventDigest(context, { city, day }) {
  const now = context.clock.now();
  const today = getLocalDay(now, city.timeZone);
  // A job delayed past midnight would use up today's notification, so it merges into today's job.
  if (day < today) {
    await scheduleCityDigests(context, { cities: [city], day: today, timeZone: city.timeZone });
    return;
  }
  const digestAt = calculateDigestTime({ day, timeZone: city.timeZone });
  const newEvents = await listEventsCreatedBetween(context.db, {
    lat: city.lat,
    lon: city.lon,
    radiusKm: MAX_PLAYER_RADIUS_KM,
    now,
    start: addMilliseconds(digestAt, -MAX_NEW_EVENT_AGE_MS),
    end: digestAt,
  });
  const batches = await listRecipientBatches(context.db, {
    cityId: city.id,
    batchSize: RECIPIENT_BATCH_SIZE,
  });
  for (const { userIds, radiusKm, sentOn } of batches) {
    const lastDigestAt = sentOn && calculateDigestTime({ day: sentOn, timeZone: city.timeZone });
    const events = selectUnannouncedEvents(newEvents, { radiusKm, lastDigestAt });
    if (events.length > 0) {
      await sendDigestBatch(context, { userIds, events, day });
    }
  }
}
