import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  addTestMember,
  createTestClub,
  createTestInvitation,
  createTestJoinRequest,
  listClubItems,
  listNotificationTitles,
} from '../support/clubFixtures.js';
import { listAllPages } from '../support/listAllPages.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildTestProfile, createTestBlock, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();
let club;
let adminAgent;

beforeEach(async () => {
  club = await createTestClub(server);
  adminAgent = server.requestAs(club.admin);
});

function addMembers(...users) {
  return adminAgent.post(`/clubs/${club.id}/members`).send({ userIds: users.map(({ id }) => id) });
}

async function createMember(displayName, listedIdentity) {
  const user = await createTestUser(server, { displayName });
  return addTestMember(server, { club, user, ...listedIdentity });
}

async function listNames(path, query) {
  return (await listClubItems(server, club, path, query)).map((item) => item.displayName);
}

async function exportLines() {
  const { body } = await adminAgent.post(`/clubs/${club.id}/member-exports`).expect(200);
  return body.text.split('\r\n');
}

test('the candidate search ignores case, accents and word order', async () => {
  await createTestUser(server, { displayName: 'Álvaro Muñoz' });
  await createTestUser(server, { displayName: 'Carla Muñoz' });
  assert.deepEqual(await listNames('member-candidates', { name: 'munoz alvaro' }), [
    'Álvaro Muñoz',
  ]);
});

test('candidates are sorted by distance from the club, not from the admin', async () => {
  await adminAgent
    .put('/me/profile')
    .send(buildTestProfile({ city: 'Barcelona' }))
    .expect(200);
  for (const city of ['Barcelona', 'Toledo', 'Madrid', 'Getafe']) {
    await createTestUser(server, { displayName: 'Ana Gil', city });
  }
  const candidates = await listClubItems(server, club, 'member-candidates', { name: 'ana' });
  assert.deepEqual(
    candidates.map(({ city }) => city),
    ['Madrid', 'Getafe', 'Toledo', 'Barcelona'],
  );
});

test('a candidate who is a member is marked', async () => {
  await createMember('Ana Gil');
  const [candidate] = await listClubItems(server, club, 'member-candidates', { name: 'ana' });
  assert.equal(candidate.membership, 'member');
});

test('adds several players at once', async () => {
  const ana = await createTestUser(server, { displayName: 'Ana Gil' });
  const eva = await createTestUser(server, { displayName: 'Eva Paz' });
  await addMembers(eva, ana).expect(200, { addedCount: 2 });
  assert.deepEqual(await listNames('members'), ['Ana Gil', 'Eva Paz', 'Test Player']);
});

test('adding a player twice notifies them once', async () => {
  const user = await createTestUser(server);
  await addMembers(user, user).expect(200, { addedCount: 1 });
  await addMembers(user).expect(200, { addedCount: 0 });
  assert.deepEqual(await listNotificationTitles(server, user), ['Welcome to Club Las Encinas']);
});

test('adds nobody when one of the players has blocked the admin', async () => {
  const blocker = await createTestUser(server);
  await createTestBlock(server, blocker, club.admin);
  await addMembers(await createTestUser(server), blocker).expect(404);
  assert.equal((await listNames('members')).length, 1);
});

test('adding a player deletes their join request', async () => {
  const { user } = await createTestJoinRequest(server, { club });
  await addMembers(user).expect(200);
  assert.deepEqual(await listClubItems(server, club, 'join-requests'), []);
});

test('a member records who added them and when', async () => {
  const user = await createTestUser(server);
  await addMembers(user);
  const { body } = await adminAgent.get(`/clubs/${club.id}/members/${user.id}`).expect(200);
  assert.deepEqual(
    [body.addedBy.id, body.addedAt],
    [club.admin.id, server.clock.now().toISOString()],
  );
});

for (const [field, name] of Object.entries({
  'display name': 'ANITA',
  'listed name': 'ibanez',
  'member number': '0047',
})) {
  test(`the member search matches the ${field}`, async () => {
    await createMember('Anita', { listedName: 'Ana Ibáñez', memberNumber: '0047' });
    assert.deepEqual(await listNames('members', { name }), ['Anita']);
  });
}

test('the member search follows a renamed profile', async () => {
  const member = await createMember('Ana Gil');
  await server
    .requestAs(member)
    .put('/me/profile')
    .send(buildTestProfile({ displayName: 'Zoe Gil' }));
  assert.deepEqual(await listNames('members', { name: 'zoe' }), ['Zoe Gil']);
});

test('paging returns each namesake once', async () => {
  await Promise.all(Array.from({ length: 4 }, () => createMember('Ana Gil')));
  const members = await listAllPages(adminAgent, `/clubs/${club.id}/members`, { limit: 2 });
  assert.deepEqual([members.length, new Set(members.map(({ id }) => id)).size], [5, 5]);
});

test('an admin sets a member number', async () => {
  const member = await createMember('Ana Gil');
  await adminAgent.patch(`/clubs/${club.id}/members/${member.id}`).send({ memberNumber: 'A-7' });
  assert.deepEqual(await listNames('members', { name: 'A-7' }), ['Ana Gil']);
});

test('returns 409 MEMBER_NUMBER_TAKEN for the number of another member', async () => {
  await createMember('Ana Gil', { memberNumber: '007' });
  const { body } = await adminAgent
    .patch(`/clubs/${club.id}/members/${club.admin.id}`)
    .send({ memberNumber: '7' })
    .expect(409);
  assert.equal(body.code, 'MEMBER_NUMBER_TAKEN');
});

test('returns 409 MEMBER_NUMBER_INVITED for the number of a pending invitation', async () => {
  await createTestInvitation(server, { club, name: 'Ana Gil', memberNumber: '007' });
  const { body } = await adminAgent
    .patch(`/clubs/${club.id}/members/${club.admin.id}`)
    .send({ memberNumber: '7' })
    .expect(409);
  assert.equal(body.code, 'MEMBER_NUMBER_INVITED');
});

test('the export has a byte order mark, members and pending invitations', async () => {
  await createMember('Anita', { listedName: 'Ana Ibáñez', memberNumber: '0047' });
  const { inviteUrl } = await createTestInvitation(server, { club, name: 'Eva Paz' });
  assert.deepEqual(await exportLines(), [
    '\uFEFFName,Member number,Volea profile,Status,Date,Invite link',
    'Ana Ibáñez,0047,Anita,Joined,2030-01-07,',
    'Test Player,,Test Player,Admin,2030-01-07,',
    `Eva Paz,,,Invited,2030-01-07,${inviteUrl}`,
    '',
  ]);
});

test('the export uses semicolons for a Spanish admin', async () => {
  await adminAgent.patch('/me/settings').send({ locale: 'es' }).expect(200);
  const [header] = await exportLines();
  assert.match(header, /Nombre;Número de socio;/);
});

test('the export keeps a name that starts with = as text', async () => {
  await createMember('=1+1');
  const [, memberLine] = await exportLines();
  assert.match(memberLine, /^'=1\+1,,'=1\+1,/);
});

test('the export quotes a semicolon, so that no region reads the rest as a formula', async () => {
  await createMember('Ana;=1+1');
  const [, memberLine] = await exportLines();
  assert.match(memberLine, /^"Ana;=1\+1",/);
});
