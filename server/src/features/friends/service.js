import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { publishEvent } from '../../realtime/publishEvent.js';
import { addMilliseconds, DAY_MS } from '../../utils/dates.js';
import {
  deleteActorNotifications,
  markSubjectNotificationsRead,
  notifyUsers,
} from '../notifications/service.js';
import { getVisibleUser } from '../players/service.js';
import * as queries from './queries.js';

const MAX_DAILY_CLOSED_REQUESTS = 5;

function getLimitWindowStart(clock) {
  return addMilliseconds(clock.now(), -DAY_MS);
}

function publishFriendUpdate(context, userIds) {
  return publishEvent(context, { userIds, event: 'friend:update' });
}

export function assertOtherPlayer({ userId, playerId }) {
  if (playerId === userId) {
    throw createProblem('CANNOT_TARGET_SELF');
  }
}

/** Locks the pair and returns the user's view of it: none, sent, received or accepted. */
async function lockFriendship(context, { userId, playerId }) {
  assertOtherPlayer({ userId, playerId });
  await queries.acquirePairLock(context.db, { userId, playerId });
  const player = await getVisibleUser(context, { userId: playerId, viewerId: userId });
  return player.friendship;
}

async function assertWithinRequestLimit({ db, clock }, { requesterId, recipientId }) {
  const limit = MAX_DAILY_CLOSED_REQUESTS;
  const since = getLimitWindowStart(clock);
  if ((await queries.countClosedRequests(db, { requesterId, recipientId, since })) >= limit) {
    throw createProblem('DAILY_FRIEND_REQUEST_LIMIT_REACHED', {
      detail: `the limit is ${limit} declined or withdrawn friend requests to one player a day`,
      limit,
    });
  }
}

async function sendRequest(context, { userId, playerId }) {
  await assertWithinRequestLimit(context, { requesterId: userId, recipientId: playerId });
  await queries.insertFriendRequest(context.db, { userId, playerId, now: context.clock.now() });
  await notifyUsers(context, {
    userIds: [playerId],
    type: 'friendRequest',
    actorId: userId,
    data: { requesterId: userId },
  });
  await publishFriendUpdate(context, [userId, playerId]);
}

async function acceptRequest(context, { userId, playerId }) {
  await queries.markFriendshipAccepted(context.db, { userId, playerId });
  await markSubjectNotificationsRead(context, {
    userIds: [userId],
    data: { requesterId: playerId },
  });
  await notifyUsers(context, {
    userIds: [playerId],
    type: 'friendAccepted',
    actorId: userId,
    data: { friendId: userId },
  });
  await publishFriendUpdate(context, [userId, playerId]);
}

/** Sends a request, or accepts the player's own. Returns the new friendship: sent or accepted. */
export function addFriend(outerContext, pair) {
  return runInTransaction(outerContext, async (context) => {
    const friendship = await lockFriendship(context, pair);
    if (friendship === 'none') {
      await sendRequest(context, pair);
      return 'sent';
    }
    if (friendship === 'received') {
      await acceptRequest(context, pair);
      return 'accepted';
    }
    return friendship;
  });
}

/** Unlike addFriend, this sends no request when the player has withdrawn theirs. */
export function acceptFriendRequest(outerContext, pair) {
  return runInTransaction(outerContext, async (context) => {
    const friendship = await lockFriendship(context, pair);
    if (friendship === 'received') {
      await acceptRequest(context, pair);
    } else if (friendship !== 'accepted') {
      throw createProblem('NO_FRIEND_REQUEST');
    }
  });
}

/** Ends a friendship, or declines or withdraws a request. The other player is not notified. */
export function removeFriend(outerContext, { userId, playerId }) {
  return runInTransaction(outerContext, async (context) => {
    const { db, clock } = context;
    await queries.acquirePairLock(db, { userId, playerId });
    const friendship = await queries.deleteFriendship(db, { userId, playerId });
    if (friendship?.state === 'pending') {
      const { userId: requesterId, friendId: recipientId } = friendship;
      await queries.insertClosedRequest(db, { requesterId, recipientId, now: clock.now() });
      await deleteActorNotifications(context, {
        actorId: requesterId,
        type: 'friendRequest',
        userId: recipientId,
      });
    }
    if (friendship) {
      await publishFriendUpdate(context, [friendship.userId, friendship.friendId]);
    }
  });
}

export function deleteOldClosedFriendRequests({ db, clock }) {
  return queries.deleteRequestsClosedBefore(db, { cutoff: getLimitWindowStart(clock) });
}

export async function deleteUserFriendData(context, { userId }) {
  const playerIds = await queries.deleteUserFriendships(context.db, { userId });
  await queries.deleteUserClosedRequests(context.db, { userId });
  await deleteActorNotifications(context, { actorId: userId, type: 'friendRequest' });
  await deleteActorNotifications(context, { actorId: userId, type: 'friendAccepted' });
  await publishFriendUpdate(context, playerIds);
}
