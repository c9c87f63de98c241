import { runInTransaction } from '../database/transaction.js';
import { releaseMatchBooking } from '../features/bookings/service.js';
import { revokeMatchCalendarUrls } from '../features/matches/calendarEntry.js';
import {
  dismissRequestNotifications,
  notifyMatchPlayers,
  publishMatchUpdate,
} from '../features/matches/matchEvents.js';
import { getMatchState, isInvitationExpired } from '../features/matches/matchState.js';
import {
  deleteMatchNotes,
  listMatchesWithoutResultForUpdate,
  updateMatch,
} from '../features/matches/queries.js';
import { getMatch, lockMatch, lockMatchForAction } from '../features/matches/service.js';
import { notifyUsers } from '../features/notifications/service.js';

const FUTURE_STATES = ['invited', 'accepted'];
const NOTIFICATION_TYPE_BY_STATE = { declined: 'matchDeclined', cancelled: 'matchCancelled' };

/** Ends a locked match and frees its booking. `closedBy` is null when an invitation expires. */
async function closeMatch(context, { match, state, closedBy }) {
  const closedAt = context.clock.now();
  await updateMatch(context.db, { matchId: match.id, state, closedBy, closedAt, bookingId: null });
  if (match.bookingId) {
    await releaseMatchBooking(context, { bookingId: match.bookingId });
  }
  await revokeMatchCalendarUrls(context, { matchId: match.id });
  await dismissRequestNotifications(context, { match, request: 'invitation' });
  await dismissRequestNotifications(context, { match, request: 'proposal' });
}

async function closeMatchAsPlayer(context, { match, state, userId }) {
  await closeMatch(context, { match, state, closedBy: userId });
  const type = NOTIFICATION_TYPE_BY_STATE[state];
  await notifyMatchPlayers(context, { match, type, actorId: userId });
}

function runCloseAction(outerContext, { userId, matchId, action, state }) {
  return runInTransaction(outerContext, async (context) => {
    const match = await lockMatchForAction(context, { matchId, userId, action });
    await closeMatchAsPlayer(context, { match, state, userId });
    return getMatch(context, { matchId, viewerId: userId });
  });
}

export function declineMatch(context, { user, matchId }) {
  return runCloseAction(context, {
    userId: user.id,
    matchId,
    action: 'decline',
    state: 'declined',
  });
}

export function cancelMatch(context, { user, matchId }) {
  return runCloseAction(context, {
    userId: user.id,
    matchId,
    action: 'cancel',
    state: 'cancelled',
  });
}

function cancelMatchesInStates(outerContext, { userId, otherUserId, states }) {
  return runInTransaction(outerContext, async (context) => {
    const matches = await listMatchesWithoutResultForUpdate(context.db, { userId, otherUserId });
    for (const match of matches) {
      if (states.includes(getMatchState(match, context.clock.now()))) {
        await closeMatchAsPlayer(context, { match, state: 'cancelled', userId });
      }
    }
  });
}

/** Cancels a player's invitations and upcoming matches. Their played matches stay. */
export function cancelFutureMatches(context, { userId }) {
  return cancelMatchesInStates(context, { userId, states: FUTURE_STATES });
}

/** Like cancelFutureMatches, for the matches with one other player. */
export function cancelMatchesBetween(context, { userId, otherUserId }) {
  return cancelMatchesInStates(context, { userId, otherUserId, states: FUTURE_STATES });
}

export async function deleteUserMatchData(context, { userId }) {
  await cancelMatchesInStates(context, { userId, states: [...FUTURE_STATES, 'played'] });
  await deleteMatchNotes(context.db, { creatorId: userId });
}

/** Job: stores the cancellation that reads already report, and notifies the creator. */
export function expireInvitation(outerContext, { matchId }) {
  return runInTransaction(outerContext, async (context) => {
    const match = await lockMatch(context, { matchId });
    if (match.state !== 'invited' || !isInvitationExpired(match, context.clock.now())) {
      return;
    }
    await closeMatch(context, { match, state: 'cancelled', closedBy: null });
    publishMatchUpdate(context, match);
    await notifyUsers(context, {
      userIds: [match.creatorId],
      type: 'invitationExpired',
      data: { matchId, scheduledAt: match.scheduledAt },
    });
  });
}

/** Job: frees the court of an invitation that is still unanswered at the cancellation cutoff. */
export function releaseUnansweredBooking(outerContext, { matchId, bookingId, cutoff }) {
  return runInTransaction(outerContext, async (context) => {
    const lockedMatch = await lockMatch(context, { matchId });
    if (lockedMatch.state !== 'invited' || lockedMatch.bookingId !== bookingId) {
      return;
    }
    const match = await updateMatch(context.db, { matchId, bookingId: null, place: null });
    await releaseMatchBooking(context, { bookingId, releasedAt: new Date(cutoff) });
    await notifyMatchPlayers(context, { match, type: 'matchCourtReleased' });
  });
}
