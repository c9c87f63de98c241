import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  fetchMatch,
  requestInvitation,
  requestMatchAction,
  SATURDAY_10_00,
  sendInvitation,
} from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildTestProfile, createTestBlock, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function postOpenMatch() {
  const creator = await createTestUser(server, { radiusKm: 25 });
  const details = { place: 'Parque Norte', note: 'Bring balls' };
  return { creator, match: await sendInvitation(server, { creator, isOpen: true, ...details }) };
}

async function fetchOpenMatches(user) {
  return (await server.requestAs(user).get('/open-matches').expect(200)).body.items;
}

test('shows the time and city, without place, note or code, to a nearby player', async () => {
  await postOpenMatch();

  const [match] = await fetchOpenMatches(await createTestUser(server, { city: 'Getafe' }));

  assert.deepEqual([match.scheduledAt, match.city], [SATURDAY_10_00, 'Madrid']);
  assert.deepEqual([match.place, match.note, match.inviteCode], [null, null, null]);
  assert.deepEqual(match.allowedActions, ['accept']);
});

test("keeps the match's city after its creator changes city", async () => {
  const { creator } = await postOpenMatch();
  await server
    .requestAs(creator)
    .put('/me/profile')
    .send(buildTestProfile({ city: 'Lugo' }))
    .expect(200);

  const [match] = await fetchOpenMatches(await createTestUser(server));

  assert.equal(match.city, 'Madrid');
});

test('lists the match on Home', async () => {
  const { match } = await postOpenMatch();

  const { body } = await server.requestAs(await createTestUser(server)).get('/home');

  assert.equal(body.openMatches[0].id, match.id);
});

test("omits the caller's own open match", async () => {
  const { creator } = await postOpenMatch();

  assert.deepEqual(await fetchOpenMatches(creator), []);
});

for (const [description, profile] of [
  ['of another level', { level: 'semi_pro' }],
  ["outside the creator's radius", { city: 'Toledo', radiusKm: 200 }],
  ['with no coordinates', { city: 'Nowhere Village' }],
]) {
  test(`is neither listed for nor accepted by a player ${description}`, async () => {
    const { match } = await postOpenMatch();
    const user = await createTestUser(server, profile);

    assert.deepEqual(await fetchOpenMatches(user), []);
    await requestMatchAction(server, { user, match, action: 'accept' }).expect(404);
  });
}

test('is neither listed for nor accepted by a blocked player', async () => {
  const { creator, match } = await postOpenMatch();
  const user = await createTestUser(server);
  await createTestBlock(server, creator, user);

  assert.deepEqual(await fetchOpenMatches(user), []);
  await requestMatchAction(server, { user, match, action: 'accept' }).expect(404);
});

test('makes the accepting player the opponent and reveals the place', async () => {
  const { match } = await postOpenMatch();
  const user = await createTestUser(server);

  const { body } = await requestMatchAction(server, { user, match, action: 'accept' }).expect(200);

  assert.deepEqual(
    [body.state, body.opponentId, body.place],
    ['accepted', user.id, 'Parque Norte'],
  );
});

test('returns 409 OPEN_MATCH_TAKEN to all but one of 5 simultaneous acceptances', async () => {
  const { match } = await postOpenMatch();
  const users = await Promise.all(Array.from({ length: 5 }, () => createTestUser(server)));

  const responses = await Promise.all(
    users.map((user) => requestMatchAction(server, { user, match, action: 'accept' })),
  );

  const refusals = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
  assert.deepEqual(refusals, Array(4).fill('OPEN_MATCH_TAKEN'));
});

test('expires at scheduledAt', async () => {
  const { creator, match } = await postOpenMatch();
  const user = await createTestUser(server);

  server.clock.set(new Date(SATURDAY_10_00));

  assert.equal((await fetchMatch(server, { user: creator, match })).state, 'cancelled');
  assert.deepEqual(await fetchOpenMatches(user), []);
  await requestMatchAction(server, { user, match, action: 'accept' }).expect(409);
});

test('returns 422 INVALID_MATCH_TIME for an open match in the past', async () => {
  const creator = await createTestUser(server);
  const scheduledAt = '2030-01-06T09:00:00Z';

  const { body } = await requestInvitation(server, { creator, isOpen: true, scheduledAt });

  assert.equal(body.code, 'INVALID_MATCH_TIME');
});

test('returns 422 LOCATION_REQUIRED when the creator has no coordinates', async () => {
  const creator = await createTestUser(server, { city: 'Nowhere Village' });

  const { body } = await requestInvitation(server, { creator, isOpen: true }).expect(422);

  assert.equal(body.code, 'LOCATION_REQUIRED');
});
