import { buildPage, decodeCursor } from '../../database/paging.js';
import { createProblem } from '../../problems/index.js';
import { removeUserFromRoom } from '../../realtime/publishEvent.js';
import { getClubRoom } from '../../realtime/rooms.js';
import { cleanLine } from '../../utils/text.js';
import { listRegisteredPeople } from '../clubInvites/invitations.js';
import { notifyClubChange, publishAdminUpdate } from '../clubs/clubNotification.js';
import { assertClubAdmin, runAsClubAdmin } from '../clubs/service.js';
import { toPlayerSummary } from '../players/playerSummary.js';
import { IdentityIndex } from './listedIdentity.js';
import {
  deleteDepartures,
  deleteMembership,
  findMember,
  insertDeparture,
  insertMemberships,
  listMemberPage,
  updateListedIdentities,
} from './queries.js';

function toMember(row) {
  const { city, isAdmin, listedName, memberNumber, addedBy, addedAt } = row;
  return { ...toPlayerSummary(row), city, isAdmin, listedName, memberNumber, addedBy, addedAt };
}

async function requireMember(context, { clubId, userId }) {
  const row = await findMember(context.db, { clubId, userId });
  if (!row) {
    throw createProblem('NOT_FOUND', {
      detail: `user ${userId} is not a member of club ${clubId}`,
    });
  }
  return toMember(row);
}

export async function listMembers(context, { clubId, adminId, name, cursor, limit }) {
  await assertClubAdmin(context, { clubId, userId: adminId });
  const after = decodeCursor(cursor, ['text', 'uuid']);
  return buildPage(await listMemberPage(context.db, { clubId, name, after, limit }), {
    limit,
    getCursorValues: (row) => [row.playerSearchName, row.id],
    mapRow: toMember,
  });
}

export async function getMember(context, { clubId, adminId, userId }) {
  await assertClubAdmin(context, { clubId, userId: adminId });
  return requireMember(context, { clubId, userId });
}

async function assertNumberAvailable(context, { clubId, userId, memberNumber }) {
  const registeredPeople = await listRegisteredPeople(context, { clubId });
  const holder = new IdentityIndex(registeredPeople).findByNumber(memberNumber);
  if (holder && holder.member?.id !== userId) {
    throw createProblem(holder.member ? 'MEMBER_NUMBER_TAKEN' : 'MEMBER_NUMBER_INVITED', {
      personName: holder.listedName,
    });
  }
}

export function updateMember(outerContext, { clubId, adminId, userId, memberNumber: typedNumber }) {
  return runAsClubAdmin(outerContext, { clubId, adminId }, async (context) => {
    const member = await requireMember(context, { clubId, userId });
    const memberNumber = cleanLine(typedNumber) || null;
    await assertNumberAvailable(context, { clubId, userId, memberNumber });
    const entries = [{ userId, listedName: member.listedName, memberNumber }];
    await updateListedIdentities(context.db, { clubId, entries });
    return { ...member, memberNumber };
  });
}

/**
 * Creates the memberships of `entries` (see insertMemberships) and returns the new members' ids.
 * They are notified when an admin (`adminId`) added them. The caller holds the club's lock.
 */
export async function createMemberships(context, { club, entries, adminId }) {
  const clubId = club.id;
  const userIds = await insertMemberships(context.db, {
    clubId,
    entries: entries.map((entry) => ({ addedBy: adminId, ...entry })),
    now: context.clock.now(),
  });
  if (userIds.length > 0) {
    await deleteDepartures(context.db, { clubId, userIds });
    await publishAdminUpdate(context, { clubId });
  }
  if (adminId) {
    await notifyClubChange(context, { userIds, type: 'memberAdded', actorId: adminId, club });
  }
  return userIds;
}

/** `actorId` is an admin, or the member who leaves. The caller holds the club's lock. */
export async function endMembership(context, { club, userId, actorId }) {
  const clubId = club.id;
  const member = await requireMember(context, { clubId, userId });
  if (member.isAdmin) {
    throw createProblem('MEMBER_IS_ADMIN');
  }
  await deleteMembership(context.db, { clubId, userId });
  if (actorId === userId) {
    await insertDeparture(context.db, { clubId, userId });
  } else {
    await notifyClubChange(context, { userIds: [userId], type: 'memberRemoved', club });
  }
  removeUserFromRoom(context, { userId, room: getClubRoom(clubId) });
  await publishAdminUpdate(context, { clubId });
}
