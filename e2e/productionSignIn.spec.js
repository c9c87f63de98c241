import { createAccount, createApiClient } from './support/accounts';
import { expect, test } from './support/fixtures';

test.use({ isProductionServer: true });

// A passkey is bound to the server's origin, so the ceremonies run on one of its pages.
test.beforeEach(async ({ page, apiUrl }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto(`${apiUrl}/health`);
});

async function createCredential(options) {
  const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
  return (await navigator.credentials.create({ publicKey })).toJSON();
}

async function getCredential(options) {
  const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
  return (await navigator.credentials.get({ publicKey })).toJSON();
}

async function runCeremony({ page, apiUrl, purpose, recoveryCode }) {
  const api = createApiClient({ apiUrl });
  const { challengeId, options } = await api.post('/auth/challenges', { purpose, recoveryCode });
  const requestCredential = purpose === 'registration' ? createCredential : getCredential;
  const sessionRequest = {
    challengeId,
    credential: await page.evaluate(requestCredential, options),
  };
  return { sessionRequest, ...(await api.post('/auth/session', sessionRequest)) };
}

test('a registered passkey signs in to the same account', async ({ page, apiUrl }) => {
  const { user } = await runCeremony({ page, apiUrl, purpose: 'registration' });
  const { token } = await runCeremony({ page, apiUrl, purpose: 'authentication' });
  expect(await createApiClient({ apiUrl, token }).get('/me')).toMatchObject({ id: user.id });
});

test('a replayed challenge is rejected', async ({ page, apiUrl }) => {
  await runCeremony({ page, apiUrl, purpose: 'registration' });
  const { sessionRequest } = await runCeremony({ page, apiUrl, purpose: 'authentication' });
  await expect(createApiClient({ apiUrl }).post('/auth/session', sessionRequest)).rejects.toThrow(
    'INVALID_CHALLENGE',
  );
});

test('a signature for an earlier challenge is rejected', async ({ page, apiUrl }) => {
  const api = createApiClient({ apiUrl });
  await runCeremony({ page, apiUrl, purpose: 'registration' });
  const { options } = await api.post('/auth/challenges', { purpose: 'authentication' });
  const credential = await page.evaluate(getCredential, options);
  const { challengeId } = await api.post('/auth/challenges', { purpose: 'authentication' });
  await expect(api.post('/auth/session', { challengeId, credential })).rejects.toThrow(
    'INVALID_CREDENTIAL',
  );
});

test('a recovery code registers a passkey that signs in', async ({ page, apiUrl }) => {
  const { user, token } = await runCeremony({ page, apiUrl, purpose: 'registration' });
  const { recoveryCode } = await createApiClient({ apiUrl, token }).post('/me/recovery-code');
  await runCeremony({ page, apiUrl, purpose: 'registration', recoveryCode });
  const session = await runCeremony({ page, apiUrl, purpose: 'authentication' });
  expect(session.user.id).toBe(user.id);
});

test('a test login is rejected', async ({ apiUrl }) => {
  await expect(createAccount({ apiUrl, login: 'player' })).rejects.toThrow('INVALID_CREDENTIAL');
});
