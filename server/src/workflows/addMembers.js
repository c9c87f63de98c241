import { deleteJoinRequests } from '../features/clubInvites/joinRequestQueries.js';
import { runAsClubAdmin } from '../features/clubs/service.js';
import { assertAddablePlayers } from '../features/members/candidates.js';
import { createMemberships } from '../features/members/service.js';

/**
 * The last step of every way into a club: createMemberships, which also makes the new members'
 * join requests obsolete. Returns their ids. The caller holds the club's lock.
 */
export async function registerMembers(context, { club, entries, adminId }) {
  const userIds = await createMemberships(context, { club, entries, adminId });
  await deleteJoinRequests(context.db, { clubId: club.id, userIds });
  return userIds;
}

export function addMembers(outerContext, { clubId, adminId, userIds }) {
  return runAsClubAdmin(outerContext, { clubId, adminId }, async (context, club) => {
    await assertAddablePlayers(context, { clubId, adminId, userIds });
    const entries = userIds.map((userId) => ({ userId }));
    const addedUserIds = await registerMembers(context, { club, entries, adminId });
    return { addedCount: addedUserIds.length };
  });
}
