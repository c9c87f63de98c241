import { buildPage, decodeCursor } from '../../database/paging.js';
import { notifyClubChange, publishAdminUpdate } from '../clubs/clubNotification.js';
import { assertClubAdmin } from '../clubs/service.js';
import { findNameMatches } from '../members/nameMatching.js';
import { listAdminIds } from '../members/queries.js';
import { buildSearchName } from '../players/nameSearch.js';
import { listAllInvitations } from './invitationQueries.js';
import {
  insertInvitationLinks,
  insertJoinRequest,
  listJoinRequestPage,
  listUserJoinRequestPage,
} from './joinRequestQueries.js';

const MAX_MATCHING_INVITATIONS = 5;
const CURSOR_TYPES = ['instant', 'uuid'];

function getCursorValues(joinRequest) {
  return [joinRequest.createdAt, joinRequest.id];
}

/** Stores the name matches when either side is created, so that listing requests compares nothing. */
export function linkMatchingInvitations(context, { joinRequests, invitations }) {
  const matches = findNameMatches({
    searchNames: joinRequests.map(({ player }) => buildSearchName(player.displayName)),
    candidateSearchNames: invitations.map(({ listedName }) => buildSearchName(listedName)),
    limit: MAX_MATCHING_INVITATIONS,
  });
  const links = joinRequests.flatMap((joinRequest, requestIndex) =>
    matches[requestIndex].map((invitationIndex) => ({
      joinRequestId: joinRequest.id,
      invitationId: invitations[invitationIndex].id,
    })),
  );
  return insertInvitationLinks(context.db, { links });
}

/** The caller holds the club's lock. */
export async function createJoinRequest(context, { club, user }) {
  const clubId = club.id;
  const now = context.clock.now();
  const { id, isOnlyRequest } = await insertJoinRequest(context.db, {
    clubId,
    userId: user.id,
    now,
  });
  const invitations = await listAllInvitations(context.db, { clubId });
  await linkMatchingInvitations(context, { joinRequests: [{ id, player: user }], invitations });

  // A link in a group chat brings hundreds of requests, so only the first in the queue notifies.
  if (isOnlyRequest) {
    const userIds = await listAdminIds(context.db, { clubId });
    await notifyClubChange(context, { userIds, type: 'joinRequested', actorId: user.id, club });
  } else {
    await publishAdminUpdate(context, { clubId });
  }
}

export async function listJoinRequests(context, { clubId, adminId, name, cursor, limit }) {
  await assertClubAdmin(context, { clubId, userId: adminId });
  const after = decodeCursor(cursor, CURSOR_TYPES);
  const rows = await listJoinRequestPage(context.db, { clubId, name, after, limit });
  return buildPage(rows, { limit, getCursorValues });
}

export async function listUserJoinRequests(context, { userId, cursor, limit }) {
  const after = decodeCursor(cursor, CURSOR_TYPES);
  const rows = await listUserJoinRequestPage(context.db, { userId, after, limit });
  return buildPage(rows, { limit, getCursorValues });
}
