import { buildPage, decodeCursor } from '../../database/paging.js';
import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { generateInviteCode } from '../../utils/inviteCode.js';
import { cleanLine, requireText } from '../../utils/text.js';
import { buildClubInviteUrl } from './inviteUrl.js';
import {
  countRegistrations,
  findClubWithRole,
  findMemberClub,
  insertClub,
  listMemberClubs,
  lockClub,
  updateClubRow,
} from './queries.js';

function requireClub(club, clubId) {
  if (!club) {
    throw createProblem('NOT_FOUND', { detail: `club ${clubId} does not exist` });
  }
  return club;
}

/** Returns the clubs row, locked until the transaction ends. */
export async function requireLockedClub(context, { clubId }) {
  return requireClub(await lockClub(context.db, { clubId }), clubId);
}

/** Returns the clubs row with `isAdmin`. Throws 404 NOT_FOUND or 403 NOT_CLUB_MEMBER. */
export async function assertClubMember(context, { clubId, userId }) {
  const club = requireClub(await findClubWithRole(context.db, { clubId, userId }), clubId);
  if (club.isAdmin === null) {
    throw createProblem('NOT_CLUB_MEMBER');
  }
  return club;
}

/** Returns the clubs row. Throws 404 NOT_FOUND or 403 NOT_CLUB_ADMIN. */
export async function assertClubAdmin(context, { clubId, userId }) {
  const club = requireClub(await findClubWithRole(context.db, { clubId, userId }), clubId);
  if (!club.isAdmin) {
    throw createProblem('NOT_CLUB_ADMIN');
  }
  return club;
}

/** Runs `callback(context, club)` in a transaction that holds the club's lock, for an admin only. */
export function runAsClubAdmin(outerContext, { clubId, adminId }, callback) {
  return runInTransaction(outerContext, async (context) => {
    const club = await assertClubAdmin(context, { clubId, userId: adminId });
    await lockClub(context.db, { clubId });
    return callback(context, club);
  });
}

/** Creates a club with no members. `city` is a result of resolveCity. */
export function createClub(context, { name, city, address = '' }) {
  return insertClub(context.db, {
    name,
    address,
    city: city.name,
    cityId: city.id,
    lat: city.lat,
    lon: city.lon,
    timeZone: city.timeZone,
    joinCode: generateInviteCode(),
    createdAt: context.clock.now(),
  });
}

export async function listClubs(context, { userId, cursor, limit }) {
  const after = decodeCursor(cursor, ['text', 'uuid']);
  const clubs = await listMemberClubs(context.db, { userId, after, limit });
  return buildPage(clubs, { limit, getCursorValues: (club) => [club.name, club.id] });
}

export async function getClub(context, { clubId, userId }) {
  await assertClubMember(context, { clubId, userId });
  return findMemberClub(context.db, { clubId, userId });
}

export async function updateClub(context, { clubId, adminId, name, address, lat, lon }) {
  await assertClubAdmin(context, { clubId, userId: adminId });
  if ((lat === undefined) !== (lon === undefined)) {
    throw createProblem('VALIDATION_FAILED', { detail: 'lat and lon must be given together' });
  }
  // knex leaves the columns of undefined values unchanged.
  const changes = {
    name: name && requireText(cleanLine(name), 'name'),
    address: address && cleanLine(address),
    lat,
    lon,
  };
  await updateClubRow(context.db, { clubId, changes });
  return findMemberClub(context.db, { clubId, userId: adminId });
}

export async function getClubDashboard(context, { clubId, adminId }) {
  const { name, joinCode } = await assertClubAdmin(context, { clubId, userId: adminId });
  const counts = await countRegistrations(context.db, { clubId, now: context.clock.now() });
  return { name, ...counts, joinCode, joinUrl: buildClubInviteUrl(context, joinCode) };
}

export async function replaceJoinCode(context, { clubId, adminId }) {
  await assertClubAdmin(context, { clubId, userId: adminId });
  await updateClubRow(context.db, { clubId, changes: { joinCode: generateInviteCode() } });
  return getClubDashboard(context, { clubId, adminId });
}
