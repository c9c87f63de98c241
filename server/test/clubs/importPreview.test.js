import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  addTestMember,
  createTestClub,
  createTestInvitation,
  listClubItems,
} from '../support/clubFixtures.js';
import { readMemberListFile } from '../support/memberListFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const MAX_LIST_BYTES = 2 * 1024 * 1024;

const server = setUpTestServer();
let club;

beforeEach(async () => {
  club = await createTestClub(server);
});

function requestPreview() {
  return server.requestAs(club.admin).post(`/clubs/${club.id}/member-imports/preview`);
}

/** Each line is "name;member number". */
async function previewRows(...lines) {
  const text = ['Name;Member number', ...lines].join('\n');
  return (await requestPreview().send({ text }).expect(200)).body.rows;
}

async function previewStatuses(...lines) {
  return (await previewRows(...lines)).map((row) => row.status);
}

async function createMember(displayName, listedIdentity) {
  const user = await createTestUser(server, { displayName });
  return addTestMember(server, { club, user, ...listedIdentity });
}

test('previews an uploaded file', async () => {
  const { body } = await requestPreview()
    .attach('file', readMemberListFile('members-excel-es.csv'), 'socios.csv')
    .expect(200);
  assert.deepEqual(body.rows[0], {
    rowNumber: 4,
    name: 'Álvaro Muñoz Peña',
    memberNumber: '0012',
    status: 'new',
    candidates: [],
  });
});

test('a preview stores nothing', async () => {
  await previewRows('Eva Paz');
  assert.deepEqual(await listClubItems(server, club, 'invitations'), []);
});

test('suggests the one matching player near the club', async () => {
  const player = await createTestUser(server, { displayName: 'Álvaro Muñoz', city: 'Getafe' });
  await createTestUser(server, { displayName: 'Álvaro Muñoz', city: 'Barcelona' });
  const [{ status, candidates }] = await previewRows('Álvaro Muñoz Peña');
  assert.deepEqual([status, candidates.map(({ id }) => id)], ['match', [player.id]]);
});

test('lists several matching players, nearest first', async () => {
  await createTestUser(server, { displayName: 'Ana Gil', city: 'Getafe' });
  await createTestUser(server, { displayName: 'Ana Gil Paz', city: 'Madrid' });
  const [{ status, candidates }] = await previewRows('Ana Gil');
  assert.deepEqual(
    [status, candidates.map(({ city }) => city)],
    ['ambiguous', ['Madrid', 'Getafe']],
  );
});

test('does not suggest a player who left the club', async () => {
  const member = await createMember('Ana Gil');
  await server.requestAs(member).delete(`/clubs/${club.id}/members/${member.id}`).expect(204);
  assert.deepEqual(await previewStatuses('Ana Gil'), ['new']);
});

test('recognizes a member by number, regardless of name and leading zeros', async () => {
  await createMember('Anita', { listedName: 'Ana Gil', memberNumber: '0012' });
  assert.deepEqual(await previewStatuses('Ana María Soler;12'), ['member']);
});

test('recognizes a member by listed name when the row has no number', async () => {
  await createMember('Anita', { listedName: 'Ana Ibáñez', memberNumber: '0012' });
  assert.deepEqual(await previewStatuses('ANA IBANEZ'), ['member']);
});

test('recognizes a member whose profile has a shorter form of the name', async () => {
  await createMember('Ana Gil');
  assert.deepEqual(await previewStatuses('Ana Gil Paz;12'), ['member']);
});

test('leaves the choice to the admin when two rows match one member', async () => {
  await createMember('Ana Gil');
  assert.deepEqual(await previewStatuses('Ana Gil Paz', 'Ana Gil Sol'), ['match', 'match']);
});

test('treats the namesake of a member with a different number as a different person', async () => {
  await createMember('Ana Gil', { listedName: 'Ana Gil', memberNumber: '12' });
  assert.deepEqual(await previewStatuses('Ana Gil;13'), ['new']);
});

test('recognizes a pending invitation for only one of two numbered namesakes', async () => {
  await createTestInvitation(server, { club, name: 'Ana Gil' });
  assert.deepEqual(await previewStatuses('Ana Gil;12', 'Ana Gil;13'), ['invited', 'new']);
});

test('marks a repeated name as a duplicate of the earlier row', async () => {
  const [, { status, otherRowNumber }] = await previewRows('Ana Ibáñez', 'Ibanez, Ana');
  assert.deepEqual([status, otherRowNumber], ['duplicate', 2]);
});

test('treats swapped surnames as different people', async () => {
  assert.deepEqual(await previewStatuses('Ana Gil Paz', 'Ana Paz Gil'), ['new', 'new']);
});

test('marks a different name with a repeated number as unreadable', async () => {
  const [, { status, cause, rowNumber }] = await previewRows('Ana Gil;12', 'Eva Paz;12');
  assert.deepEqual([status, cause, rowNumber], ['unreadable', 'numberConflict', 3]);
});

test('accepts a pasted list of 5,000 rows', async () => {
  const lines = Array.from(
    { length: 5000 },
    (_, index) => `María José Ibáñez de la Torre;${index}`,
  );
  assert.equal((await previewRows(...lines)).length, 5000);
});

test('returns 413 with the limit for 5,001 rows', async () => {
  const { body } = await requestPreview()
    .send({ text: 'Ana Gil\n'.repeat(5001) })
    .expect(413);
  assert.deepEqual([body.code, body.maxRowCount], ['MEMBER_LIST_TOO_MANY_ROWS', 5000]);
});

test('returns 413 for a file over 2 MB', async () => {
  await requestPreview()
    .attach('file', Buffer.alloc(MAX_LIST_BYTES + 1, 'a'), 'a.csv')
    .expect(413);
});

test('returns 413 for pasted text over 2 MB', async () => {
  await requestPreview()
    .send({ text: 'a'.repeat(MAX_LIST_BYTES + 1) })
    .expect(413);
});

test('names the row of an unclosed quote', async () => {
  const { body } = await requestPreview()
    .send({ text: 'Ana Gil\n\n"Eva Paz\nLuis Sol' })
    .expect(422);
  assert.equal(body.rowNumber, 3);
});
