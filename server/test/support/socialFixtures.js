import { createTestFriendship, createTestUser } from './userFixtures.js';

export function createNamedUsers(server, ...displayNames) {
  return Promise.all(displayNames.map((displayName) => createTestUser(server, { displayName })));
}

/** Returns a new player who is a friend of `user`. */
export async function createTestFriend(server, user, displayName = 'Carla Pons') {
  const friend = await createTestUser(server, { displayName });
  await createTestFriendship(server, user, friend);
  return friend;
}

export function requestComment(server, { user, match, text = 'Well played!' }) {
  return server.requestAs(user).post(`/matches/${match.id}/comments`).send({ text });
}

export async function createTestComment(server, params) {
  const { body } = await requestComment(server, params).expect(201);
  return body;
}

export function requestReport(server, { user, subjectType = 'player', subject, ...fields }) {
  const body = { subjectType, subjectId: subject.id, reason: 'offensive', ...fields };
  return server.requestAs(user).post('/reports').send(body);
}
