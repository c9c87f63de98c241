import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import {
  createTestMatch,
  createTestPlayers,
  listDeliveredPushes,
  requestInvitation,
  requestMatchAction,
  sendInvitation,
} from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestBlock, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

describe('POST /matches', () => {
  test('creates a direct invitation with no invite code', async () => {
    const players = await createTestPlayers(server);

    const match = await sendInvitation(server, players);

    assert.equal(match.state, 'invited');
    assert.equal(match.opponent.displayName, 'Bruno Gil');
    assert.equal(match.inviteCode, null);
  });

  test('emits an invitation event to the opponent', async () => {
    const players = await createTestPlayers(server);

    const match = await sendInvitation(server, players);

    const events = server.listSocketEvents(players.opponent);
    assert.deepEqual(events.find(({ event }) => event === 'invitation').payload, {
      matchId: match.id,
    });
  });

  test("pushes the invitation in the opponent's locale, with an accept action", async () => {
    const creator = await createTestUser(server, { displayName: 'Ana Soler' });
    const opponent = await createTestUser(server, { locale: 'es' });
    const match = await sendInvitation(server, { creator, opponent });

    const [push] = await listDeliveredPushes(server, opponent);

    assert.equal(push.title, 'Ana Soler te reta a un partido');
    assert.match(push.body, /10:00 · Lugar por decidir$/);
    assert.equal(push.link, `/m/${match.id}`);
    assert.equal(push.actions[0].path, `/matches/${match.id}/accept`);
  });

  test('trims the place and stores a blank note as null', async () => {
    const players = await createTestPlayers(server);

    const match = await sendInvitation(server, {
      ...players,
      place: ' Parque   Norte ',
      note: ' ',
    });

    assert.deepEqual([match.place, match.note], ['Parque Norte', null]);
  });

  for (const [description, scheduledAt, expectedStatus] of [
    ['exactly 7 days ago', '2029-12-31T09:00:00Z', 201],
    ['more than 7 days ago', '2029-12-31T08:59:59Z', 422],
    ['exactly a year ahead', '2031-01-07T09:00:00Z', 201],
    ['more than a year ahead', '2031-01-07T09:00:01Z', 422],
    ['31 February', '2030-02-31T09:00:00Z', 400],
  ]) {
    test(`returns ${expectedStatus} when scheduledAt is ${description}`, async () => {
      const players = await createTestPlayers(server);

      await requestInvitation(server, { ...players, scheduledAt }).expect(expectedStatus);
    });
  }

  for (const [field, maxLength] of Object.entries({ place: 120, note: 300 })) {
    test(`limits ${field} to ${maxLength} code points`, async () => {
      const players = await createTestPlayers(server);

      await requestInvitation(server, { ...players, [field]: '🎾'.repeat(maxLength) }).expect(201);
      await requestInvitation(server, { ...players, [field]: 'a'.repeat(maxLength + 1) }).expect(
        400,
      );
    });
  }

  test('returns 422 CANNOT_INVITE_SELF when opponentId is the caller', async () => {
    const creator = await createTestUser(server);

    const { body } = await requestInvitation(server, { creator, opponent: creator }).expect(422);

    assert.equal(body.code, 'CANNOT_INVITE_SELF');
  });

  test('returns 404 in both directions of a block', async () => {
    const { creator, opponent } = await createTestPlayers(server);
    await createTestBlock(server, opponent, creator);

    await requestInvitation(server, { creator, opponent }).expect(404);
    await requestInvitation(server, { creator: opponent, opponent: creator }).expect(404);
  });

  test('returns 400 when opponentId is combined with isOpen', async () => {
    const players = await createTestPlayers(server);

    await requestInvitation(server, { ...players, isOpen: true }).expect(400);
  });
});

describe('Idempotency-Key', () => {
  const sendWithKey = (players, key) =>
    requestInvitation(server, players).set('Idempotency-Key', key).expect(201);

  test('creates one match and one push for concurrent requests with one key', async () => {
    const players = await createTestPlayers(server);

    const responses = await Promise.all([1, 2, 3, 4].map(() => sendWithKey(players, 'request-1')));

    assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
    assert.equal((await listDeliveredPushes(server, players.opponent)).length, 1);
  });

  test('scopes a key to its sender', async () => {
    const { creator, opponent } = await createTestPlayers(server);

    const first = await sendWithKey({ creator }, 'request-1');
    const second = await sendWithKey({ creator: opponent }, 'request-1');

    assert.notEqual(first.body.id, second.body.id);
  });
});

describe('invitation limits', () => {
  async function refuseFiveInvitations({ creator, opponent }) {
    for (const action of ['decline', 'cancel', 'decline', 'cancel', 'decline']) {
      const match = await sendInvitation(server, { creator, opponent });
      const user = action === 'decline' ? opponent : creator;
      await requestMatchAction(server, { user, match, action }).expect(200);
    }
  }

  test('allows 50 unanswered invitations, also under concurrent requests', async () => {
    const players = await createTestPlayers(server);
    for (let index = 0; index < 48; index += 1) {
      await createTestMatch(server, { ...players, state: 'invited' });
    }

    const responses = await Promise.all([1, 2, 3, 4].map(() => requestInvitation(server, players)));

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 201, 409, 409]);
  });

  test('returns 429 after 5 declined or withdrawn invitations to one player', async () => {
    const players = await createTestPlayers(server);
    await refuseFiveInvitations(players);

    const { body } = await requestInvitation(server, players).expect(429);

    assert.deepEqual([body.code, body.limit], ['DAILY_INVITATION_LIMIT_REACHED', 5]);
  });

  test('allows another invitation a day after the refusals', async () => {
    const players = await createTestPlayers(server);
    await refuseFiveInvitations(players);

    server.clock.advance(DAY_MS);

    await requestInvitation(server, players).expect(201);
  });
});
