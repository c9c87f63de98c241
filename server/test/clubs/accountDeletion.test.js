import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  addTestMember,
  createTestClub,
  createTestJoinRequest,
  listClubItems,
} from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let club;

beforeEach(async () => {
  club = await createTestClub(server);
});

function deleteAccount(user) {
  return server.requestAs(user).delete('/me').expect(204);
}

test('deleting an account deletes its memberships', async () => {
  await deleteAccount(await addTestMember(server, { club }));
  const members = await listClubItems(server, club, 'members');
  assert.deepEqual(
    members.map(({ id }) => id),
    [club.admin.id],
  );
});

test('deleting an account deletes its join requests', async () => {
  await deleteAccount((await createTestJoinRequest(server, { club })).user);
  assert.deepEqual(await listClubItems(server, club, 'join-requests'), []);
});

test('deleting an account deletes its club requests', async () => {
  const body = {
    clubName: 'Tenis Sur',
    city: 'Getafe',
    role: 'Coach',
    contactDetails: '600111222',
  };
  await server.requestAs(club.admin).post('/club-requests').send(body).expect(201);
  await deleteAccount(club.admin);
  assert.doesNotMatch(await server.runOperator('list-club-requests', '--all'), /Tenis Sur/);
});

test('a club whose only admin deleted the account is listed for the operator', async () => {
  await deleteAccount(club.admin);
  assert.match(await server.runOperator('list-clubs', '--without-admin'), /Club Las Encinas/);
});
