import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestBooking, createTestCourt } from '../support/bookingFixtures.js';
import {
  addTestMember,
  createTestClub,
  createTestInvitation,
  listNotificationTitles,
} from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let club;
let member;

beforeEach(async () => {
  club = await createTestClub(server);
  member = await addTestMember(server, { club });
});

function removeMember({ actor, user = member }) {
  return server.requestAs(actor).delete(`/clubs/${club.id}/members/${user.id}`);
}

function addMemberAgain() {
  return server
    .requestAs(club.admin)
    .post(`/clubs/${club.id}/members`)
    .send({ userIds: [member.id] });
}

function listBookingStates() {
  return server.db('bookings').orderBy('startsAt').pluck('state');
}

for (const [action, getActor] of Object.entries({
  removal: () => club.admin,
  leaving: () => member,
})) {
  test(`${action} ends access to the club`, async () => {
    await removeMember({ actor: getActor() }).expect(204);
    await server.requestAs(member).get(`/clubs/${club.id}`).expect(403);
  });

  test(`${action} cancels future bookings and keeps past ones`, async () => {
    const court = await createTestCourt(server, { club });
    await createTestBooking(server, { court, user: member, start: '2030-01-08T10:00:00Z' });
    await createTestBooking(server, { court, user: member, start: '2030-01-10T10:00:00Z' });
    server.clock.set(new Date('2030-01-09T10:00:00Z'));

    await removeMember({ actor: getActor() }).expect(204);

    assert.deepEqual(await listBookingStates(), ['booked', 'cancelled']);
  });
}

test('removal keeps bookings at another club', async () => {
  const otherClub = await createTestClub(server, { name: 'Academia Norte' });
  await addTestMember(server, { club: otherClub, user: member });
  const court = await createTestCourt(server, { club: otherClub });
  await createTestBooking(server, { court, user: member, start: '2030-01-10T10:00:00Z' });

  await removeMember({ actor: club.admin }).expect(204);

  assert.deepEqual(await listBookingStates(), ['booked']);
});

test('removal notifies the player', async () => {
  await removeMember({ actor: club.admin }).expect(204);
  assert.deepEqual(await listNotificationTitles(server, member), [
    "You're no longer a member of Club Las Encinas",
  ]);
});

test('an admin can add a removed player again', async () => {
  await removeMember({ actor: club.admin });
  await addMemberAgain().expect(200, { addedCount: 1 });
});

test('returns 409 PLAYER_LEFT_CLUB when an admin adds a player who left', async () => {
  await removeMember({ actor: member });
  const { body } = await addMemberAgain().expect(409);
  assert.equal(body.code, 'PLAYER_LEFT_CLUB');
});

test('a player who left rejoins by accepting an invitation', async () => {
  await removeMember({ actor: member });
  const { code } = await createTestInvitation(server, { club });
  const { body } = await server.requestAs(member).post(`/club-invites/${code}/accept`).expect(200);
  assert.equal(body.membership, 'member');
});

test('returns 409 MEMBER_IS_ADMIN when an admin leaves', async () => {
  const { body } = await removeMember({ actor: club.admin, user: club.admin }).expect(409);
  assert.equal(body.code, 'MEMBER_IS_ADMIN');
});

test('returns 409 MEMBER_IS_ADMIN when an admin removes another admin', async () => {
  const otherAdmin = await addTestMember(server, { club, isAdmin: true });
  const { body } = await removeMember({ actor: club.admin, user: otherAdmin }).expect(409);
  assert.equal(body.code, 'MEMBER_IS_ADMIN');
});
