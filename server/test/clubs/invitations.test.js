import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import { formatInviteCode } from '../../src/utils/inviteCode.js';
import {
  addTestMember,
  createTestClub,
  createTestInvitation,
  listClubItems,
} from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();
let club;
let adminAgent;
let invitation;
let invitee;

beforeEach(async () => {
  club = await createTestClub(server);
  adminAgent = server.requestAs(club.admin);
  invitation = await createTestInvitation(server, {
    club,
    name: 'Álvaro Muñoz Peña',
    memberNumber: '0012',
  });
  invitee = await createTestUser(server, { displayName: 'Álvaro Muñoz' });
});

function acceptInvite(user, code = invitation.code) {
  return server.requestAs(user).post(`/club-invites/${encodeURIComponent(code)}/accept`);
}

function sendInvitation(body) {
  return adminAgent.post(`/clubs/${club.id}/invitations`).send(body);
}

test('accepting creates a membership with the listed name, number and inviter', async () => {
  await acceptInvite(invitee).expect(200);
  const [{ listedName, memberNumber, addedBy }] = await listClubItems(server, club, 'members');
  assert.deepEqual(
    [listedName, memberNumber, addedBy.id],
    ['Álvaro Muñoz Peña', '0012', club.admin.id],
  );
});

test('a code is read regardless of case, spaces and hyphens', async () => {
  await acceptInvite(invitee, ` ${formatInviteCode(invitation.code).toLowerCase()} `).expect(200);
});

test('previewing a link leaves it unused', async () => {
  await server.request.get(`/c/${invitation.code}`).expect(200);
  await server.request.get(`/club-invites/${invitation.code}`).expect(200);
  await acceptInvite(invitee).expect(200);
});

test('exactly one of 10 concurrent acceptances succeeds', async () => {
  const users = await Promise.all(Array.from({ length: 10 }, () => createTestUser(server)));
  const responses = await Promise.all(users.map((user) => acceptInvite(user)));
  const outcomes = responses.map(({ body }) => body.membership ?? body.code).sort();
  assert.deepEqual(outcomes, [...Array(9).fill('CLUB_INVITE_USED'), 'member']);
});

test('accepting twice succeeds for the same player', async () => {
  await acceptInvite(invitee);
  const { body } = await acceptInvite(invitee).expect(200);
  assert.equal(body.membership, 'member');
});

test('a member with another name leaves the invitation unused', async () => {
  await acceptInvite(club.admin).expect(200);
  assert.equal((await listClubItems(server, club, 'invitations')).length, 1);
});

test('a member with a matching name takes the number of the invitation', async () => {
  await addTestMember(server, { club, user: invitee });
  await acceptInvite(invitee).expect(200);
  const [member] = await listClubItems(server, club, 'members');
  assert.equal(member.memberNumber, '0012');
});

test('an invitation is valid until just before 30 days', async () => {
  server.clock.advance(30 * DAY_MS - 1);
  await acceptInvite(invitee).expect(200);
});

test('returns 410 CLUB_INVITE_EXPIRED after 30 days', async () => {
  server.clock.advance(30 * DAY_MS);
  const { body } = await acceptInvite(invitee).expect(410);
  assert.equal(body.code, 'CLUB_INVITE_EXPIRED');
});

test('returns 410 CLUB_INVITE_REVOKED after revocation', async () => {
  await adminAgent.delete(`/clubs/${club.id}/invitations/${invitation.id}`).expect(204);
  const { body } = await acceptInvite(invitee).expect(410);
  assert.equal(body.code, 'CLUB_INVITE_REVOKED');
});

test('returns 404 CLUB_INVITE_NOT_FOUND for an unknown code', async () => {
  const { body } = await acceptInvite(invitee, 'AAAAAAAAAA').expect(404);
  assert.equal(body.code, 'CLUB_INVITE_NOT_FOUND');
});

test('renewing makes the same code work again', async () => {
  server.clock.advance(31 * DAY_MS);
  await adminAgent.post(`/clubs/${club.id}/invitations/${invitation.id}/renew`).expect(200);
  await acceptInvite(invitee).expect(200);
});

test('renewing all renews only the expired invitations', async () => {
  server.clock.advance(31 * DAY_MS);
  await createTestInvitation(server, { club, name: 'Eva Paz' });
  await adminAgent.post(`/clubs/${club.id}/invitation-renewals`).expect(200, { renewedCount: 1 });
  await acceptInvite(invitee).expect(200);
});

test('returns 409 ALREADY_INVITED for the same name in another spelling', async () => {
  const { body } = await sendInvitation({ name: 'alvaro  MUNOZ pena' }).expect(409);
  assert.deepEqual([body.code, body.invitationId], ['ALREADY_INVITED', invitation.id]);
});

test('returns 409 ALREADY_MEMBER for the number of a member', async () => {
  await acceptInvite(invitee);
  const { body } = await sendInvitation({ name: 'Eva Paz', memberNumber: '12' }).expect(409);
  assert.equal(body.code, 'ALREADY_MEMBER');
});

test('a namesake with a different number can be invited', async () => {
  await sendInvitation({ name: 'Álvaro Muñoz Peña', memberNumber: '0013' }).expect(201);
});

test('the invitation search ignores accents', async () => {
  await createTestInvitation(server, { club, name: 'Eva Paz' });
  assert.deepEqual(await listClubItems(server, club, 'invitations', { name: 'pena' }), [
    invitation,
  ]);
});

test('the public page shows the club and the code in the language of the browser', async () => {
  const { text } = await server.request.get(`/c/${invitation.code}`).set('Accept-Language', 'es');
  assert.match(
    text,
    new RegExp(`Únete a Club Las Encinas.*${formatInviteCode(invitation.code)}`, 's'),
  );
});

test('the public page keeps markup in a name as text', async () => {
  const { code } = await createTestInvitation(server, { club, name: '<b>Eva</b>' });
  const { text } = await server.request.get(`/c/${code}`).expect(200);
  assert.match(text, /&lt;b&gt;Eva/);
});

test('the public page explains an expired invitation', async () => {
  server.clock.advance(30 * DAY_MS);
  await server.request.get(`/c/${invitation.code}`).expect(410, /Ask the club to renew it/);
});
