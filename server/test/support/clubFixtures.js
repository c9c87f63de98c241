import { resolveCity } from '../../src/features/cities/service.js';
import { createClub } from '../../src/features/clubs/service.js';
import { insertMemberships, updateAdminFlag } from '../../src/features/members/queries.js';
import { fetchItemValues } from './readRequests.js';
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

/** Returns the API's ClubInvitation. */
export async function createTestInvitation(
  server,
  { club, name = 'Álvaro Muñoz Peña', memberNumber },
) {
  const response = await server
    .requestAs(club.admin)
    .post(`/clubs/${club.id}/invitations`)
    .send({ name, memberNumber })
    .expect(201);
  return response.body;
}

/** Has a new player ask to join with the club's code. Returns `{ id, user }`. */
export async function createTestJoinRequest(server, { club, displayName = 'Álvaro Muñoz' }) {
  const user = await createTestUser(server, { displayName });
  await server.requestAs(user).post(`/club-invites/${club.joinCode}/accept`).expect(200);
  const { id } = await server.db('joinRequests').where({ userId: user.id }).first();
  return { id, user };
}

/** Returns the items of `GET /clubs/:id/<path>`, requested by the club's admin. */
export async function listClubItems(server, club, path, query = {}) {
  const response = await server
    .requestAs(club.admin)
    .get(`/clubs/${club.id}/${path}`)
    .query(query)
    .expect(200);
  return response.body.items;
}

export function listNotificationTitles(server, user) {
  return fetchItemValues(server, user, '/notifications', 'title');
}

/** Each function of `(server, club)` creates a user with no admin rights in `club`. */
export const NON_ADMIN_FACTORIES = {
  'a non-member': (server) => createTestUser(server),
  'a plain member': (server, club) => addTestMember(server, { club }),
  "another club's admin": async (server) => (await createTestClub(server)).admin,
};
