import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { notifyClubChange } from '../clubs/clubNotification.js';
import { requireLockedClub } from '../clubs/service.js';
import { updateAdminFlag } from './queries.js';

/** The player stays a member. */
export function revokeAdminRights(outerContext, { clubId, userId }) {
  return runInTransaction(outerContext, async (context) => {
    const club = await requireLockedClub(context, { clubId });
    const changedRowCount = await updateAdminFlag(context.db, { clubId, userId, isAdmin: false });
    if (changedRowCount === 0) {
      throw createProblem('NOT_FOUND', {
        detail: `user ${userId} is not an admin of ${club.name}`,
      });
    }
    await notifyClubChange(context, { userIds: [userId], type: 'adminRevoked', club });
    return club;
  });
}
