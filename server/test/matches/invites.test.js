import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '../../src/utils/dates.js';
import { createTestClub } from '../support/clubFixtures.js';
import { fetchMatch, requestMatchAction, sendInvitation } from '../support/matchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestAccount, createTestBlock, createTestUser } from '../support/userFixtures.js';

const server = setUpTestServer();

async function createLinkInvitation({ displayName = 'Ana Soler', ...fields } = {}) {
  const creator = await createTestUser(server, { displayName });
  const match = await sendInvitation(server, { creator, place: 'Parque Norte', ...fields });
  return { creator, match, code: match.inviteCode };
}

function requestAcceptance(user, code) {
  return server.requestAs(user).post(`/invites/${code}/accept`);
}

describe('a valid invite code', () => {
  test('has 10 Crockford base32 characters and a public URL', async () => {
    const { match, code } = await createLinkInvitation();

    assert.match(code, /^[0-9A-HJKMNP-TV-Z]{10}$/);
    assert.equal(match.inviteUrl, `${server.context.config.publicUrl}/i/${code}`);
  });

  test('previews the invitation without sign-in', async () => {
    const { code } = await createLinkInvitation();

    const { body } = await server.request.get(`/invites/${code}`).expect(200);

    assert.deepEqual([body.creator.displayName, body.place], ['Ana Soler', 'Parque Norte']);
  });

  test('is read regardless of case, spaces and hyphens', async () => {
    const { code } = await createLinkInvitation();
    const typedCode = ` ${code.slice(0, 5)} - ${code.slice(5)}`.toLowerCase();

    const { body } = await server.request.get(`/invites/${encodeURIComponent(typedCode)}`);

    assert.equal(body.code, code);
  });

  test('is not consumed by the preview or the page', async () => {
    const { code } = await createLinkInvitation();
    const user = await createTestUser(server);
    await server.requestAs(user).get(`/invites/${code}`).expect(200);
    await server.request.get(`/i/${code}`).expect(200);

    await requestAcceptance(user, code).expect(200);
  });

  test('binds the accepting player as the opponent', async () => {
    const { creator, match, code } = await createLinkInvitation();
    const user = await createTestUser(server);

    await requestAcceptance(user, code).expect(200);

    const { state, opponentId, inviteCode } = await fetchMatch(server, { user: creator, match });
    assert.deepEqual([state, opponentId, inviteCode], ['accepted', user.id, null]);
  });

  test('can be accepted after the match was played', async () => {
    const { code } = await createLinkInvitation();
    server.clock.advance(7 * DAY_MS - 1);

    const { body } = await requestAcceptance(await createTestUser(server), code).expect(200);

    assert.equal(body.state, 'played');
  });

  test('is accepted by exactly one of 20 simultaneous players', async () => {
    const { code } = await createLinkInvitation();
    const users = await Promise.all(Array.from({ length: 20 }, () => createTestUser(server)));

    const responses = await Promise.all(users.map((user) => requestAcceptance(user, code)));

    const refusals = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
    assert.deepEqual(refusals, Array(19).fill('INVITE_ALREADY_USED'));
  });

  test('returns OWN_INVITE with matchId to its creator', async () => {
    const { creator, match, code } = await createLinkInvitation();

    const { body } = await requestAcceptance(creator, code).expect(409);

    assert.deepEqual([body.code, body.matchId], ['OWN_INVITE', match.id]);
  });

  test('reads as unknown for a blocked player', async () => {
    const { creator, code } = await createLinkInvitation();
    const user = await createTestUser(server);
    await createTestBlock(server, creator, user);

    await requestAcceptance(user, code).expect(404);
  });
});

const UNUSABLE_CODES = {
  INVITE_NOT_FOUND: {
    expectedStatus: 404,
    expectedPageText: 'We can’t find this invitation',
    invalidateCode: () => server.db('matches').update({ inviteCode: null }),
  },
  INVITE_EXPIRED: {
    expectedStatus: 410,
    expectedPageText: 'This invitation has expired',
    invalidateCode: () => server.clock.advance(7 * DAY_MS),
  },
  INVITE_CANCELLED: {
    expectedStatus: 410,
    expectedPageText: 'This invitation was cancelled',
    invalidateCode: ({ creator, match }) =>
      requestMatchAction(server, { user: creator, match, action: 'cancel' }),
  },
  INVITE_ALREADY_USED: {
    expectedStatus: 409,
    expectedPageText: 'This invitation is already taken',
    invalidateCode: async ({ code }) => requestAcceptance(await createTestUser(server), code),
  },
};

for (const [problemCode, testCase] of Object.entries(UNUSABLE_CODES)) {
  describe(problemCode, () => {
    async function createUnusableCode() {
      const invitation = await createLinkInvitation();
      await testCase.invalidateCode(invitation);
      return invitation.code;
    }

    test('is returned by the preview, without matchId', async () => {
      const { status, body } = await server.request.get(`/invites/${await createUnusableCode()}`);

      assert.deepEqual([status, body.code], [testCase.expectedStatus, problemCode]);
      assert.equal(body.matchId, undefined);
    });

    test('is returned on acceptance', async () => {
      const code = await createUnusableCode();

      const { body } = await requestAcceptance(await createTestUser(server), code);

      assert.equal(body.code, problemCode);
    });

    test('has its own page, without the place', async () => {
      const { text } = await server.request.get(`/i/${await createUnusableCode()}`);

      assert.ok(text.includes(testCase.expectedPageText));
      assert.ok(!text.includes('Parque Norte'));
    });
  });
}

describe('GET /i/:code', () => {
  test('has link-preview tags, the app link and the typeable code', async () => {
    const { code } = await createLinkInvitation();

    const { text } = await server.request.get(`/i/${code}`).expect(200);

    assert.match(text, /property="og:title" content="Ana Soler invites you to play tennis/);
    assert.match(text, /property="og:description" content="Sat 12 Jan, 10:00 · Parque Norte"/);
    assert.ok(text.includes(`volea://i/${code}`));
    assert.ok(text.includes(`${code.slice(0, 5)}-${code.slice(5)}`));
  });

  test('follows Accept-Language', async () => {
    const { code } = await createLinkInvitation();

    const { text } = await server.request.get(`/i/${code}`).set('Accept-Language', 'es-ES');

    assert.ok(text.includes('Ana Soler te invita a jugar al tenis'));
  });

  test('escapes markup in the name, place and note', async () => {
    const { code } = await createLinkInvitation({
      displayName: '<b>Ana</b>',
      place: '"><i>Norte</i>',
      note: '<u>Hi</u>',
    });

    const { text } = await server.request.get(`/i/${code}`).expect(200);

    assert.doesNotMatch(text, /<b>Ana|<i>Norte|<u>Hi/);
    assert.ok(text.includes('&quot;&gt;&lt;i&gt;Norte'));
  });
});

describe('GET /codes/:code', () => {
  async function resolveCode(code) {
    return server.requestAs(await createTestAccount(server)).get(`/codes/${code}`);
  }

  test('resolves a match code for an account with no profile', async () => {
    const { code } = await createLinkInvitation();

    assert.deepEqual((await resolveCode(code.toLowerCase())).body, { kind: 'match', code });
  });

  test("resolves a club's join code", async () => {
    const { joinCode } = await createTestClub(server);

    assert.equal((await resolveCode(joinCode)).body.kind, 'club');
  });

  test('returns INVITE_NOT_FOUND for an unknown code', async () => {
    assert.equal((await resolveCode('0000000000')).body.code, 'INVITE_NOT_FOUND');
  });
});
