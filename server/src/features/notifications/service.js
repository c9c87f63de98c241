import { buildPage, decodeCursor } from '../../database/paging.js';
import { runInTransaction } from '../../database/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { publishEvent } from '../../realtime/publishEvent.js';
import { addMilliseconds, DAY_MS } from '../../utils/dates.js';
import * as queries from './queries.js';
import { collectNotificationTypes, getNotificationType, renderNotification } from './rendering.js';

const DELIVERY_BATCH_SIZE = 100;
const RETENTION_MS = 90 * DAY_MS;

function publishInboxUpdate(context, userIds) {
  return publishEvent(context, { userIds, event: 'notifications:update' });
}

/**
 * Adds a notification to each user's inbox and enqueues its delivery. `id` fixes the id of a single
 * recipient's notification; a second call with that id does nothing.
 */
export function notifyUsers(context, { id = null, userIds, type, actorId = null, data = {} }) {
  return runInTransaction(context, async (context) => {
    // An unknown type must fail this write, not every later read of the inbox.
    getNotificationType(context, type);
    const notification = { id, userIds, type, actorId, data, now: context.clock.now() };
    const ids = await queries.insertNotifications(context.db, notification);
    for (let index = 0; index < ids.length; index += DELIVERY_BATCH_SIZE) {
      const notificationIds = ids.slice(index, index + DELIVERY_BATCH_SIZE);
      // An invitation to one player does not wait behind an announcement to thousands.
      const priority = notificationIds.length;
      await enqueueJob(context, 'deliverNotifications', { notificationIds }, { priority });
    }
  });
}

/** Pushes each notification once. A muted one only refreshes the recipient's inbox and badges. */
export async function deliverNotifications(context, { notificationIds }) {
  const { db, clock, pushGateway } = context;
  for (const row of await queries.listUndeliveredRows(db, { notificationIds })) {
    const notification = renderNotification(context, { row, recipient: row });
    if (notification.shouldAlert) {
      await pushGateway.send(row.userId, row.type, notification);
    } else {
      await publishInboxUpdate(context, [row.userId]);
    }
    await queries.markDelivered(db, { notificationId: row.id, now: clock.now() });
  }
}

export async function listNotifications(context, { user, cursor, limit }) {
  const rows = await queries.listInboxRows(context.db, {
    userId: user.id,
    after: decodeCursor(cursor, ['instant', 'uuid']),
    rowCount: limit + 1,
  });
  return buildPage(rows, {
    limit,
    getCursorValues: (row) => [row.createdAt, row.id],
    mapRow: (row) => renderNotification(context, { row, recipient: user }),
  });
}

export async function getUnreadCounts(context, { userId }) {
  const counts = { total: 0, byTab: { Home: 0, Find: 0, Matches: 0, Clubs: 0, Profile: 0 } };
  for (const { type, unreadCount } of await queries.countUnreadByType(context.db, { userId })) {
    counts.total += unreadCount;
    counts.byTab[getNotificationType(context, type).tab] += unreadCount;
  }
  return counts;
}

function listTabTypes({ features }, tab) {
  const definitions = collectNotificationTypes(features);
  return Object.keys(definitions).filter((type) => definitions[type].tab === tab);
}

export async function markNotificationsRead(context, { userId, ids, tab }) {
  const types = tab && listTabTypes(context, tab);
  const now = context.clock.now();
  const rowCount = await queries.markRead(context.db, { userId, ids, types, now });
  if (rowCount > 0) {
    await publishInboxUpdate(context, [userId]);
  }
}

/** Marks the users' notifications whose data contains `data` as read, and removes their buttons. */
export async function markSubjectNotificationsRead(context, { userIds, data }) {
  const now = context.clock.now();
  await publishInboxUpdate(context, await queries.markAnswered(context.db, { userIds, data, now }));
}

/** Removes the notifications whose data contains `data` from every inbox. It scans the table. */
export function deleteSubjectNotifications({ db }, { data }) {
  return queries.deleteByData(db, { data });
}

/** Removes the notifications of `type` that `actorId` caused. `userId` and `data` narrow them. */
export async function deleteActorNotifications(context, { actorId, type, userId, data }) {
  const userIds = await queries.deleteByActor(context.db, { actorId, type, userId, data });
  await publishInboxUpdate(context, userIds);
}

export function deleteUserNotifications({ db }, { userId }) {
  return queries.deleteByUser(db, { userId });
}

export function deleteOldNotifications({ db, clock }) {
  return queries.deleteCreatedBefore(db, { cutoff: addMilliseconds(clock.now(), -RETENTION_MS) });
}
