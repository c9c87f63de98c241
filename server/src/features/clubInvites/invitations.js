import { buildPage, decodeCursor } from '../../database/paging.js';
import { createProblem } from '../../problems/index.js';
import { addMilliseconds, DAY_MS } from '../../utils/dates.js';
import { generateInviteCode } from '../../utils/inviteCode.js';
import { cleanLine, requireText } from '../../utils/text.js';
import { buildClubInviteUrl } from '../clubs/inviteUrl.js';
import { assertClubAdmin, runAsClubAdmin } from '../clubs/service.js';
import { IdentityIndex } from '../members/listedIdentity.js';
import { listAllMembers } from '../members/queries.js';
import {
  closeInvitations,
  findPendingInvitation,
  insertInvitations,
  listAllInvitations,
  listInvitationPage,
  updateInvitationExpiry,
} from './invitationQueries.js';
import { listAllJoinRequests } from './joinRequestQueries.js';
import { linkMatchingInvitations } from './joinRequests.js';

const INVITATION_VALIDITY_MS = 30 * DAY_MS;

function calculateExpiry(context) {
  return addMilliseconds(context.clock.now(), INVITATION_VALIDITY_MS);
}

export function isInvitationExpired(context, invitation) {
  return invitation.expiresAt <= context.clock.now();
}

function toInvitation(context, row) {
  const { id, listedName, memberNumber, code, expiresAt } = row;
  const inviteUrl = buildClubInviteUrl(context, code);
  const isExpired = isInvitationExpired(context, row);
  return { id, listedName, memberNumber, code, inviteUrl, expiresAt, isExpired };
}

function requireInvitation(row, invitationId) {
  if (!row) {
    throw createProblem('NOT_FOUND', { detail: `invitation ${invitationId} is not pending` });
  }
  return row;
}

/**
 * Lists everyone that a club has registered, for an IdentityIndex: pending invitations and then
 * members, who therefore win a tie. A member with no listed name is known by the display name.
 */
export async function listRegisteredPeople(context, { clubId }) {
  const invitations = await listAllInvitations(context.db, { clubId });
  const members = await listAllMembers(context.db, { clubId });
  return [
    ...invitations.map((invitation) => ({
      listedName: invitation.listedName,
      memberNumber: invitation.memberNumber,
      invitation,
    })),
    ...members.map((member) => ({
      listedName: member.listedName ?? member.displayName,
      memberNumber: member.memberNumber,
      member,
    })),
  ];
}

/**
 * Creates one invitation for each `{ listedName, memberNumber }` of `people`, and returns the rows
 * in the same order. The caller holds the club's lock.
 */
export async function createInvitations(context, { clubId, adminId, people }) {
  const entries = people.map(({ listedName, memberNumber }) => ({
    code: generateInviteCode(),
    listedName,
    memberNumber,
  }));
  const invitations = await insertInvitations(context.db, {
    clubId,
    adminId,
    entries,
    expiresAt: calculateExpiry(context),
    now: context.clock.now(),
  });
  const joinRequests = await listAllJoinRequests(context.db, { clubId });
  await linkMatchingInvitations(context, { joinRequests, invitations });

  const invitationsByCode = new Map(invitations.map((row) => [row.code, row]));
  return entries.map(({ code }) => invitationsByCode.get(code));
}

export function inviteByName(outerContext, { clubId, adminId, name, memberNumber = '' }) {
  return runAsClubAdmin(outerContext, { clubId, adminId }, async (context) => {
    const person = {
      listedName: requireText(cleanLine(name), 'name'),
      memberNumber: cleanLine(memberNumber) || null,
    };
    const registeredPeople = await listRegisteredPeople(context, { clubId });
    const registeredPerson = new IdentityIndex(registeredPeople).findPerson(person);
    if (registeredPerson) {
      throw createProblem(registeredPerson.member ? 'ALREADY_MEMBER' : 'ALREADY_INVITED', {
        personName: registeredPerson.listedName,
        invitationId: registeredPerson.invitation?.id,
      });
    }
    const [row] = await createInvitations(context, { clubId, adminId, people: [person] });
    return toInvitation(context, row);
  });
}

export async function listInvitations(context, { clubId, adminId, name, cursor, limit }) {
  await assertClubAdmin(context, { clubId, userId: adminId });
  const after = decodeCursor(cursor, ['text', 'uuid']);
  return buildPage(await listInvitationPage(context.db, { clubId, name, after, limit }), {
    limit,
    getCursorValues: (row) => [row.listedSearchText, row.id],
    mapRow: (row) => toInvitation(context, row),
  });
}

export async function getInvitation(context, { clubId, adminId, invitationId }) {
  await assertClubAdmin(context, { clubId, userId: adminId });
  const row = await findPendingInvitation(context.db, { clubId, invitationId });
  return toInvitation(context, requireInvitation(row, invitationId));
}

/** Restarts the validity period. The codes stay, so links that were already sent work again. */
export function extendInvitations(context, { clubId, invitationIds }) {
  const expiresAt = calculateExpiry(context);
  return updateInvitationExpiry(context.db, { clubId, invitationIds, expiresAt });
}

export async function renewInvitation(context, { clubId, adminId, invitationId }) {
  await assertClubAdmin(context, { clubId, userId: adminId });
  const [row] = await extendInvitations(context, { clubId, invitationIds: [invitationId] });
  return toInvitation(context, requireInvitation(row, invitationId));
}

export function renewExpiredInvitations(outerContext, { clubId, adminId }) {
  return runAsClubAdmin(outerContext, { clubId, adminId }, async (context) => {
    const invitations = await listAllInvitations(context.db, { clubId });
    const invitationIds = invitations
      .filter((invitation) => isInvitationExpired(context, invitation))
      .map((invitation) => invitation.id);
    await extendInvitations(context, { clubId, invitationIds });
    return { renewedCount: invitationIds.length };
  });
}

export function revokeInvitation(outerContext, { clubId, adminId, invitationId }) {
  return runAsClubAdmin(outerContext, { clubId, adminId }, async (context) => {
    const invitationIds = [invitationId];
    const [row] = await closeInvitations(context.db, { clubId, invitationIds, state: 'revoked' });
    requireInvitation(row, invitationId);
  });
}
