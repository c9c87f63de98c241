import { buildPage, decodeCursor } from '../../database/paging.js';
import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { publishEvent } from '../../realtime/publishEvent.js';
import { addMilliseconds, HOUR_MS } from '../../utils/dates.js';
import { createCalendarUrl } from '../calendar/service.js';
import { deleteSubjectNotifications, notifyUsers } from '../notifications/service.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import { deleteDigestOfUser } from './digestQueries.js';
import { getEventPath, getEventStatus, toClubEvent, toEventSummary } from './eventResponses.js';
import { deleteEvent, findEvent, listEventsOfClub } from './queries.js';
import {
  deleteSave,
  deleteSavesOfUser,
  insertSave,
  listFriendsWhoSaved,
  listSaverIds,
} from './saveQueries.js';

const MAX_LISTED_FRIENDS = 50;
const OTHER_EVENT_COUNT = 3;
const DEFAULT_CALENDAR_DURATION_MS = 2 * HOUR_MS;

function buildShareUrl(context, eventId) {
  return `${context.config.publicUrl}${getEventPath(eventId)}`;
}

export async function getEventRow(context, { eventId, viewer, isForUpdate }) {
  const event = await findEvent(context.db, { eventId, viewer, isForUpdate });
  if (!event) {
    throw createProblem('NOT_FOUND', { detail: `event ${eventId} does not exist` });
  }
  return event;
}

export function assertEventOpen(event, now) {
  const status = getEventStatus(event, now);
  if (status === 'cancelled') {
    throw createProblem('EVENT_CANCELLED');
  }
  if (status === 'ended') {
    throw createProblem('EVENT_ENDED');
  }
}

/** Notifies every player who saved the event, except `actorId`, and refreshes their screens. */
export async function notifySavers(context, { eventId, actorId, type, data }) {
  const saverIds = await listSaverIds(context.db, { eventId });
  const userIds = saverIds.filter((userId) => userId !== actorId);
  await notifyUsers(context, { userIds, type, data });
  await publishEvent(context, { userIds, event: 'event:update', payload: { eventId } });
}

export async function getEvent(context, { eventId, user }) {
  const now = context.clock.now();
  const event = await getEventRow(context, { eventId, viewer: user });
  const friends = await listFriendsWhoSaved(context.db, {
    eventId,
    viewerId: user.id,
    limit: MAX_LISTED_FRIENDS,
  });
  const clubEvents = await listEventsOfClub(context.db, {
    clubId: event.clubId,
    period: 'upcoming',
    viewer: user,
    now,
    limit: OTHER_EVENT_COUNT + 1,
  });
  return {
    ...toClubEvent(event, now),
    shareUrl: buildShareUrl(context, event.id),
    canManage: event.canManage,
    savedByFriends: friends.map(toPlayerSummary),
    otherEvents: clubEvents
      .filter((clubEvent) => clubEvent.id !== event.id)
      .slice(0, OTHER_EVENT_COUNT)
      .map((clubEvent) => toEventSummary(clubEvent, now)),
  };
}

export async function listClubEvents(context, { clubId, user, period, cursor, limit }) {
  const now = context.clock.now();
  const events = await listEventsOfClub(context.db, {
    clubId,
    period,
    viewer: user,
    now,
    after: decodeCursor(cursor, ['instant', 'uuid']),
    limit: limit + 1,
  });
  return buildPage(events, {
    limit,
    getCursorValues: (event) => [event.startsAt, event.id],
    mapRow: (event) => toClubEvent(event, now),
  });
}

export async function saveEvent(outerContext, { eventId, user }) {
  await runInTransaction(outerContext, async (context) => {
    // The lock orders the save before or after a concurrent cancellation or removal.
    const event = await getEventRow(context, { eventId, isForUpdate: true });
    assertEventOpen(event, context.clock.now());
    await insertSave(context.db, { eventId, userId: user.id });
  });
  return getEvent(outerContext, { eventId, user });
}

export async function unsaveEvent(context, { eventId, user }) {
  await deleteSave(context.db, { eventId, userId: user.id });
  return getEvent(context, { eventId, user });
}

export async function createEventCalendarUrl(context, { eventId }) {
  const event = await getEventRow(context, { eventId });
  const clubLocation = `${event.clubName}, ${event.address || event.city}`;
  return createCalendarUrl(context, {
    uid: `event-${event.id}`,
    title: event.title,
    description: buildShareUrl(context, event.id),
    location: event.hasOwnLocation ? event.address || `${event.lat}, ${event.lon}` : clubLocation,
    start: event.startsAt,
    end: event.endsAt ?? addMilliseconds(event.startsAt, DEFAULT_CALENDAR_DURATION_MS),
  });
}

/** Deletes a reported event, and the notifications that quote its title, for the operator. */
export function removeEvent(outerContext, { eventId }) {
  return runInTransaction(outerContext, async (context) => {
    const event = await getEventRow(context, { eventId, isForUpdate: true });
    await deleteSubjectNotifications(context, { data: { eventId: event.id } });
    if (event.listedUntil > context.clock.now()) {
      const data = { startsAt: event.startsAt, timeZone: event.timeZone, clubName: event.clubName };
      await notifySavers(context, { eventId, type: 'eventRemoved', data });
    }
    await deleteEvent(context.db, { eventId });
  });
}

export async function deleteUserData(context, { userId }) {
  await deleteSavesOfUser(context.db, { userId });
  await deleteDigestOfUser(context.db, { userId });
}
