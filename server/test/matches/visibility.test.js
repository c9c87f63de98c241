import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestMatch, createTestPlayers, fetchMatch } from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestBlock, createTestFriendship, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function createMatchWithViewers(state) {
  const players = await createTestPlayers(server);
  const friend = await createTestUser(server);
  await createTestFriendship(server, friend, players.opponent);
  const match = await createTestMatch(server, {
    ...players,
    state,
    place: 'Parque Norte',
    note: 'Bring balls',
  });
  return { ...players, friend, nonFriend: await createTestUser(server), match };
}

const EXPECTED_STATUSES_BY_STATE = {
  invited: { friend: 404, nonFriend: 404 },
  declined: { friend: 404, nonFriend: 404 },
  cancelled: { friend: 404, nonFriend: 404 },
  accepted: { friend: 200, nonFriend: 404 },
  played: { friend: 200, nonFriend: 404 },
  pending_validation: { friend: 200, nonFriend: 404 },
  disputed: { friend: 200, nonFriend: 404 },
  validated: { friend: 200, nonFriend: 200 },
};

for (const [state, statusByRole] of Object.entries(EXPECTED_STATUSES_BY_STATE)) {
  for (const [role, expectedStatus] of Object.entries(statusByRole)) {
    test(`returns ${expectedStatus} to a ${role} for a match in state ${state}`, async () => {
      const { match, ...viewers } = await createMatchWithViewers(state);

      await server.requestAs(viewers[role]).get(`/matches/${match.id}`).expect(expectedStatus);
    });
  }
}

for (const [role, expectedFields] of Object.entries({
  opponent: ['Parque Norte', 'Bring balls'],
  friend: [null, null],
  nonFriend: [null, null],
})) {
  test(`returns place and note as ${JSON.stringify(expectedFields)} to the ${role}`, async () => {
    const { match, ...viewers } = await createMatchWithViewers('validated');

    const { place, note } = await fetchMatch(server, { user: viewers[role], match });

    assert.deepEqual([place, note], expectedFields);
  });
}

for (const [state, role, canComment] of [
  ['invited', 'creator', true],
  ['invited', 'opponent', true],
  ['validated', 'friend', true],
  ['validated', 'nonFriend', false],
]) {
  test(`${canComment ? 'allows' : 'omits'} comment for the ${role} in state ${state}`, async () => {
    const { match, ...viewers } = await createMatchWithViewers(state);

    const { allowedActions } = await fetchMatch(server, { user: viewers[role], match });

    assert.equal(allowedActions.includes('comment'), canComment);
  });
}

test('hides a match from a third party whom one of its players blocked', async () => {
  const { match, creator, friend } = await createMatchWithViewers('validated');
  await createTestBlock(server, creator, friend);

  await server.requestAs(friend).get(`/matches/${match.id}`).expect(404);
});

test('the public match page shows no detail of the match', async () => {
  const { match } = await createMatchWithViewers('accepted');

  const { text } = await server.request.get(`/m/${match.id}`).expect(200);

  assert.ok(text.includes(`volea://m/${match.id}`));
  assert.doesNotMatch(text, /Ana Soler|Parque Norte/);
});
