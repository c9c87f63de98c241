import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '../../src/utils/dates.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTestUser, setTestUserStatus } from '../support/userFixtures.js';

const server = setUpTestServer();

const requestChallenge = (body) =>
  server.request.post('/auth/challenges').send({ purpose: 'registration', ...body });

const requestSession = ({ challengeId }, login) =>
  server.request
    .post('/auth/session')
    .send({ challengeId, credential: { id: `test-login-${login}` } });

const createChallenge = async (body) => (await requestChallenge(body).expect(200)).body;

async function signIn(login, challengeBody) {
  return (await requestSession(await createChallenge(challengeBody), login).expect(200)).body;
}

async function createRecoveryCode(user) {
  return (await server.requestAs(user).post('/me/recovery-code').expect(201)).body.recoveryCode;
}

describe('POST /auth/challenges', () => {
  test('requests a discoverable passkey for the host of PUBLIC_URL', async () => {
    const { options } = await createChallenge();

    assert.equal(options.rp.id, 'volea.test');
    assert.equal(options.authenticatorSelection.residentKey, 'required');
  });
});

describe('POST /auth/session', () => {
  test('registers an account with no profile', async () => {
    const session = await signIn('ana');

    const { body } = await server.requestAs(session).get('/me').expect(200);

    assert.deepEqual([body.id, body.hasProfile], [session.user.id, false]);
  });

  test('signs a returning player in to the same account', async () => {
    const first = await signIn('ana');

    const second = await signIn('ana', { purpose: 'authentication' });

    assert.equal(second.user.id, first.user.id);
  });

  test('stores no session token in clear text', async () => {
    const { token } = await signIn('ana');

    assert.ok(!JSON.stringify(await server.db('sessions')).includes(token));
  });

  test('accepts one of several simultaneous uses of a challenge', async () => {
    const challenge = await createChallenge();

    const responses = await Promise.all(
      ['a', 'b', 'c'].map((login) => requestSession(challenge, login)),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401]);
  });

  test('returns 401 INVALID_CHALLENGE after 5 minutes', async () => {
    const challenge = await createChallenge();
    server.clock.advance(5 * MINUTE_MS);

    const { body } = await requestSession(challenge, 'ana').expect(401);

    assert.equal(body.code, 'INVALID_CHALLENGE');
  });

  for (const purpose of ['registration', 'authentication']) {
    test(`returns 401 INVALID_CREDENTIAL for an unsigned ${purpose}`, async () => {
      const { challengeId } = await createChallenge({ purpose });

      const { body } = await server.request
        .post('/auth/session')
        .send({ challengeId, credential: { id: 'unsigned' } })
        .expect(401);

      assert.equal(body.code, 'INVALID_CREDENTIAL');
    });
  }

  test('returns 403 ACCOUNT_SUSPENDED for a suspended account', async () => {
    await setTestUserStatus(server, (await signIn('ana')).user, 'suspended');

    const { body } = await requestSession(await createChallenge(), 'ana').expect(403);

    assert.equal(body.code, 'ACCOUNT_SUSPENDED');
  });
});

describe('recovery code', () => {
  test('registers a new passkey for the same account', async () => {
    const user = await createTestUser(server);
    await signIn('new-phone', { recoveryCode: await createRecoveryCode(user) });

    const session = await signIn('new-phone', { purpose: 'authentication' });

    assert.equal(session.user.id, user.id);
  });

  test('is read regardless of case, spaces and hyphens', async () => {
    const code = await createRecoveryCode(await createTestUser(server));

    await requestChallenge({ recoveryCode: ` ${code.toLowerCase().replaceAll('-', ' ')}` }).expect(
      200,
    );
  });

  test('registers only one passkey', async () => {
    const recoveryCode = await createRecoveryCode(await createTestUser(server));
    const earlierChallenge = await createChallenge({ recoveryCode });
    await signIn('first-phone', { recoveryCode });

    const { body } = await requestSession(earlierChallenge, 'second-phone').expect(401);

    assert.equal(body.code, 'INVALID_RECOVERY_CODE');
  });

  test('is invalidated by a newer code', async () => {
    const user = await createTestUser(server);
    const recoveryCode = await createRecoveryCode(user);
    await createRecoveryCode(user);

    await requestChallenge({ recoveryCode }).expect(401);
  });

  test('is not stored in clear text', async () => {
    const code = await createRecoveryCode(await createTestUser(server));

    assert.ok(!JSON.stringify(await server.db('users')).includes(code.replaceAll('-', '')));
  });
});
