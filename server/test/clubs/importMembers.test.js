import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import {
  addTestMember,
  createTestClub,
  createTestInvitation,
  listClubItems,
  listNotificationTitles,
} from '../support/clubFixtures.js';
import { readMemberListFile } from '../support/memberListFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();
let club;
let alvaro;

beforeEach(async () => {
  club = await createTestClub(server);
  alvaro = await createTestUser(server, { displayName: 'Álvaro Muñoz' });
});

function requestImport() {
  return server.requestAs(club.admin).post(`/clubs/${club.id}/member-imports`);
}

function importFile({ fileName = 'members-clean.csv', selections = [] } = {}) {
  return requestImport()
    .attach('file', readMemberListFile(fileName), fileName)
    .field('selections', JSON.stringify(selections));
}

function importWithAlvaro() {
  return importFile({ selections: [{ rowNumber: 2, userId: alvaro.id }] }).expect(200);
}

function getCounts({ body: { addedCount, invitedCount, skippedCount } }) {
  return { addedCount, invitedCount, skippedCount };
}

const NOTHING_ADDED = { addedCount: 0, invitedCount: 0, skippedCount: 6 };

test('adds the selected players and invites the other rows', async () => {
  assert.deepEqual(getCounts(await importWithAlvaro()), {
    addedCount: 1,
    invitedCount: 5,
    skippedCount: 0,
  });
});

test('invites a row whose suggestion was not confirmed', async () => {
  assert.deepEqual(getCounts(await importFile()), {
    addedCount: 0,
    invitedCount: 6,
    skippedCount: 0,
  });
});

test('a membership keeps the listed name and member number', async () => {
  await importWithAlvaro();
  const [{ listedName, memberNumber }] = await listClubItems(server, club, 'members');
  assert.deepEqual([listedName, memberNumber], ['Álvaro Muñoz Peña', '0012']);
});

test('notifies the added players', async () => {
  await importWithAlvaro();
  assert.deepEqual(await listNotificationTitles(server, alvaro), ['Welcome to Club Las Encinas']);
});

test('stores no column other than the name and the member number', async () => {
  await importWithAlvaro();
  const storedRows = [await server.db('memberships'), await server.db('clubInvitations')];
  assert.doesNotMatch(JSON.stringify(storedRows), /example\.com/);
});

test('repeating the same request adds nothing', async () => {
  await importWithAlvaro();
  assert.deepEqual(getCounts(await importWithAlvaro()), NOTHING_ADDED);
});

for (const fileName of [
  'members-excel-es.csv',
  'members-surname-first.csv',
  'members-pasted.txt',
]) {
  test(`importing the same people from ${fileName} adds nothing`, async () => {
    await importWithAlvaro();
    assert.deepEqual(getCounts(await importFile({ fileName })), NOTHING_ADDED);
  });
}

test("importing the club's own export adds nothing", async () => {
  await importWithAlvaro();
  const { body: csvFile } = await server
    .requestAs(club.admin)
    .post(`/clubs/${club.id}/member-exports`);
  const response = await requestImport().send({ text: csvFile.text, selections: [] });
  assert.deepEqual(getCounts(response), { ...NOTHING_ADDED, skippedCount: 7 });
});

test('concurrent imports invite each row once', async () => {
  await Promise.all([importFile(), importFile(), importFile()]);
  assert.equal((await listClubItems(server, club, 'invitations')).length, 6);
});

test('stores nothing when a selected player does not match the row', async () => {
  const { body } = await importFile({ selections: [{ rowNumber: 7, userId: alvaro.id }] }).expect(
    409,
  );
  assert.deepEqual([body.code, body.rowNumber], ['INVALID_IMPORT_SELECTION', 7]);
  assert.deepEqual(await listClubItems(server, club, 'invitations'), []);
});

test('returns 409 when one player is selected for two rows', async () => {
  const selections = [1, 2].map((rowNumber) => ({ rowNumber, userId: alvaro.id }));
  await requestImport()
    .send({ text: 'Álvaro Muñoz Peña\nÁlvaro Muñoz Gil', selections })
    .expect(409);
});

test('fills in the number of an existing member', async () => {
  await addTestMember(server, { club, user: alvaro });
  await importFile().expect(200);
  const [member] = await listClubItems(server, club, 'members');
  assert.equal(member.memberNumber, '0012');
});

test('invites a row when the admin rejects the suggested member', async () => {
  await addTestMember(server, { club, user: alvaro });
  const { body } = await importFile({ selections: [{ rowNumber: 2, userId: null }] }).expect(200);
  assert.equal(body.invitedCount, 6);
});

test('fills in the number of a pending invitation', async () => {
  await createTestInvitation(server, { club, name: 'Inés de la Torre' });
  await importFile().expect(200);
  const invitations = await listClubItems(server, club, 'invitations', { name: 'torre' });
  assert.deepEqual(
    invitations.map(({ memberNumber }) => memberNumber),
    ['0230'],
  );
});

test('renews an expired invitation that is on the list', async () => {
  const { code } = await createTestInvitation(server, { club, name: 'Inés de la Torre' });
  server.clock.advance(31 * DAY_MS);
  await importFile().expect(200);
  await server.request.get(`/club-invites/${code}`).expect(200);
});

test("returns the admin's own columns with a link for each invited row", async () => {
  const { body } = await importWithAlvaro();
  const [{ inviteUrl }] = await listClubItems(server, club, 'invitations', { name: '0047' });
  assert.deepEqual(body.listWithLinks.text.split('\r\n').slice(0, 3), [
    '\uFEFFname,member number,email,Invite link',
    'Álvaro Muñoz Peña,0012,member0012@example.com,',
    `María José Ibáñez,0047,member0047@example.com,${inviteUrl}`,
  ]);
});

test('the returned list keeps the separator and drops the title', async () => {
  const { body } = await importFile({ fileName: 'members-excel-es.csv' }).expect(200);
  assert.match(
    body.listWithLinks.text,
    /^\uFEFFNº socio;APELLIDOS;NOMBRE;Teléfono;Invite link\r\n/,
  );
});

test('the returned list gains a header when the pasted one has none', async () => {
  const { body } = await requestImport().send({ text: 'Eva Paz', selections: [] }).expect(200);
  assert.match(body.listWithLinks.text, /^\uFEFFName,Invite link\r\nEva Paz,http/);
});
