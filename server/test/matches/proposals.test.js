import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestMatch,
  createTestPlayers,
  fetchMatch,
  listDeliveredPushes,
  requestMatchAction,
  requestProposal,
  requestProposalAction,
  SATURDAY_10_00,
  sendProposal,
} from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

const THURSDAY_19_00 = '2030-01-10T18:00:00.000Z';

/** The opponent proposes Thursday for a Saturday match. */
async function createMatchWithProposal(state = 'accepted') {
  const { creator, opponent } = await createTestPlayers(server);
  const match = await createTestMatch(server, { creator, opponent, state, place: 'Parque Norte' });
  const proposal = await sendProposal(server, {
    user: opponent,
    match,
    scheduledAt: THURSDAY_19_00,
  });
  const answerProposal = (user, action) =>
    requestProposalAction(server, { user, match, proposal, action });
  return { creator, opponent, match, proposal, answerProposal };
}

test('keeps the time of the match while a proposal is pending', async () => {
  const { creator, match } = await createMatchWithProposal();

  const { scheduledAt, proposal } = await fetchMatch(server, { user: creator, match });

  assert.deepEqual([scheduledAt, proposal.scheduledAt], [SATURDAY_10_00, THURSDAY_19_00]);
});

test('pushes a proposal with an action that accepts it', async () => {
  const { creator } = await createMatchWithProposal();
  const [push] = await listDeliveredPushes(server, creator);

  const { body } = await server.requestAs(creator).post(push.actions[0].path).expect(200);

  assert.equal(body.scheduledAt, THURSDAY_19_00);
});

test('accepting a counter-proposal also accepts the invitation', async () => {
  const { creator, answerProposal } = await createMatchWithProposal('invited');

  const { body } = await answerProposal(creator, 'accept').expect(200);

  assert.deepEqual(
    [body.state, body.scheduledAt, body.place, body.proposal],
    ['accepted', THURSDAY_19_00, 'Parque Norte', null],
  );
});

for (const [role, action] of [
  ['creator', 'decline'],
  ['opponent', 'withdraw'],
]) {
  test(`${action} removes the proposal and keeps the match`, async () => {
    const { answerProposal, ...players } = await createMatchWithProposal();

    const { body } = await answerProposal(players[role], action).expect(200);

    assert.deepEqual(
      [body.state, body.scheduledAt, body.proposal],
      ['accepted', SATURDAY_10_00, null],
    );
  });
}

for (const [role, action, expectedStatus] of [
  ['opponent', 'accept', 409],
  ['opponent', 'decline', 409],
  ['creator', 'withdraw', 409],
  ['nonParticipant', 'accept', 404],
  ['nonParticipant', 'decline', 404],
  ['nonParticipant', 'withdraw', 404],
]) {
  test(`returns ${expectedStatus} to ${action} of the opponent's proposal by the ${role}`, async () => {
    const { answerProposal, ...players } = await createMatchWithProposal();
    const user = players[role] ?? (await createTestUser(server));

    await answerProposal(user, action).expect(expectedStatus);
  });
}

test('returns 409 PROPOSAL_CHANGED when the proposal was replaced', async () => {
  const { creator, opponent, match, answerProposal } = await createMatchWithProposal();
  await sendProposal(server, { user: opponent, match, place: 'Casa de Campo' });

  const { body } = await answerProposal(creator, 'accept').expect(409);

  assert.equal(body.code, 'PROPOSAL_CHANGED');
});

test('refuses to accept a proposal whose time has passed', async () => {
  const { creator, answerProposal } = await createMatchWithProposal();
  server.clock.set(new Date(THURSDAY_19_00));

  await answerProposal(creator, 'accept').expect(409);
});

test('refuses to accept a proposal of a cancelled match', async () => {
  const { creator, opponent, match, answerProposal } = await createMatchWithProposal();
  await requestMatchAction(server, { user: opponent, match, action: 'cancel' }).expect(200);

  await answerProposal(creator, 'accept').expect(409);
});

test("accepting the invitation withdraws the invited player's counter-proposal", async () => {
  const { opponent, match } = await createMatchWithProposal('invited');

  const { body } = await requestMatchAction(server, { user: opponent, match, action: 'accept' });

  assert.deepEqual([body.scheduledAt, body.proposal], [SATURDAY_10_00, null]);
});

for (const [changes, expectedCode] of [
  [{ scheduledAt: SATURDAY_10_00, place: ' Parque Norte' }, 'PROPOSAL_UNCHANGED'],
  [{ scheduledAt: '2030-01-06T09:00:00Z' }, 'INVALID_MATCH_TIME'],
]) {
  test(`returns 422 ${expectedCode} for ${JSON.stringify(changes)}`, async () => {
    const { creator, match } = await createMatchWithProposal();

    const { body } = await requestProposal(server, { user: creator, match, ...changes }).expect(
      422,
    );

    assert.equal(body.code, expectedCode);
  });
}

test('returns 429 after 5 declined proposals to one player', async () => {
  const { creator, opponent } = await createTestPlayers(server);
  const match = await createTestMatch(server, { creator, opponent });
  const proposalParams = { user: opponent, match, scheduledAt: THURSDAY_19_00 };
  for (let index = 0; index < 5; index += 1) {
    const proposal = await sendProposal(server, proposalParams);
    await requestProposalAction(server, { user: creator, match, proposal, action: 'decline' });
  }

  const { body } = await requestProposal(server, proposalParams).expect(429);

  assert.equal(body.code, 'DAILY_PROPOSAL_LIMIT_REACHED');
});
