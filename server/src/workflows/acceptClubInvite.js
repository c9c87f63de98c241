import { runInTransaction } from '../database/transaction.js';
import { closeInvitations } from '../features/clubInvites/invitationQueries.js';
import { getClubInvite, lookUpInvite } from '../features/clubInvites/inviteLookup.js';
import { createJoinRequest } from '../features/clubInvites/joinRequests.js';
import { requireLockedClub } from '../features/clubs/service.js';
import { isNameMatch } from '../features/members/nameMatching.js';
import { findMember, updateListedIdentities } from '../features/members/queries.js';
import { registerMembers } from './addMembers.js';

async function redeemInvitation(context, { club, invite, user }) {
  const clubId = club.id;
  const { invitationId, listedName, memberNumber, invitedBy } = invite;
  const entries = [{ userId: user.id, listedName, memberNumber, addedBy: invitedBy }];
  const member = await findMember(context.db, { clubId, userId: user.id });
  // A member who opens the link of someone else, such as an admin who checks it, leaves it unused.
  if (member && (member.listedName || !isNameMatch(listedName, member.displayName))) {
    return;
  }
  if (member) {
    await updateListedIdentities(context.db, {
      clubId,
      entries: [{ ...entries[0], memberNumber: member.memberNumber ?? memberNumber }],
    });
  } else {
    await registerMembers(context, { club, entries });
  }
  await closeInvitations(context.db, { clubId, invitationIds: [invitationId], state: 'used' });
}

/** A personal code makes `user` a member. A club's join code creates a join request. */
export async function acceptClubInvite(outerContext, { code, user }) {
  const lookupParams = { code, viewerId: user.id };
  const { clubId } = await getClubInvite(outerContext, lookupParams);

  return runInTransaction(outerContext, async (context) => {
    const club = await requireLockedClub(context, { clubId });
    // Read again under the lock: a concurrent request may have used the code.
    const { invite, problemCode } = await lookUpInvite(context, lookupParams);
    if (!problemCode && invite.kind === 'personal') {
      await redeemInvitation(context, { club, invite, user });
    } else if (!problemCode && invite.membership === 'none') {
      await createJoinRequest(context, { club, user });
    }
    return getClubInvite(context, lookupParams);
  });
}
