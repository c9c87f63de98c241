import { resolveCity } from '../../src/features/cities/service.js';
import { createClub } from '../../src/features/clubs/service.js';
import { insertMemberships, updateAdminFlag } from '../../src/features/members/queries.js';
import { createTestUser } from './userFixtures.js';

/** Makes `user` (default: a new player) a member, with no notification, and returns that user. */
export async function addTestMember(server, { club, user, isAdmin, listedName, memberNumber }) {
  const member = user ?? (await createTestUser(server));
  await insertMemberships(server.db, {
    clubId: club.id,
    entries: [{ userId: member.id, listedName, memberNumber }],
    now: server.clock.now(),
  });
  if (isAdmin) {
    await updateAdminFlag(server.db, { clubId: club.id, userId: member.id, isAdmin });
  }
  return member;
}

/** Returns the clubs row with `admin` (default: a new player). */
export async function createTestClub(server, options = {}) {
  const { name = 'Club Las Encinas', city = 'Madrid', address, admin } = options;
  const club = await createClub(server.context, {
    name,
    address,
    city: await resolveCity(server.context, { city, timeZone: 'Europe/Madrid', locale: 'en' }),
  });
  return { ...club, admin: await addTestMember(server, { club, user: admin, isAdmin: true }) };
}
