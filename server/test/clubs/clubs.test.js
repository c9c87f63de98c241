import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import {
  addTestMember,
  createTestClub,
  createTestInvitation,
  createTestJoinRequest,
} from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();
let club;

beforeEach(async () => {
  club = await createTestClub(server, { address: 'Calle del Olmo 14' });
});

function requestClub(user) {
  return server.requestAs(user).get(`/clubs/${club.id}`);
}

function patchClub(body) {
  return server.requestAs(club.admin).patch(`/clubs/${club.id}`).send(body);
}

test('GET /clubs lists only the clubs of the caller', async () => {
  await createTestClub(server, { name: 'Academia Norte' });
  const member = await addTestMember(server, { club });
  const { body } = await server.requestAs(member).get('/clubs').expect(200);
  assert.deepEqual(
    body.items.map(({ id }) => id),
    [club.id],
  );
});

test('GET /clubs/:id returns 403 NOT_CLUB_MEMBER for a non-member', async () => {
  const { body } = await requestClub(await createTestUser(server)).expect(403);
  assert.equal(body.code, 'NOT_CLUB_MEMBER');
});

test('GET /clubs/:id returns 404 for an unknown club', async () => {
  await server.requestAs(club.admin).get(`/clubs/${club.admin.id}`).expect(404);
});

test('PATCH /clubs/:id changes only the given fields', async () => {
  const { body } = await patchClub({ name: '  Real Club  Encinas ' }).expect(200);
  assert.deepEqual([body.name, body.address], ['Real Club Encinas', 'Calle del Olmo 14']);
});

test('PATCH /clubs/:id clears the address', async () => {
  const { body } = await patchClub({ address: '' }).expect(200);
  assert.equal(body.address, '');
});

for (const [description, body] of Object.entries({
  'a blank name': { name: '  ' },
  'a name of 121 characters': { name: 'a'.repeat(121) },
  'lat without lon': { lat: 40 },
})) {
  test(`PATCH /clubs/:id returns 400 for ${description}`, async () => {
    await patchClub(body).expect(400);
  });
}

test('the dashboard counts members, invitations and join requests', async () => {
  await createTestInvitation(server, { club, name: 'Eva Paz' });
  server.clock.advance(30 * DAY_MS);
  await createTestInvitation(server, { club, name: 'Ana Gil' });
  await createTestJoinRequest(server, { club });

  const { body } = await server.requestAs(club.admin).get(`/clubs/${club.id}/dashboard`);

  const { memberCount, invitationCount, expiredInvitationCount, joinRequestCount } = body;
  assert.deepEqual(
    [memberCount, invitationCount, expiredInvitationCount, joinRequestCount],
    [1, 2, 1, 1],
  );
});

test('grant-admin makes a non-member an admin', async () => {
  const user = await createTestUser(server);
  await server.runOperator('grant-admin', club.id, user.id);
  const { body } = await requestClub(user).expect(200);
  assert.equal(body.isAdmin, true);
});

test('revoke-admin leaves the player a plain member', async () => {
  await server.runOperator('revoke-admin', club.id, club.admin.id);
  const { body } = await requestClub(club.admin).expect(200);
  assert.equal(body.isAdmin, false);
});

test('list-clubs --without-admin prints only the clubs with no admin', async () => {
  await createTestClub(server, { name: 'Academia Norte' });
  await server.runOperator('revoke-admin', club.id, club.admin.id);
  const output = await server.runOperator('list-clubs', '--without-admin');
  assert.match(output, /Club Las Encinas.*NO ADMIN/);
  assert.doesNotMatch(output, /Academia Norte/);
});

test('find-players prints the id of a player', async () => {
  const user = await createTestUser(server, { displayName: 'Álvaro Muñoz' });
  assert.match(await server.runOperator('find-players', 'munoz', 'alvaro'), new RegExp(user.id));
});
