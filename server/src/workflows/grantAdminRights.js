import { runInTransaction } from '../database/transaction.js';
import { notifyClubChange } from '../features/clubs/clubNotification.js';
import { requireLockedClub } from '../features/clubs/service.js';
import { updateAdminFlag } from '../features/members/queries.js';
import { findUserById } from '../features/profile/queries.js';
import { createProblem } from '../problems/index.js';
import { registerMembers } from './addMembers.js';

/** Makes a player a member and an admin of a club. Granting twice changes nothing. */
export function grantAdminRights(
  outerContext,
  { clubId, userId, notificationType = 'adminGranted' },
) {
  return runInTransaction(outerContext, async (context) => {
    const club = await requireLockedClub(context, { clubId });
    const user = await findUserById(context.db, { userId });
    if (user?.status !== 'active') {
      throw createProblem('PLAYER_NOT_FOUND', { detail: `user ${userId} is not an active player` });
    }
    await registerMembers(context, { club, entries: [{ userId }] });
    const changedRowCount = await updateAdminFlag(context.db, { clubId, userId, isAdmin: true });
    if (changedRowCount > 0) {
      await notifyClubChange(context, { userIds: [userId], type: notificationType, club });
    }
    return { club, user };
  });
}
