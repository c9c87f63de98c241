import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listNotificationTitles } from '../support/clubFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

function sendClubRequest(user, overrides) {
  return server
    .requestAs(user)
    .post('/club-requests')
    .send({
      clubName: 'Tenis Sur',
      city: 'Getafe',
      role: 'Secretary',
      contactDetails: 'eva@example.com',
      message: 'Six clay courts.',
      ...overrides,
    });
}

async function createPendingRequest(overrides) {
  const user = await createTestUser(server);
  const { body } = await sendClubRequest(user, overrides).expect(201);
  return { user, requestId: body.id };
}

async function listItems(user, path) {
  return (await server.requestAs(user).get(path).expect(200)).body.items;
}

test('a new request is pending', async () => {
  const { user } = await createPendingRequest();
  const [clubRequest] = await listItems(user, '/club-requests');
  assert.equal(clubRequest.state, 'pending');
});

test('accepts a formatted phone number as contactDetails', async () => {
  const user = await createTestUser(server);
  await sendClubRequest(user, { contactDetails: '+34 (91) 555-01 23' }).expect(201);
});

test('returns 422 INVALID_CONTACT_DETAILS for neither an email nor a phone number', async () => {
  const user = await createTestUser(server);
  const { body } = await sendClubRequest(user, { contactDetails: 'call me' }).expect(422);
  assert.equal(body.code, 'INVALID_CONTACT_DETAILS');
});

test('returns 409 CLUB_REQUEST_PENDING while a request is pending', async () => {
  const { user } = await createPendingRequest();
  const { body } = await sendClubRequest(user).expect(409);
  assert.equal(body.code, 'CLUB_REQUEST_PENDING');
});

test('list-club-requests prints the id, contact details and message', async () => {
  const { requestId } = await createPendingRequest();
  const output = await server.runOperator('list-club-requests');
  assert.match(output, new RegExp(`${requestId}.*eva@example.com.*Six clay courts`, 's'));
});

test('approval creates the club with the requester as its admin', async () => {
  const { user, requestId } = await createPendingRequest();
  await server.runOperator('approve-club-request', requestId);
  const [club] = await listItems(user, '/clubs');
  assert.deepEqual([club.name, club.adminIds], ['Tenis Sur', [user.id]]);
});

test('a club has the time zone of its city', async () => {
  const { user, requestId } = await createPendingRequest({ city: 'Santa Cruz de Tenerife' });
  await server.runOperator('approve-club-request', requestId);
  const [club] = await listItems(user, '/clubs');
  assert.equal(club.timeZone, 'Atlantic/Canary');
});

test('approval notifies the requester', async () => {
  const { user, requestId } = await createPendingRequest();
  await server.runOperator('approve-club-request', requestId);
  assert.deepEqual(await listNotificationTitles(server, user), ['Tenis Sur is on Volea']);
});

test('concurrent approvals create one club', async () => {
  const { user, requestId } = await createPendingRequest();
  await Promise.allSettled(
    Array.from({ length: 5 }, () => server.runOperator('approve-club-request', requestId)),
  );
  assert.equal((await listItems(user, '/clubs')).length, 1);
});

test('approval of a request with an unknown city asks for --city', async () => {
  const { requestId } = await createPendingRequest({ city: 'Villanadie' });
  await assert.rejects(server.runOperator('approve-club-request', requestId), /--city/);
});

test('approval uses the city given with --city', async () => {
  const { user, requestId } = await createPendingRequest({ city: 'Villanadie' });
  await server.runOperator('approve-club-request', requestId, '--city', 'Toledo, Spain');
  const [club] = await listItems(user, '/clubs');
  assert.equal(club.city, 'Toledo');
});

test('a rejected request shows its reason', async () => {
  const { user, requestId } = await createPendingRequest();
  await server.runOperator('reject-club-request', requestId, '--reason', 'No answer.');
  const [{ state, rejectionReason }] = await listItems(user, '/club-requests');
  assert.deepEqual([state, rejectionReason], ['rejected', 'No answer.']);
});

test('rejection notifies the requester', async () => {
  const { user, requestId } = await createPendingRequest();
  await server.runOperator('reject-club-request', requestId);
  assert.deepEqual(await listNotificationTitles(server, user), [
    "Your request for Tenis Sur wasn't approved",
  ]);
});

test('the requester can ask again after a rejection', async () => {
  const { user, requestId } = await createPendingRequest();
  await server.runOperator('reject-club-request', requestId);
  await sendClubRequest(user).expect(201);
});

test('a rejected request cannot be approved', async () => {
  const { requestId } = await createPendingRequest();
  await server.runOperator('reject-club-request', requestId);
  await assert.rejects(server.runOperator('approve-club-request', requestId), /already rejected/);
});

test('a malformed id is refused with its value', async () => {
  await assert.rejects(server.runOperator('approve-club-request', '12'), /UUID, received "12"/);
});
