import { runInTransaction } from '../database/transaction.js';
import { assertClubAdmin, assertClubMember, requireLockedClub } from '../features/clubs/service.js';
import { endMembership } from '../features/members/service.js';
import { cancelFutureBookings } from './cancelBooking.js';

/** An admin removes a member, or the member leaves when `actorId` equals `userId`. */
export function removeMember(outerContext, { clubId, userId, actorId }) {
  return runInTransaction(outerContext, async (context) => {
    const assertAccess = actorId === userId ? assertClubMember : assertClubAdmin;
    await assertAccess(context, { clubId, userId: actorId });
    const club = await requireLockedClub(context, { clubId });
    // A booking locks the membership row, so deleting that row first leaves no booking behind.
    await endMembership(context, { club, userId, actorId });
    await cancelFutureBookings(context, { userId, clubId });
  });
}
