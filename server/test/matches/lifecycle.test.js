import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import {
  cancelFutureMatches,
  cancelMatchesBetween,
  deleteUserMatchData,
} from '../../src/workflows/closeMatch.js';
import {
  createTestMatch,
  createTestPlayers,
  fetchMatch,
  listDeliveredPushes,
  requestMatchAction,
  SATURDAY_10_00,
  sendInvitation,
} from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createInvitation() {
  const players = await createTestPlayers(server);
  return { ...players, match: await sendInvitation(server, players) };
}

function setClockAfterStart(offsetMs) {
  server.clock.set(new Date(Date.parse(SATURDAY_10_00) + offsetMs));
}

describe('answering an invitation', () => {
  for (const [action, expectedState, expectedTitle] of [
    ['accept', 'accepted', 'Bruno Gil accepted your invitation'],
    ['decline', 'declined', 'Bruno Gil declined your invitation'],
  ]) {
    test(`${action} sets state ${expectedState} and notifies the creator`, async () => {
      const { creator, opponent, match } = await createInvitation();

      const { body } = await requestMatchAction(server, { user: opponent, match, action });

      assert.equal(body.state, expectedState);
      assert.equal((await listDeliveredPushes(server, creator))[0].title, expectedTitle);
    });
  }

  test('marks the invitation notification as read', async () => {
    const { opponent, match } = await createInvitation();

    await requestMatchAction(server, { user: opponent, match, action: 'accept' });

    const { body } = await server.requestAs(opponent).get('/home').expect(200);
    assert.equal(body.unreadNotificationCount, 0);
  });

  test('records the levels at acceptance', async () => {
    const { creator, opponent, match } = await createInvitation();
    await server.db('users').where({ id: creator.id }).update({ level: 'pro' });

    await requestMatchAction(server, { user: opponent, match, action: 'accept' });

    const row = await server.db('matches').first('creatorLevel', 'opponentLevel');
    assert.deepEqual(row, { creatorLevel: 'pro', opponentLevel: 'amateur' });
  });

  test('applies only one of a simultaneous accept and decline', async () => {
    const { opponent, match } = await createInvitation();

    const responses = await Promise.all(
      ['accept', 'decline'].map((action) =>
        requestMatchAction(server, { user: opponent, match, action }),
      ),
    );

    const refusals = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
    assert.deepEqual(refusals, ['INVALID_MATCH_STATE']);
  });
});

test('cancelling an accepted match notifies the other player', async () => {
  const { creator, opponent } = await createTestPlayers(server);
  const match = await createTestMatch(server, { creator, opponent });

  await requestMatchAction(server, { user: opponent, match, action: 'cancel' }).expect(200);

  const [push] = await listDeliveredPushes(server, creator);
  assert.equal(push.title, 'Bruno Gil cancelled the match');
});

describe('state over time', () => {
  test('an accepted match reads as played from scheduledAt, with no job', async () => {
    const { creator: user, opponent } = await createTestPlayers(server);
    const match = await createTestMatch(server, { creator: user, opponent });

    setClockAfterStart(-1);
    assert.equal((await fetchMatch(server, { user, match })).state, 'accepted');
    setClockAfterStart(0);
    assert.equal((await fetchMatch(server, { user, match })).state, 'played');
  });

  test('an invitation accepted after its time is played', async () => {
    const { opponent, match } = await createInvitation();
    setClockAfterStart(7 * DAY_MS - 1);

    const { body } = await requestMatchAction(server, { user: opponent, match, action: 'accept' });

    assert.equal(body.state, 'played');
  });

  test('a direct invitation reads as cancelled 7 days after scheduledAt, with no job', async () => {
    const { opponent, match } = await createInvitation();
    setClockAfterStart(7 * DAY_MS);

    const { state, isExpired, allowedActions } = await fetchMatch(server, {
      user: opponent,
      match,
    });

    assert.deepEqual([state, isExpired, allowedActions], ['cancelled', true, ['comment']]);
  });

  test('the expiry job notifies the creator', async () => {
    const { creator } = await createInvitation();
    setClockAfterStart(7 * DAY_MS);

    const [push] = await listDeliveredPushes(server, creator);

    assert.equal(push.title, 'Your invitation expired');
  });

  test('the expiry job leaves an accepted match unchanged', async () => {
    const { opponent, match } = await createInvitation();
    await requestMatchAction(server, { user: opponent, match, action: 'accept' });
    setClockAfterStart(7 * DAY_MS);

    await server.runDueJobs();

    assert.equal((await fetchMatch(server, { user: opponent, match })).state, 'played');
  });
});

describe('cancelMatchesBetween', () => {
  const expectedStates = { invited: 'cancelled', accepted: 'cancelled', played: 'played' };

  for (const [state, expectedState] of Object.entries(expectedStates)) {
    test(`leaves a match in state ${state} as ${expectedState}`, async () => {
      const { creator, opponent } = await createTestPlayers(server);
      const match = await createTestMatch(server, { creator, opponent, state });

      await cancelMatchesBetween(server.context, { userId: opponent.id, otherUserId: creator.id });

      assert.equal((await fetchMatch(server, { user: creator, match })).state, expectedState);
    });
  }
});

test('cancelFutureMatches also cancels a link invitation', async () => {
  const { creator } = await createTestPlayers(server);
  const match = await sendInvitation(server, { creator });

  await cancelFutureMatches(server.context, { userId: creator.id });

  assert.equal((await fetchMatch(server, { user: creator, match })).state, 'cancelled');
});

describe('deleteUserMatchData', () => {
  const expectedStates = {
    invited: 'cancelled',
    accepted: 'cancelled',
    played: 'cancelled',
    pending_validation: 'pending_validation',
    disputed: 'disputed',
  };

  async function fetchMatchAfterDeletion(fields) {
    const { creator, opponent } = await createTestPlayers(server);
    const match = await createTestMatch(server, { creator, opponent, ...fields });
    await deleteUserMatchData(server.context, { userId: creator.id });
    return fetchMatch(server, { user: opponent, match });
  }

  for (const [state, expectedState] of Object.entries(expectedStates)) {
    test(`leaves a match in state ${state} as ${expectedState}`, async () => {
      assert.equal((await fetchMatchAfterDeletion({ state })).state, expectedState);
    });
  }

  test("removes the player's notes", async () => {
    const match = await fetchMatchAfterDeletion({ state: 'validated', note: 'Call me' });

    assert.equal(match.note, null);
  });
});
