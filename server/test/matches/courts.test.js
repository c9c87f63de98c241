import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createTestBooking,
  createTestClubWithCourt,
  fetchSlot,
  getMadridInstant,
} from '../support/bookingFixtures.js';
import {
  fetchMatch,
  listDeliveredPushes,
  requestInvitation,
  requestMatchAction,
  requestProposalAction,
  sendInvitation,
  sendProposal,
} from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

const SLOT_START = getMadridInstant('10:00');
const CUTOFF = getMadridInstant('08:00');

async function createClubAndPlayers() {
  const { club, court, admin, member: creator } = await createTestClubWithCourt(server);
  const opponent = await createTestUser(server);
  const fetchSlotStatus = async () => (await fetchSlot(server, { court, user: creator })).status;
  const invitation = { creator, opponent, scheduledAt: SLOT_START };
  return { club, court, admin, creator, opponent, invitation, fetchSlotStatus };
}

async function createMatchWithNewBooking() {
  const fixture = await createClubAndPlayers();
  const match = await sendInvitation(server, { ...fixture.invitation, courtId: fixture.court.id });
  return { ...fixture, match };
}

async function createMatchWithEarlierBooking() {
  const fixture = await createClubAndPlayers();
  const booking = await createTestBooking(server, { court: fixture.court, user: fixture.creator });
  const match = await sendInvitation(server, { ...fixture.invitation, bookingId: booking.id });
  return { ...fixture, match };
}

describe('POST /matches with courtId', () => {
  test('books the court and names it as the place', async () => {
    const { club, match, fetchSlotStatus } = await createMatchWithNewBooking();

    assert.equal(match.place, `${club.name} · Court 1`);
    assert.equal(await fetchSlotStatus(), 'mine');
  });

  test('creates no match when the slot is taken', async () => {
    const { court, admin, invitation } = await createClubAndPlayers();
    await createTestBooking(server, { court, user: admin });

    const { body } = await requestInvitation(server, { ...invitation, courtId: court.id });

    assert.equal(body.code, 'SLOT_TAKEN');
    assert.deepEqual(await server.db('matches'), []);
  });

  test('creates no booking when the invitation is refused', async () => {
    const { court, opponent, invitation, fetchSlotStatus } = await createClubAndPlayers();
    await server.db('users').where({ id: opponent.id }).update({ status: 'suspended' });

    await requestInvitation(server, { ...invitation, courtId: court.id }).expect(404);

    assert.equal(await fetchSlotStatus(), 'free');
  });

  test('returns the same booking to a retry with the same Idempotency-Key', async () => {
    const { court, invitation } = await createClubAndPlayers();
    const sendRequest = () =>
      requestInvitation(server, { ...invitation, courtId: court.id })
        .set('Idempotency-Key', 'request-1')
        .expect(201);

    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

    assert.equal(second.body.bookingId, first.body.bookingId);
  });
});

describe('a booking made with the match', () => {
  for (const [role, action] of [
    ['opponent', 'decline'],
    ['creator', 'cancel'],
  ]) {
    test(`is released on ${action}`, async () => {
      const { match, fetchSlotStatus, ...players } = await createMatchWithNewBooking();

      await requestMatchAction(server, { user: players[role], match, action }).expect(200);

      assert.equal(await fetchSlotStatus(), 'free');
    });
  }

  test('stays when the match is cancelled after the cutoff', async () => {
    const { opponent: user, match, fetchSlotStatus } = await createMatchWithNewBooking();
    await requestMatchAction(server, { user, match, action: 'accept' });
    server.clock.set(getMadridInstant('08:01'));

    await requestMatchAction(server, { user, match, action: 'cancel' }).expect(200);

    assert.equal(await fetchSlotStatus(), 'mine');
  });

  test('is released when the invitation is unanswered at the cutoff', async () => {
    const { creator, match, fetchSlotStatus } = await createMatchWithNewBooking();
    server.clock.set(getMadridInstant('08:01'));

    await server.runDueJobs();

    const { state, place } = await fetchMatch(server, { user: creator, match });
    assert.deepEqual([state, place, await fetchSlotStatus()], ['invited', null, 'free']);
  });

  test('stays at the cutoff when the invitation was accepted', async () => {
    const { opponent, match, fetchSlotStatus } = await createMatchWithNewBooking();
    await requestMatchAction(server, { user: opponent, match, action: 'accept' });
    server.clock.set(CUTOFF);

    await server.runDueJobs();

    assert.equal(await fetchSlotStatus(), 'mine');
  });

  async function proposeTime(time) {
    const { creator, opponent, match, ...fixture } = await createMatchWithNewBooking();
    const scheduledAt = getMadridInstant(time);
    const proposal = await sendProposal(server, { user: opponent, match, scheduledAt });
    const acceptProposal = () =>
      requestProposalAction(server, { user: creator, match, proposal, action: 'accept' });
    return { ...fixture, creator, match, acceptProposal };
  }

  test('stays while a proposal is pending', async () => {
    const { fetchSlotStatus } = await proposeTime('18:00');

    assert.equal(await fetchSlotStatus(), 'mine');
  });

  test('is released when the match moves, and the place becomes the club', async () => {
    const { club, acceptProposal, fetchSlotStatus } = await proposeTime('18:00');

    const { body } = await acceptProposal().expect(200);

    assert.deepEqual([body.place, body.bookingId], [club.name, null]);
    assert.equal(await fetchSlotStatus(), 'free');
  });

  test('stays when the match moves within the slot', async () => {
    const { acceptProposal, fetchSlotStatus } = await proposeTime('10:15');

    await acceptProposal().expect(200);

    assert.equal(await fetchSlotStatus(), 'mine');
  });

  test('does not return as the place through a proposal sent before its cancellation', async () => {
    const { creator, match, acceptProposal } = await proposeTime('10:15');
    await server.requestAs(creator).post(`/bookings/${match.bookingId}/cancel`).expect(200);

    const { body } = await acceptProposal().expect(200);

    assert.equal(body.place, null);
  });
});

describe('a booking made beforehand', () => {
  test('can serve another match after a decline', async () => {
    const { opponent, match, invitation } = await createMatchWithEarlierBooking();

    await requestMatchAction(server, { user: opponent, match, action: 'decline' });

    await requestInvitation(server, { ...invitation, bookingId: match.bookingId }).expect(201);
  });

  test('serves only one match at a time', async () => {
    const { match, invitation } = await createMatchWithEarlierBooking();

    const { body } = await requestInvitation(server, { ...invitation, bookingId: match.bookingId });

    assert.equal(body.code, 'BOOKING_IN_USE');
  });

  for (const [description, role, scheduledAt] of [
    ["is another member's", 'admin', SLOT_START],
    ['does not cover scheduledAt', 'creator', getMadridInstant('11:00')],
  ]) {
    test(`is refused when it ${description}`, async () => {
      const { court, invitation, ...users } = await createClubAndPlayers();
      const { id: bookingId } = await createTestBooking(server, { court, user: users[role] });

      const { body } = await requestInvitation(server, { ...invitation, bookingId, scheduledAt });

      assert.equal(body.code, 'BOOKING_NOT_USABLE');
    });
  }

  test('clears the place and notifies the opponent when it is cancelled', async () => {
    const { creator, opponent, match } = await createMatchWithEarlierBooking();

    await server.requestAs(creator).post(`/bookings/${match.bookingId}/cancel`).expect(200);

    assert.equal((await fetchMatch(server, { user: opponent, match })).place, null);
    const pushes = await listDeliveredPushes(server, opponent);
    assert.ok(pushes.some(({ type }) => type === 'matchCourtCancelled'));
  });
});
