import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import {
  createTestMatch,
  createTestPlayers,
  fetchMatch,
  sendInvitation,
  sendProposal,
} from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

const listIds = (matches) => matches.map(({ id }) => id);

async function fetchMatchPage(user, query) {
  return (await server.requestAs(user).get('/matches').query(query).expect(200)).body;
}

async function fetchHomeSectionIds(user, section) {
  return listIds((await server.requestAs(user).get('/home').expect(200)).body[section]);
}

describe('GET /matches', () => {
  const STATES_BY_TAB = {
    invitations: ['invited'],
    upcoming: ['accepted'],
    past: ['disputed', 'pending_validation', 'played', 'validated'],
  };

  for (const [tab, expectedStates] of Object.entries(STATES_BY_TAB)) {
    test(`lists ${expectedStates.join(', ')} under ${tab}`, async () => {
      const players = await createTestPlayers(server);
      for (const state of [...Object.values(STATES_BY_TAB).flat(), 'declined', 'cancelled']) {
        await createTestMatch(server, { ...players, state });
      }

      const { items } = await fetchMatchPage(players.opponent, { tab });

      assert.deepEqual(items.map(({ state }) => state).sort(), expectedStates);
    });
  }

  for (const [tab, days] of Object.entries({
    upcoming: ['10', '11', '12'],
    past: ['06', '05', '04'],
  })) {
    test(`pages ${tab} in time order across sent and received matches`, async () => {
      const { creator, opponent } = await createTestPlayers(server);
      const matches = [];
      for (const [index, day] of days.entries()) {
        const players =
          index % 2 ? { creator, opponent } : { creator: opponent, opponent: creator };
        const scheduledAt = `2030-01-${day}T09:00:00Z`;
        matches.push(await createTestMatch(server, { ...players, scheduledAt }));
      }

      const firstPage = await fetchMatchPage(creator, { tab, limit: 2 });
      const lastPage = await fetchMatchPage(creator, {
        tab,
        limit: 2,
        cursor: firstPage.nextCursor,
      });

      assert.deepEqual(listIds([...firstPage.items, ...lastPage.items]), listIds(matches));
      assert.equal(lastPage.nextCursor, null);
    });
  }

  test('omits an expired invitation before its job has run', async () => {
    const creator = await createTestUser(server);
    await sendInvitation(server, { creator });
    server.clock.advance(7 * DAY_MS);

    assert.deepEqual((await fetchMatchPage(creator, { tab: 'invitations' })).items, []);
  });
});

describe('GET /home', () => {
  test('lists an invitation only for the invited player', async () => {
    const { creator, opponent } = await createTestPlayers(server);
    const match = await sendInvitation(server, { creator, opponent });

    assert.deepEqual(await fetchHomeSectionIds(opponent, 'invitations'), [match.id]);
    assert.deepEqual(await fetchHomeSectionIds(creator, 'invitations'), []);
  });

  test('counts the invitations that exceed the section size', async () => {
    const { creator, opponent } = await createTestPlayers(server);
    for (let index = 0; index < 7; index += 1) {
      await createTestMatch(server, { creator, opponent, state: 'invited' });
    }

    const { body } = await server.requestAs(opponent).get('/home').expect(200);

    assert.equal(body.invitationCount, 7);
  });

  test('moves an invitation to its creator after a counter-proposal', async () => {
    const { creator, opponent } = await createTestPlayers(server);
    const match = await sendInvitation(server, { creator, opponent });

    await sendProposal(server, { user: opponent, match, place: 'Casa de Campo' });

    assert.deepEqual(await fetchHomeSectionIds(opponent, 'invitations'), []);
    assert.deepEqual(await fetchHomeSectionIds(creator, 'invitations'), [match.id]);
  });

  for (const [state, section] of [
    ['accepted', 'upcomingMatches'],
    ['played', 'missingResults'],
    ['disputed', 'missingResults'],
  ]) {
    test(`lists a match in state ${state} under ${section}`, async () => {
      const players = await createTestPlayers(server);
      const match = await createTestMatch(server, { ...players, state });

      assert.deepEqual(await fetchHomeSectionIds(players.creator, section), [match.id]);
    });
  }

  test('lists a submitted result only for the player who must validate it', async () => {
    const { creator, opponent } = await createTestPlayers(server);
    const match = await createTestMatch(server, { creator, opponent, state: 'played' });
    const sets = [
      { a: 6, b: 1 },
      { a: 6, b: 2 },
    ];

    await server.requestAs(creator).post(`/matches/${match.id}/result`).send({ sets }).expect(200);

    assert.deepEqual(await fetchHomeSectionIds(opponent, 'resultsToValidate'), [match.id]);
    assert.deepEqual(await fetchHomeSectionIds(creator, 'resultsToValidate'), []);
  });
});

describe('clash', () => {
  /** The invitation is at 09:00Z, and its opponent has an accepted match at `scheduledAt`. */
  async function createInvitationAndMatch(scheduledAt) {
    const { creator, opponent } = await createTestPlayers(server);
    const thirdPlayer = await createTestUser(server);
    const otherMatch = await createTestMatch(server, {
      creator: thirdPlayer,
      opponent,
      scheduledAt,
    });
    const match = await sendInvitation(server, { creator, opponent });
    return { creator, opponent, match, otherMatch };
  }

  test("names the invited player's match that is less than 2 hours away", async () => {
    const { opponent, match, otherMatch } = await createInvitationAndMatch('2030-01-12T10:59:00Z');

    const { clash } = await fetchMatch(server, { user: opponent, match });

    assert.equal(clash.matchId, otherMatch.id);
  });

  test('is null when the other match is 2 hours away', async () => {
    const { opponent, match } = await createInvitationAndMatch('2030-01-12T11:00:00Z');

    assert.equal((await fetchMatch(server, { user: opponent, match })).clash, null);
  });

  test('is hidden from the creator', async () => {
    const { creator, match } = await createInvitationAndMatch('2030-01-12T09:00:00Z');

    assert.equal((await fetchMatch(server, { user: creator, match })).clash, null);
  });

  test('uses the proposed time for the recipient of a proposal', async () => {
    const scheduledAt = '2030-01-15T18:00:00Z';
    const { creator, opponent, match, otherMatch } = await createInvitationAndMatch(scheduledAt);
    await sendProposal(server, { user: creator, match, scheduledAt });

    const { clash } = await fetchMatch(server, { user: opponent, match });

    assert.equal(clash.matchId, otherMatch.id);
  });
});
