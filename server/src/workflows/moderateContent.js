import { runInTransaction } from '../database/transaction.js';
import { revokeUserSessions } from '../features/auth/service.js';
import { removeComment } from '../features/comments/service.js';
import { removeEvent } from '../features/events/service.js';
import { deleteActorNotifications } from '../features/notifications/service.js';
import { buildSearchName } from '../features/players/nameSearch.js';
import { updateProfileText, updateUserStatus } from '../features/profile/queries.js';
import { deleteSubjectReports } from '../features/safety/reportQueries.js';
import { getPlayerWithProfile } from '../features/safety/service.js';
import { createProblem } from '../problems/index.js';
import { cancelFutureBookings } from './cancelBooking.js';
import { cancelFutureMatches } from './closeMatch.js';

const NEUTRAL_DISPLAY_NAMES = { en: 'Player', es: 'Tenista' };

export function removeReportedComment(outerContext, { commentId }) {
  return runInTransaction(outerContext, async (context) => {
    await removeComment(context, { commentId });
    await deleteSubjectReports(context.db, { subjectId: commentId });
  });
}

export function removeReportedEvent(outerContext, { eventId }) {
  return runInTransaction(outerContext, async (context) => {
    await removeEvent(context, { eventId });
    await deleteSubjectReports(context.db, { subjectId: eventId });
  });
}

export function clearProfileText(outerContext, { userId }) {
  return runInTransaction(outerContext, async (context) => {
    const { locale } = await getPlayerWithProfile(context, { playerId: userId });
    const displayName = NEUTRAL_DISPLAY_NAMES[locale];
    const searchName = buildSearchName(displayName);
    await updateProfileText(context.db, { userId, displayName, searchName, description: '' });
    await deleteSubjectReports(context.db, { subjectId: userId });
  });
}

async function changeAccountStatus({ db }, { userId, expectedStatus, status }) {
  if (!(await updateUserStatus(db, { userId, expectedStatus, status }))) {
    throw createProblem('NOT_FOUND', { detail: `no ${expectedStatus} account has id ${userId}` });
  }
}

export function suspendAccount(outerContext, { userId }) {
  return runInTransaction(outerContext, async (context) => {
    await cancelFutureMatches(context, { userId });
    await cancelFutureBookings(context, { userId });
    await changeAccountStatus(context, { userId, expectedStatus: 'active', status: 'suspended' });
    await revokeUserSessions(context, { userId });
    await deleteActorNotifications(context, { actorId: userId, type: 'comment' });
    await deleteActorNotifications(context, { actorId: userId, type: 'friendRequest' });
    await deleteSubjectReports(context.db, { subjectId: userId });
  });
}

export function restoreAccount(context, { userId }) {
  return changeAccountStatus(context, { userId, expectedStatus: 'suspended', status: 'active' });
}
