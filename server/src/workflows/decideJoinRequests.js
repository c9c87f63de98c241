import { closeInvitations } from '../features/clubInvites/invitationQueries.js';
import {
  deleteJoinRequests,
  findJoinRequest,
  listAllJoinRequests,
} from '../features/clubInvites/joinRequestQueries.js';
import {
  markClubChangeRead,
  notifyClubChange,
  publishAdminUpdate,
} from '../features/clubs/clubNotification.js';
import { runAsClubAdmin } from '../features/clubs/service.js';
import { findExclusiveMatches } from '../features/members/nameMatching.js';
import { createProblem } from '../problems/index.js';
import { registerMembers } from './addMembers.js';

/** Each of `joinRequests` has the `invitationId` that its approval settles, or null. */
async function approveJoinRequests(context, { club, adminId, joinRequests }) {
  const entries = joinRequests.map(({ player, matchingInvitations, invitationId }) => {
    const { listedName, memberNumber } =
      matchingInvitations.find(({ id }) => id === invitationId) ?? {};
    return { userId: player.id, listedName, memberNumber };
  });
  await registerMembers(context, { club, entries, adminId });
  const invitationIds = joinRequests.map((joinRequest) => joinRequest.invitationId).filter(Boolean);
  await closeInvitations(context.db, { clubId: club.id, invitationIds, state: 'used' });
}

async function rejectJoinRequests(context, { club, joinRequests }) {
  const userIds = joinRequests.map((joinRequest) => joinRequest.player.id);
  await deleteJoinRequests(context.db, { clubId: club.id, userIds });
  await notifyClubChange(context, { userIds, type: 'joinRejected', club });
  await publishAdminUpdate(context, { clubId: club.id });
}

async function applyDecision(context, { decision, club, adminId, joinRequests }) {
  const decideRequests = decision === 'approve' ? approveJoinRequests : rejectJoinRequests;
  await decideRequests(context, { club, adminId, joinRequests });
  await markClubChangeRead(context, { userId: adminId, type: 'joinRequested', clubId: club.id });
}

function listMatchingIds(joinRequest) {
  return joinRequest.matchingInvitations.map((invitation) => invitation.id);
}

export function decideJoinRequest(outerContext, params) {
  const { clubId, adminId, requestId, decision } = params;
  return runAsClubAdmin(outerContext, { clubId, adminId }, async (context, club) => {
    const joinRequest = await findJoinRequest(context.db, { clubId, requestId });
    if (!joinRequest) {
      throw createProblem('NOT_FOUND', { detail: `join request ${requestId} is not pending` });
    }
    const matchingIds = listMatchingIds(joinRequest);
    const { invitationId = findExclusiveMatches([matchingIds])[0] } = params;
    if (invitationId && !matchingIds.includes(invitationId)) {
      throw createProblem('INVITATION_NOT_MATCHING');
    }
    const joinRequests = [{ ...joinRequest, invitationId }];
    await applyDecision(context, { decision, club, adminId, joinRequests });
  });
}

export function decideAllJoinRequests(outerContext, { clubId, adminId, decision, createdUntil }) {
  return runAsClubAdmin(outerContext, { clubId, adminId }, async (context, club) => {
    const allJoinRequests = await listAllJoinRequests(context.db, { clubId });
    const invitationIds = findExclusiveMatches(allJoinRequests.map(listMatchingIds));
    const joinRequests = allJoinRequests
      .map((joinRequest, index) => ({ ...joinRequest, invitationId: invitationIds[index] }))
      .filter((joinRequest) => joinRequest.createdAt <= new Date(createdUntil));
    await applyDecision(context, { decision, club, adminId, joinRequests });
    return { decidedCount: joinRequests.length };
  });
}
