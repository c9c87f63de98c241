import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  createTestClub,
  createTestInvitation,
  createTestJoinRequest,
  listClubItems,
  listNotificationTitles,
} from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let club;
let adminAgent;
let joinRequest;

beforeEach(async () => {
  club = await createTestClub(server);
  adminAgent = server.requestAs(club.admin);
  joinRequest = await createTestJoinRequest(server, { club, displayName: 'Álvaro Muñoz' });
});

function listItems(path, query) {
  return listClubItems(server, club, path, query);
}

function decideRequest(body) {
  return adminAgent.post(`/clubs/${club.id}/join-requests/${joinRequest.id}/decision`).send(body);
}

function decideAll(decision, createdUntil = server.clock.now()) {
  return adminAgent
    .post(`/clubs/${club.id}/join-request-decisions`)
    .send({ decision, createdUntil });
}

function requestClubAsRequester() {
  return server.requestAs(joinRequest.user).get(`/clubs/${club.id}`);
}

test('the club code gives no access before approval', async () => {
  await requestClubAsRequester().expect(403);
});

test('using the club code twice creates one request', async () => {
  await server
    .requestAs(joinRequest.user)
    .post(`/club-invites/${club.joinCode}/accept`)
    .expect(200);
  assert.equal((await listItems('join-requests')).length, 1);
});

test('the requester sees the pending request', async () => {
  const { body } = await server.requestAs(joinRequest.user).get('/me/join-requests').expect(200);
  assert.equal(body.items[0].clubName, 'Club Las Encinas');
});

test('only the first request in the queue notifies the admin', async () => {
  await createTestJoinRequest(server, { club, displayName: 'Eva Paz' });
  assert.deepEqual(await listNotificationTitles(server, club.admin), [
    'Álvaro Muñoz wants to join Club Las Encinas',
  ]);
});

test("a decision marks the admin's notification as read", async () => {
  await decideRequest({ decision: 'approve' }).expect(204);
  const { body } = await adminAgent.get('/home').expect(200);
  assert.equal(body.unreadNotificationCount, 0);
});

test('the request search matches the name of the player', async () => {
  await createTestJoinRequest(server, { club, displayName: 'Eva Paz' });
  const joinRequests = await listItems('join-requests', { name: 'munoz' });
  assert.deepEqual(
    joinRequests.map(({ id }) => id),
    [joinRequest.id],
  );
});

test('approval makes the player a member', async () => {
  await decideRequest({ decision: 'approve' }).expect(204);
  await requestClubAsRequester().expect(200);
});

test('rejection deletes the request and gives no access', async () => {
  await decideRequest({ decision: 'reject' }).expect(204);
  assert.deepEqual(await listItems('join-requests'), []);
  await requestClubAsRequester().expect(403);
});

test('rejection notifies the player', async () => {
  await decideAll('reject').expect(200);
  assert.deepEqual(await listNotificationTitles(server, joinRequest.user), [
    "Club Las Encinas didn't approve your request",
  ]);
});

test('a request is shown with a matching invitation that was created earlier', async () => {
  await createTestInvitation(server, { club, name: 'Eva Paz Sol' });
  await createTestJoinRequest(server, { club, displayName: 'Eva Paz' });
  const [{ matchingInvitations }] = await listItems('join-requests', { name: 'eva' });
  assert.deepEqual(
    matchingInvitations.map(({ listedName }) => listedName),
    ['Eva Paz Sol'],
  );
});

test('approval settles the only matching invitation', async () => {
  await createTestInvitation(server, { club, name: 'Álvaro Muñoz Peña', memberNumber: '0012' });
  await decideRequest({ decision: 'approve' }).expect(204);
  const [member] = await listItems('members');
  assert.equal(member.memberNumber, '0012');
  assert.deepEqual(await listItems('invitations'), []);
});

test('approval settles the chosen one of several matching invitations', async () => {
  const otherInvitation = await createTestInvitation(server, { club, name: 'Álvaro Muñoz Gil' });
  const { id: invitationId } = await createTestInvitation(server, {
    club,
    name: 'Álvaro Muñoz Peña',
  });
  await decideRequest({ decision: 'approve', invitationId }).expect(204);
  assert.deepEqual(await listItems('invitations'), [otherInvitation]);
});

test('approval with a null invitationId leaves the invitation pending', async () => {
  const invitation = await createTestInvitation(server, { club, name: 'Álvaro Muñoz Peña' });
  await decideRequest({ decision: 'approve', invitationId: null }).expect(204);
  assert.deepEqual(await listItems('invitations'), [invitation]);
});

test('returns 409 INVITATION_NOT_MATCHING for the invitation of another name', async () => {
  const { id: invitationId } = await createTestInvitation(server, { club, name: 'Eva Paz' });
  const { body } = await decideRequest({ decision: 'approve', invitationId }).expect(409);
  assert.equal(body.code, 'INVITATION_NOT_MATCHING');
});

test('approving all settles each unambiguous invitation', async () => {
  await createTestJoinRequest(server, { club, displayName: 'Eva Paz' });
  await createTestInvitation(server, { club, name: 'Álvaro Muñoz Peña' });
  await createTestInvitation(server, { club, name: 'Eva Paz Sol' });
  await decideAll('approve').expect(200, { decidedCount: 2 });
  assert.deepEqual(await listItems('invitations'), []);
});

test('approving all leaves an invitation that two requests match', async () => {
  await createTestJoinRequest(server, { club, displayName: 'Álvaro Peña' });
  const invitation = await createTestInvitation(server, { club, name: 'Álvaro Muñoz Peña' });
  await decideAll('approve').expect(200, { decidedCount: 2 });
  assert.deepEqual(await listItems('invitations'), [invitation]);
});

test('approving all leaves a request that arrived after createdUntil', async () => {
  const createdUntil = server.clock.now();
  server.clock.advance(1);
  const laterRequest = await createTestJoinRequest(server, { club, displayName: 'Eva Paz' });
  await decideAll('approve', createdUntil).expect(200);
  assert.deepEqual(
    (await listItems('join-requests')).map(({ id }) => id),
    [laterRequest.id],
  );
});

test('replacing the club code invalidates the previous one', async () => {
  const { body } = await adminAgent.post(`/clubs/${club.id}/join-code`).expect(200);
  await server.request.get(`/club-invites/${club.joinCode}`).expect(404);
  await server.request.get(`/club-invites/${body.joinCode}`).expect(200);
});
